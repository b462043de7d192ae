import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, Button, RADIUS, SPACING, useColors } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubscriptionSummary } from '../useSubscriptionSummary';

export function SubscriptionCard({ onSubscribe }: { onSubscribe: () => void }): ReactElement {
  const { warmGradient } = useColors();
  const { title, detail, action } = useSubscriptionSummary(onSubscribe);

  return (
    <LinearGradient colors={warmGradient} start={[0, 0]} end={[1, 0]} style={styles.card}>
      <View style={styles.summary}>
        <Image aria-hidden source={POSE_IMAGES.travel} style={styles.pose} />
        <View accessible style={styles.labels}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      <Button {...action} size="small" style={styles.action} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.md,
    rowGap: SPACING.sm,
  },
  // It takes all spare width, so the button grows only when it wraps onto a row of its own.
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1000,
    flexShrink: 1,
    gap: SPACING.sm,
  },
  pose: { height: 72, marginLeft: -SPACING.xs, width: 72 },
  labels: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
