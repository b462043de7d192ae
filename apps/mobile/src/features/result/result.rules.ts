import { getSuggestedReplies, type PreviewLine, type SubScene, type Task } from '@tabimikan/core';
import type { EndedSession } from '../../state/sessions/session.schema';

/** A stiff or off-topic line has a lower grade and no correction, and is no reason for praise. */
const MIN_PRAISED_QUALITY = 9;

export type Outcome = 'all-tasks' | 'some-tasks' | 'no-tasks' | 'no-turns';

/** What Result says about the learner's Japanese. */
export type LanguageFeedback = 'corrections' | 'praise' | 'no-japanese';

export interface MissedTask {
  task: Task;
  reply: PreviewLine;
}

export function getOutcome({ result, taskCount }: EndedSession): Outcome {
  if (result.score === null) return 'no-turns';
  if (result.tasksMet.length === 0) return 'no-tasks';
  return result.tasksMet.length < taskCount ? 'some-tasks' : 'all-tasks';
}

export function getLanguageFeedback({ result, turns }: EndedSession): LanguageFeedback | null {
  if (result.score === null) return null;
  if (result.corrections.length > 0) return 'corrections';
  const hasJapanese = turns.some(
    ({ inputLanguage }) => inputLanguage === 'japanese' || inputLanguage === 'romaji',
  );
  if (!hasJapanese) return 'no-japanese';
  return result.quality >= MIN_PRAISED_QUALITY ? 'praise' : null;
}

/** Returns the previous best score if the session beat it. A first score beats nothing. */
export function getBeatenScore({ result, previousBestScore }: EndedSession): number | null {
  if (result.score === null || previousBestScore === null) return null;
  return result.score > previousBestScore ? previousBestScore : null;
}

export function getMissedTasks(subScene: SubScene, tasksMet: readonly string[]): MissedTask[] {
  return subScene.tasks
    .filter((task) => !tasksMet.includes(task.id))
    .flatMap((task) => {
      const [reply] = getSuggestedReplies(subScene, task.id);
      return reply ? [{ task, reply }] : [];
    });
}

/** Crosses into the next Level. Returns null after the last sub-scene, and for an unknown id. */
export function findNextSubScene(subScenes: SubScene[], subSceneId: string): SubScene | null {
  const index = subScenes.findIndex(({ id }) => id === subSceneId);
  return index === -1 ? null : (subScenes[index + 1] ?? null);
}
