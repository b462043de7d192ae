import { findChangedRanges, type Correction } from '@tabimikan/core';
import { AppText, Badge, Card, JapaneseText, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORRECTION_STRINGS } from './correction.strings';
import { SpeakButton } from './speech/SpeakButton';

interface CorrectionCardProps {
  /** A sub-scene's common mistake fits too: it has no `transliteratedOriginal`. */
  correction: Omit<Correction, 'transliteratedOriginal'> & Partial<Correction>;
  showRomaji: boolean;
  /** Replaces 你说的, for a line that the learner did not say. */
  originalLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Shown under the note. */
  children?: ReactNode;
}

/** The original and the better line with their differences highlighted, and the Chinese note. */
export function CorrectionCard({
  correction,
  showRomaji,
  originalLabel = CORRECTION_STRINGS.originalLabel,
  style,
  children,
}: CorrectionCardProps): ReactElement {
  const { better, betterKana, noteZh } = correction;
  const original = correction.transliteratedOriginal ?? correction.original;
  const changedRanges = findChangedRanges(original, better);

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <Badge label={originalLabel} />
        <JapaneseText
          ja={original}
          kana={null}
          size="medium"
          color="textSecondary"
          highlights={changedRanges.original}
          highlightTone="danger"
          style={styles.line}
        />
      </View>
      <View style={styles.row}>
        <Badge label={CORRECTION_STRINGS.betterLabel} tone="success" />
        <JapaneseText
          ja={better}
          kana={betterKana}
          size="medium"
          showRomaji={showRomaji}
          highlights={changedRanges.better}
          style={styles.line}
        />
        <SpeakButton line={{ ja: better, kana: betterKana }} style={styles.speakButton} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {noteZh}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  line: { flex: 1 },
  speakButton: { marginHorizontal: -SPACING.xs },
});
