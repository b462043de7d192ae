import { romanizeReading, type TextRange } from '@tabimikan/core';
import { memo, type ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { selectStyles } from '../theme/select-styles';
import type { ColorRole } from '../tokens/colors';
import { SPACING } from '../tokens/layout';
import { JAPANESE_TYPOGRAPHY, type JapaneseTextSize } from '../tokens/typography';
import { AppText } from './AppText';
import { FuriganaStack } from './FuriganaStack';
import { buildWordStacks, groupPhrases } from './word-stacks.rules';

export interface JapaneseTextProps {
  ja: string;
  /** The reading with spaces between words, or null for no furigana and no romaji. */
  kana: string | null;
  size?: JapaneseTextSize;
  color?: ColorRole;
  align?: 'left' | 'center';
  showRomaji?: boolean;
  /** Offsets into `ja`. */
  highlights?: readonly TextRange[];
  highlightTone?: 'danger' | 'success';
  /** Reserves space for furigana, so that a streamed line does not move when its reading arrives. */
  reserveFuriganaHeight?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Japanese line with furigana. It is one accessible element whose label is `ja`. */
export const JapaneseText = memo(function JapaneseText({
  ja,
  kana,
  size = 'regular',
  color = 'textPrimary',
  align = 'left',
  showRomaji = false,
  highlights = [],
  highlightTone = 'success',
  reserveFuriganaHeight = false,
  style,
}: JapaneseTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const words = buildWordStacks(ja, kana, highlights);
  const hasFuriganaRow =
    reserveFuriganaHeight || words.flat().some(({ reading }) => reading !== null);
  const { text, reading } = JAPANESE_TYPOGRAPHY[size];
  const minHeight = (text.lineHeight + (hasFuriganaRow ? reading.lineHeight : 0)) * fontScale;
  const rowStyle = selectStyles(styles, 'row', {
    centered: align === 'center',
    spaced: !hasFuriganaRow,
  });

  return (
    <View
      accessible
      role="group"
      aria-label={ja}
      accessibilityLanguage="ja-JP"
      style={[styles.root, style]}
    >
      <View aria-hidden style={rowStyle}>
        {groupPhrases(words).map((phrase, phraseIndex) => (
          <View key={phraseIndex} style={[rowStyle, styles.phrase]}>
            {phrase.map((stacks, wordIndex) => (
              <View key={wordIndex} style={[styles.word, { minHeight }]}>
                {stacks.map((stack, stackIndex) => (
                  <FuriganaStack
                    key={stackIndex}
                    stack={stack}
                    size={size}
                    color={color}
                    highlightTone={highlightTone}
                  />
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
      {showRomaji && kana !== null && (
        <AppText
          aria-hidden
          font="latin"
          variant={text.fontSize > JAPANESE_TYPOGRAPHY.regular.text.fontSize ? 'body' : 'caption'}
          color="textTertiary"
          align={align}
        >
          {romanizeReading(kana)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  root: { flexShrink: 1, gap: SPACING.xxs },
  row: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xxs },
  centered: { justifyContent: 'center' },
  spaced: { rowGap: SPACING.xs },
  // A phrase, and then a word, wraps internally only when it is wider than the whole line.
  phrase: { flexShrink: 1 },
  word: {
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});
