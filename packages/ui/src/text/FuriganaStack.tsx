import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { selectStyles } from '../theme/select-styles';
import { useColors } from '../theme/useColors';
import { type ColorRole, TONES } from '../tokens/colors';
import { FONT_FAMILY, JAPANESE_TYPOGRAPHY, type JapaneseTextSize } from '../tokens/typography';
import type { TextStack } from './word-stacks.rules';

/** How far a reading may extend past each side of its base text, in reading characters. */
const OVERHANG_EM = 0.6;
/** A long reading, such as that of a price, is set tighter so that it widens its base less. */
const MIN_CONDENSED_READING_LENGTH = 10;
const CONDENSED_LETTER_SPACING_EM = -0.12;
const MAX_CONDENSED_FONT_SCALE = 1.4;
const HIGHLIGHT_RADIUS = 5;

interface FuriganaStackProps {
  stack: TextStack;
  size: JapaneseTextSize;
  color: ColorRole;
  highlightTone: 'danger' | 'success';
}

export function FuriganaStack({
  stack,
  size,
  color,
  highlightTone,
}: FuriganaStackProps): ReactElement {
  const colors = useColors();
  const typography = JAPANESE_TYPOGRAPHY[size];
  const tone = TONES[highlightTone];
  const overhang = stack.canOverhang ? typography.reading.fontSize * OVERHANG_EM : 0;
  const isCondensed = (stack.reading ?? '').length >= MIN_CONDENSED_READING_LENGTH;
  const letterSpacing = isCondensed ? typography.reading.fontSize * CONDENSED_LETTER_SPACING_EM : 0;
  const readingColor = color === 'textPrimary' ? 'textSecondary' : color;

  return (
    <View style={styles.stack}>
      {stack.reading !== null && (
        <Text
          maxFontSizeMultiplier={isCondensed ? MAX_CONDENSED_FONT_SCALE : undefined}
          style={[
            styles.text,
            typography.reading,
            { color: colors[readingColor], letterSpacing, marginHorizontal: -overhang },
          ]}
        >
          {stack.reading}
        </Text>
      )}
      <View
        style={[
          selectStyles(styles, 'base', {
            highlightStart: stack.isHighlightStart,
            highlightEnd: stack.isHighlightEnd,
          }),
          stack.isHighlighted && { backgroundColor: colors[tone.tint] },
        ]}
      >
        <Text
          style={[
            styles.text,
            typography.text,
            { color: colors[stack.isHighlighted ? tone.text : color] },
          ]}
        >
          {stack.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', flexShrink: 1 },
  base: { alignItems: 'center', alignSelf: 'stretch' },
  text: { fontFamily: FONT_FAMILY.japanese, includeFontPadding: false },
  highlightStart: {
    borderTopLeftRadius: HIGHLIGHT_RADIUS,
    borderBottomLeftRadius: HIGHLIGHT_RADIUS,
    paddingLeft: 2,
  },
  highlightEnd: {
    borderTopRightRadius: HIGHLIGHT_RADIUS,
    borderBottomRightRadius: HIGHLIGHT_RADIUS,
    paddingRight: 2,
  },
});
