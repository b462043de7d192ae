import type { SubScene } from '@tabimikan/core';
import {
  countCompletedSubScenes,
  getSubSceneProgress,
  getSubSceneStatus,
} from '../../state/progress/progress.rules';
import type { Progress } from '../../state/progress/progress.schema';

export interface Suggestion {
  kind: 'first' | 'active' | 'last' | 'essential' | 'unpracticed' | 'lowest-score';
  subScene: SubScene;
}

/** Searches from `startIndex` and wraps around. Essential sub-scenes come first. */
function suggestNext(subScenes: SubScene[], progress: Progress, startIndex: number): Suggestion[] {
  const unpracticedSubScenes = [
    ...subScenes.slice(startIndex),
    ...subScenes.slice(0, startIndex),
  ].filter(({ id }) => getSubSceneStatus(progress, id) !== 'practiced');
  const subScene =
    unpracticedSubScenes.find(({ isEssential }) => isEssential) ?? unpracticedSubScenes[0];
  if (subScene === undefined) return suggestLowestScore(subScenes, progress);
  if (countCompletedSubScenes(progress, subScenes) === 0) return [{ kind: 'first', subScene }];
  return [{ kind: subScene.isEssential ? 'essential' : 'unpracticed', subScene }];
}

function suggestLowestScore(subScenes: SubScene[], progress: Progress): Suggestion[] {
  const bestScores = subScenes.map(({ id }) => getSubSceneProgress(progress, id).bestScore ?? 0);
  const subScene = subScenes[bestScores.indexOf(Math.min(...bestScores))];
  return subScene === undefined ? [] : [{ kind: 'lowest-score', subScene }];
}

/** Returns the rows of the continue card: the main one, then at most one more. */
export function getSuggestions(
  subScenes: SubScene[],
  progress: Progress,
  activeSubSceneId: string | null,
): Suggestion[] {
  const activeSubScene = subScenes.find(({ id }) => id === activeSubSceneId);
  if (activeSubScene) return [{ kind: 'active', subScene: activeSubScene }];

  const lastSubScene = subScenes.find(({ id }) => id === progress.lastSubSceneId);
  if (!lastSubScene) return suggestNext(subScenes, progress, 0);

  const lastSuggestion: Suggestion = { kind: 'last', subScene: lastSubScene };
  if (getSubSceneStatus(progress, lastSubScene.id) !== 'practiced') return [lastSuggestion];

  const nextSuggestions = suggestNext(subScenes, progress, subScenes.indexOf(lastSubScene));
  const isRepeated = nextSuggestions.some(({ subScene }) => subScene === lastSubScene);
  return isRepeated ? nextSuggestions : [lastSuggestion, ...nextSuggestions];
}
