import type { InputLanguage } from '@tabimikan/core';
import { AppText, createStyles, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const FONTS = {
  japanese: 'japanese',
  romaji: 'latin',
  chinese: 'chinese',
  other: 'chinese',
} as const satisfies Record<InputLanguage, string>;

interface LearnerBubbleProps {
  text: string;
  inputLanguage: InputLanguage;
  /** Romaji `text` written as Japanese. It leads, and `text` goes under it. */
  transliteratedInput?: string | null;
}

export function LearnerBubble({
  text,
  inputLanguage,
  transliteratedInput = null,
}: LearnerBubbleProps): ReactElement {
  const styles = useStyles();
  const isTransliterated = transliteratedInput !== null;

  return (
    <View accessible style={styles.bubble}>
      <AppText
        variant="heading"
        weight="regular"
        font={isTransliterated ? 'japanese' : FONTS[inputLanguage]}
      >
        {transliteratedInput ?? text}
      </AppText>
      {isTransliterated && (
        <AppText variant="caption" color="textSecondary" font="latin">
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.brandTint,
    borderRadius: RADIUS.card,
    borderTopRightRadius: SPACING.xs,
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
}));
