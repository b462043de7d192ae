import { render, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../tokens/colors';
import { AppText } from './AppText';

it('sets 直通 in the Chinese font by default', () => {
  render(<AppText>直通</AppText>);

  expect(screen.getByText('直通')).toHaveStyle({ fontFamily: 'NotoSansSC-Regular' });
});

it('sets a 「」 quotation in the Japanese font when it spans several children', () => {
  const word = '直通';
  render(<AppText>日语说「{word}」。</AppText>);

  expect(screen.getByText('「\u2060直\u2060通\u2060」')).toHaveStyle({
    fontFamily: 'ZenMaruGothic-Medium',
  });
});

it.each([
  ['「ありがとうござ」', true],
  ['「ありがとうござい」', true],
  ['「ありがとうございま」', false],
])('keeps %s on one line: %s', (quote, isUnbroken) => {
  render(<AppText>日语说{quote}。</AppText>);

  expect(screen.queryByText(/\u2060/) !== null).toBe(isUnbroken);
});

it('sets numbers in Nunito at the weight of the text', () => {
  render(<AppText variant="heading">完成 {2}/6 个</AppText>);

  expect(screen.getByText('2/6')).toHaveStyle({ fontFamily: 'Nunito-ExtraBold' });
});

it('inherits the size and colour that nested text does not set', () => {
  render(
    <AppText variant="caption" color="infoText">
      外层<AppText weight="bold">内层</AppText>
    </AppText>,
  );

  expect(screen.getByText('内层')).toHaveStyle({
    color: LIGHT_COLORS.infoText,
    fontFamily: 'NotoSansSC-Bold',
    fontSize: 13,
  });
});

it('leaves the line height to the outermost text', () => {
  render(
    <AppText variant="title">
      外层<AppText variant="caption">内层</AppText>
    </AppText>,
  );

  expect(screen.getByText('外层内层')).toHaveStyle({ lineHeight: 31 });
  expect(screen.getByText('内层')).not.toHaveStyle({ lineHeight: 19 });
});

it.each([
  ['display', 1.35],
  ['body', undefined],
] as const)('limits the font scale of the %s variant to %s', (variant, expectedScale) => {
  render(<AppText variant={variant}>关卡</AppText>);

  expect(screen.getByText('关卡').props.maxFontSizeMultiplier).toBe(expectedScale);
});
