import type { Level } from '@tabimikan/core';
import { useStore } from 'zustand';
import { useClockValue } from '../../platform/services.context';
import { usePracticeAccess, type PracticeAccess } from '../../state/allowance/usePracticeAccess';
import type { CorrectionCounts } from '../../state/corrections/summary.rules';
import { useCorrectionCounts } from '../../state/corrections/useCorrectionCounts';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import { useActiveSession } from '../../state/sessions/useActiveSession';
import { getDayPeriod, type DayPeriod } from './home.rules';
import { getSuggestions, type Suggestion } from './suggestion.rules';

interface HomeState {
  dayPeriod: DayPeriod;
  points: number;
  suggestions: (Suggestion & { level: Level })[];
  access: PracticeAccess;
  bookmarkCount: number;
  correctionCounts: CorrectionCounts;
}

export function useHome(): HomeState {
  const { bookmarks, catalog } = useRuntime();
  const progress = useProgress();
  const activeSubSceneId = useActiveSession()?.subSceneId ?? null;

  return {
    dayPeriod: useClockValue(getDayPeriod),
    points: progress.points,
    suggestions: getSuggestions(catalog.subScenes, progress, activeSubSceneId).map(
      (suggestion) => ({ ...suggestion, level: catalog.getLevel(suggestion.subScene.levelId) }),
    ),
    access: usePracticeAccess(),
    bookmarkCount: useStore(bookmarks, ({ lines }) => lines.length),
    correctionCounts: useCorrectionCounts(),
  };
}
