import { StatRow } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { countCompletedSubScenes } from '../../../state/progress/progress.rules';
import { useProgress } from '../../../state/progress/useProgress';
import { useRuntime } from '../../../state/runtime.context';
import { PROFILE_STRINGS } from '../profile.strings';
import { getPracticeTotals } from '../totals.rules';

export function ProgressTotals(): ReactElement {
  const { catalog } = useRuntime();
  const progress = useProgress();
  const { practiceCount, meanScore } = getPracticeTotals(progress);

  return (
    <StatRow
      stats={[
        {
          label: PROFILE_STRINGS.completedCount,
          value: countCompletedSubScenes(progress, catalog.subScenes),
        },
        { label: PROFILE_STRINGS.practiceCount, value: practiceCount },
        { label: PROFILE_STRINGS.meanScore, value: meanScore ?? PROFILE_STRINGS.noScore },
      ]}
    />
  );
}
