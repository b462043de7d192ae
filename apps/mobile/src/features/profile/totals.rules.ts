import type { Progress } from '../../state/progress/progress.schema';

interface PracticeTotals {
  practiceCount: number;
  /** Null before the first practice. */
  meanScore: number | null;
}

/** Includes sub-scenes that a content update has removed, because `scoreSum` does. */
export function getPracticeTotals({ progressBySubSceneId, scoreSum }: Progress): PracticeTotals {
  const practiceCount = Object.values(progressBySubSceneId).reduce(
    (sum, subScene) => sum + subScene.practiceCount,
    0,
  );
  return {
    practiceCount,
    meanScore: practiceCount === 0 ? null : Math.round(scoreSum / practiceCount),
  };
}
