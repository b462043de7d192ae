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
      <Image source={POSE_IMAGES.travel} style={styles.pose} />
      <View style={styles.content}>
        <View accessible style={styles.labels}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <Button {...action} size="small" style={styles.action} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingLeft: SPACING.sm,
  },
  pose: { height: 76, width: 76 },
  content: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 1 },
});
