import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, BottomBar, ButtonGroup, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { FailureReason } from '../../../platform/backend/backend.client';
import { getFailureEffect } from '../../../state/sessions/session.rules';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.aborted;

interface AbortedPanelProps {
  reason: FailureReason;
  /** False for a subscriber's session, which has no allowance to refund. */
  isFree: boolean;
  onRestart(): void;
  onLeave(): void;
}

export function AbortedPanel({
  reason,
  isFree,
  onRestart,
  onLeave,
}: AbortedPanelProps): ReactElement {
  const cause = getFailureEffect(reason) === 'counted' ? STRINGS.failures : STRINGS.sessionLost;
  const message = `${cause}\n${isFree ? STRINGS.refunded : STRINGS.notScored}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${STRINGS.title}。${message}`);
  }, [message]);

  return (
    <BottomBar style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
        <Image source={POSE_IMAGES.offline} contentFit="contain" style={styles.mascot} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {STRINGS.title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
      </ScrollView>
      <ButtonGroup
        layout="paired"
        actions={[
          { label: PRACTICE_STRINGS.goBack, variant: 'secondary', onPress: onLeave },
          { label: STRINGS.restart, onPress: onRestart },
        ]}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: SPACING.md },
  summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  mascot: { height: 84, width: 84 },
  texts: { flex: 1, gap: SPACING.xxs },
});
