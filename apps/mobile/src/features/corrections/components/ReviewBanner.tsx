import type { ReactElement } from 'react';
import { MascotBanner } from '../../../components/MascotBanner';
import type { CorrectionCounts } from '../../../state/corrections/summary.rules';
import { CORRECTIONS_STRINGS as STRINGS } from '../corrections.strings';

interface ReviewBannerProps {
  counts: CorrectionCounts;
  today: string;
  onStartReview(): void;
}

export function ReviewBanner({ counts, today, onStartReview }: ReviewBannerProps): ReactElement {
  const { dueCount, nextDueDate } = counts;

  return dueCount === 0 && nextDueDate !== null ? (
    <MascotBanner
      pose="cheer"
      title={STRINGS.nothingDue}
      detail={STRINGS.formatNextReview(nextDueDate, today)}
      action={null}
    />
  ) : (
    <MascotBanner
      pose="reading"
      title={STRINGS.formatDueCount(dueCount)}
      detail={STRINGS.reviewBenefit}
      action={{ label: STRINGS.startReview, onPress: onStartReview }}
    />
  );
}
