import { PREVIEW_POINTS } from '@tabimikan/core';
import { AppText, Callout, RADIUS, SPACING, TONES } from '@tabimikan/ui';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PREVIEW_STRINGS } from '../preview.strings';
import type { CompletionStatus } from '../usePreviewCompletion';

export function CompletionCard({ status }: { status: CompletionStatus }): ReactElement {
  const tone = status === 'unread' ? 'neutral' : 'success';
  const isRepeated = status === 'repeated';
  return (
    <Callout
      accessible
      testID="preview-completion"
      tone={tone}
      icon={SealCheckIcon}
      title={PREVIEW_STRINGS.completion[status]}
      message={isRepeated ? PREVIEW_STRINGS.alreadyAwarded : undefined}
      trailing={
        !isRepeated && (
          <AppText variant="caption" weight="bold" color={TONES[tone].text}>
            {PREVIEW_STRINGS.formatPoints(PREVIEW_POINTS)}
          </AppText>
        )
      }
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.button, minHeight: 54, paddingHorizontal: SPACING.card },
});
