import { render, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../tokens/colors';
import { JapaneseText } from './JapaneseText';

const LINE = { ja: '直通ですか。', kana: 'ちょくつう です か。' };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

it('sets 直通 and its furigana in the Japanese font', () => {
  render(<JapaneseText {...LINE} />);

  for (const text of ['直通', 'ちょくつう']) {
    expect(screen.getByText(text, INCLUDE_HIDDEN)).toHaveStyle({
      fontFamily: 'ZenMaruGothic-Medium',
    });
  }
});

it('exposes the line to screen readers once, as Japanese', () => {
  render(<JapaneseText {...LINE} showRomaji />);

  expect(screen.getByLabelText(LINE.ja)).toHaveProp('accessibilityLanguage', 'ja-JP');
  expect(screen.queryAllByText(/./)).toEqual([]);
});

it.each([
  { showRomaji: true, kana: LINE.kana, expectedCount: 1 },
  { showRomaji: false, kana: LINE.kana, expectedCount: 0 },
  { showRomaji: true, kana: null, expectedCount: 0 },
])(
  'shows $expectedCount romaji lines for showRomaji $showRomaji and kana $kana',
  ({ expectedCount, ...props }) => {
    render(<JapaneseText ja={LINE.ja} {...props} />);

    expect(screen.queryAllByText(/desu ka/, INCLUDE_HIDDEN)).toHaveLength(expectedCount);
  },
);

it('colours a highlight with its tone', () => {
  render(<JapaneseText {...LINE} highlights={[{ start: 0, end: 2 }]} highlightTone="danger" />);

  expect(screen.getByText('直通', INCLUDE_HIDDEN)).toHaveStyle({ color: LIGHT_COLORS.dangerText });
});
