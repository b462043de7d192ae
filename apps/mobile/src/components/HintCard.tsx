import type { JapaneseLine } from '@tabimikan/core';
import { AppText, Badge, Card, JapaneseText, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORRECTION_STRINGS } from './correction.strings';
import { SpeakButton } from './speech/SpeakButton';

interface HintCardProps {
  hint: JapaneseLine;
  /** What the hint answers. */
  prompt: { label: string; textZh: string } | null;
  showRomaji: boolean;
  /** Shown under the meaning. */
  children?: ReactNode;
}

/** A hint from a past session, laid out like a CorrectionCard. */
export function HintCard({ hint, prompt, showRomaji, children }: HintCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {prompt && (
        <View style={styles.row}>
          <Badge label={prompt.label} />
          <AppText color="textSecondary" style={styles.line}>
            {prompt.textZh}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <Badge label={CORRECTION_STRINGS.hintLabel} tone="success" />
        <JapaneseText
          ja={hint.ja}
          kana={hint.kana}
          size="medium"
          showRomaji={showRomaji}
          style={styles.line}
        />
        <SpeakButton line={hint} variant="tint" style={styles.speakButton} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {hint.zh}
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
