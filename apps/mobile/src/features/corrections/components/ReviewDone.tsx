import { POSE_IMAGES } from '@tabimikan/art';
import {
  AppText,
  ButtonGroup,
  FadeInView,
  SPACING,
  StatRow,
  type ButtonAction,
} from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useClockValue } from '../../../platform/services.context';
import { getLocalDate } from '../../../state/allowance/allowance.rules';
import type { ReviewGrade } from '../../../state/corrections/schedule.rules';
import { useCorrectionCounts } from '../../../state/corrections/useCorrectionCounts';
import { CORRECTIONS_STRINGS, REVIEW_STRINGS as STRINGS } from '../corrections.strings';
import { ReviewBar } from './ReviewBar';

interface ReviewDoneProps {
  grades: readonly ReviewGrade[];
  onNextRound(): void;
  onClose(): void;
}

export function ReviewDone({ grades, onNextRound, onClose }: ReviewDoneProps): ReactElement {
  const { dueCount, nextDueDate } = useCorrectionCounts();
  const today = useClockValue(getLocalDate);
  const hasDueCards = dueCount > 0;
  const title = hasDueCards ? STRINGS.roundDoneTitle : STRINGS.doneTitle;
  const rememberedCount = grades.filter((grade) => grade !== 'again').length;
  const actions: ButtonAction[] = hasDueCards
    ? [
        { label: STRINGS.pause, variant: 'secondary', onPress: onClose },
        { label: STRINGS.nextRound, onPress: onNextRound },
      ]
    : [{ label: STRINGS.finish, onPress: onClose }];

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <FadeInView style={styles.message}>
          <Image aria-hidden source={POSE_IMAGES.cheer} style={styles.image} />
          <AppText role="heading" variant="display" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {hasDueCards
              ? STRINGS.formatRemainingCount(dueCount)
              : nextDueDate && CORRECTIONS_STRINGS.formatNextReview(nextDueDate, today)}
          </AppText>
        </FadeInView>
        {grades.length > 0 && (
          <StatRow
            stats={[
              { label: STRINGS.reviewedCount, value: grades.length },
              { label: STRINGS.rememberedCount, value: rememberedCount, color: 'successText' },
            ]}
          />
        )}
      </ScrollView>
      <ReviewBar isTransparent>
        <ButtonGroup actions={actions} layout="paired" />
      </ReviewBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xxl,
    justifyContent: 'center',
    paddingBottom: SPACING.xxl,
    paddingHorizontal: SPACING.gutter,
  },
  message: { alignItems: 'center', gap: SPACING.xs },
  image: { height: 200, width: 200 },
});
