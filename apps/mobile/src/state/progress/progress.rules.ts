import {
  EASTER_EGG_POINTS,
  getPracticePoints,
  getStage,
  PREVIEW_POINTS,
  type MascotStage,
  type SubScene,
} from '@tabimikan/core';
import type { Progress, SubSceneProgress } from './progress.schema';

export type SubSceneStatus = 'new' | 'previewed' | 'practiced';

export const EMPTY_PROGRESS: Progress = {
  points: 0,
  eggFound: false,
  celebratedStage: 0,
  scoreSum: 0,
  lastSubSceneId: null,
  lastAppliedSessionId: null,
  progressBySubSceneId: {},
};

const EMPTY_SUB_SCENE_PROGRESS: SubSceneProgress = {
  previewed: false,
  practiceCount: 0,
  bestScore: null,
  lastPlayedAt: null,
};

export function getSubSceneProgress(progress: Progress, subSceneId: string): SubSceneProgress {
  return progress.progressBySubSceneId[subSceneId] ?? EMPTY_SUB_SCENE_PROGRESS;
}

export function getSubSceneStatus(progress: Progress, subSceneId: string): SubSceneStatus {
  const { practiceCount, previewed } = getSubSceneProgress(progress, subSceneId);
  if (practiceCount > 0) return 'practiced';
  return previewed ? 'previewed' : 'new';
}

export function countCompletedSubScenes(progress: Progress, subScenes: SubScene[]): number {
  return subScenes.filter(({ id }) => getSubSceneStatus(progress, id) === 'practiced').length;
}

/** Returns the stage that the learner has reached but not yet seen grow. */
export function getUncelebratedStage(progress: Progress): MascotStage | null {
  const stage = getStage(progress.points);
  return stage > progress.celebratedStage ? stage : null;
}

function updateSubScene(
  progress: Progress,
  subSceneId: string,
  changes: Partial<SubSceneProgress>,
): Progress {
  return {
    ...progress,
    progressBySubSceneId: {
      ...progress.progressBySubSceneId,
      [subSceneId]: { ...getSubSceneProgress(progress, subSceneId), ...changes },
    },
  };
}

export function applyPreview(progress: Progress, subSceneId: string): Progress {
  if (getSubSceneProgress(progress, subSceneId).previewed) return progress;
  return {
    ...updateSubScene(progress, subSceneId, { previewed: true }),
    points: progress.points + PREVIEW_POINTS,
  };
}

export function applyEasterEgg(progress: Progress): Progress {
  if (progress.eggFound) return progress;
  return { ...progress, eggFound: true, points: progress.points + EASTER_EGG_POINTS };
}

export interface ScoredPractice {
  sessionId: string;
  subSceneId: string;
  score: number;
  endedAt: string;
}

export function applyPractice(progress: Progress, practice: ScoredPractice): Progress {
  const { sessionId, subSceneId, score, endedAt } = practice;
  if (progress.lastAppliedSessionId === sessionId) return progress;
  const { practiceCount, bestScore } = getSubSceneProgress(progress, subSceneId);
  return {
    ...updateSubScene(progress, subSceneId, {
      practiceCount: practiceCount + 1,
      bestScore: Math.max(bestScore ?? 0, score),
      lastPlayedAt: endedAt,
    }),
    points: progress.points + getPracticePoints(score),
    scoreSum: progress.scoreSum + score,
    lastAppliedSessionId: sessionId,
  };
}
