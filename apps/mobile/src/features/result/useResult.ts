import { getStage, type MascotStage } from '@tabimikan/core';
import { useMemo } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { usePracticeAccess } from '../../state/allowance/usePracticeAccess';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import type { EndedSession } from '../../state/sessions/session.schema';
import { findNextSubScene, getMissedTasks, type MissedTask } from './result.rules';

export interface ResultState {
  session: EndedSession;
  stage: MascotStage;
  missedTasks: MissedTask[];
  isRetryLocked: boolean;
  /** True when no task was met and Retry is not locked. Retry is then the main action. */
  isRetryRecommended: boolean;
  /** Null when a content update removed the sub-scene. */
  onRetry: (() => void) | null;
  /** Null after the last sub-scene. */
  onNext: (() => void) | null;
  onOpenLevels: () => void;
  onOpenTranscript: () => void;
}

/** Returns null when the session's record is damaged. */
export function useResult({ navigation, route }: ScreenProps<'Result'>): ResultState | null {
  const { historyIndex } = route.params;
  const { catalog, history } = useRuntime();
  const session = useMemo(() => history.readSession(historyIndex), [history, historyIndex]);
  const { points } = useProgress();
  const access = usePracticeAccess();
  if (session?.state !== 'ended') return null;

  const subScene = catalog.findSubScene(session.subSceneId);
  const nextSubScene = findNextSubScene(catalog.subScenes, session.subSceneId);

  return {
    session,
    stage: getStage(points),
    missedTasks: subScene ? getMissedTasks(subScene, session.result.tasksMet) : [],
    isRetryLocked: access.kind === 'locked',
    isRetryRecommended: session.result.tasksMet.length === 0 && access.kind !== 'locked',
    // `popTo` reuses the Sub-scene screen under Result, so the stack does not grow.
    onRetry:
      subScene &&
      (() => navigation.popTo('SubScene', { subSceneId: subScene.id, shouldStart: true })),
    onNext: nextSubScene && (() => navigation.popTo('SubScene', { subSceneId: nextSubScene.id })),
    onOpenLevels: () => navigation.popTo('Tabs', { screen: 'Levels' }),
    onOpenTranscript: () => navigation.navigate('Transcript', { historyIndex }),
  };
}
