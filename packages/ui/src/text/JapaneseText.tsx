import { romanizeReading, type TextRange } from '@tabimikan/core';
import { memo, type ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import type { ColorRole } from '../tokens/colors';
import { SPACING } from '../tokens/layout';
import { JAPANESE_TYPOGRAPHY, type JapaneseTextSize } from '../tokens/typography';
import { AppText } from './AppText';
import { FuriganaStack } from './FuriganaStack';
import { buildWordStacks } from './word-stacks.rules';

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
  /** Keeps room for furigana, so that a streamed line does not move when its reading arrives. */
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
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const words = buildWordStacks(ja, kana, highlights);
  const hasFuriganaRow =
    reserveFuriganaHeight || words.flat().some(({ reading }) => reading !== null);
  const { text, reading } = JAPANESE_TYPOGRAPHY[size];
  const minHeight = (text.lineHeight + (hasFuriganaRow ? reading.lineHeight : 0)) * fontScale;

  return (
    <View
      accessible
      role="group"
      aria-label={ja}
      accessibilityLanguage="ja-JP"
      style={[styles.root, style]}
    >
      <View
        aria-hidden
        style={selectStyles(styles, 'line', {
          centered: align === 'center',
          spaced: !hasFuriganaRow,
        })}
      >
        {words.map((stacks, wordIndex) => (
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

const useStyles = createStyles(() => ({
  root: { flexShrink: 1, gap: SPACING.xxs },
  line: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xxs },
  centered: { justifyContent: 'center' },
  spaced: { rowGap: SPACING.xs },
  // A word wraps internally only when it is wider than the whole line.
  word: {
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
}));
