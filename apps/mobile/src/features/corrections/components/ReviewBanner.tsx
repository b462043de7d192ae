import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, Button, RADIUS, SPACING, useColors } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CorrectionCounts } from '../../../state/corrections/summary.rules';
import { CORRECTIONS_STRINGS as STRINGS } from '../corrections.strings';

interface ReviewBannerProps {
  counts: CorrectionCounts;
  today: string;
  onStartReview(): void;
}

export function ReviewBanner({ counts, today, onStartReview }: ReviewBannerProps): ReactElement {
  const { warmGradient } = useColors();
  const { dueCount, nextDueDate } = counts;
  const isDue = dueCount > 0;

  return (
    <LinearGradient
      colors={warmGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.banner}
    >
      <View style={styles.summary}>
        <Image aria-hidden source={POSE_IMAGES[isDue ? 'reading' : 'cheer']} style={styles.image} />
        <View accessible style={styles.labels}>
          <AppText variant="heading">
            {isDue ? STRINGS.formatDueCount(dueCount) : STRINGS.nothingDue}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isDue || nextDueDate === null
              ? STRINGS.reviewBenefit
              : STRINGS.formatNextReview(nextDueDate, today)}
          </AppText>
        </View>
      </View>
      {isDue && (
        <Button
          label={STRINGS.startReview}
          size="small"
          onPress={onStartReview}
          style={styles.button}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  },
  // It takes all spare width, so the button grows only when it wraps onto a row of its own.
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1000,
    flexShrink: 1,
    gap: SPACING.sm,
  },
  image: { height: 76, width: 76 },
  labels: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
