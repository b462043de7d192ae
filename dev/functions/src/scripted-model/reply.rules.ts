import type { PreviewLine, SubScene } from '@tabimikan/core';
import { getLastSentence, isQuestion, joinLines, type Line } from './line.rules';
import { STOCK_LINES } from './stock-lines';

/** A task's lines are the character's lead, the learner's alternatives, then any response. */
function getCharacterLines(subScene: SubScene, taskId: string): PreviewLine[] {
  return subScene.previewLines.filter((line) => line.speaker === 'other' && line.taskId === taskId);
}

export function getLeadLine(subScene: SubScene, taskId: string): Line {
  return getCharacterLines(subScene, taskId)[0] ?? STOCK_LINES.invite;
}

/** The lead line of `taskId` without its greeting, or an invitation when it asks nothing. */
export function getReminderLine(subScene: SubScene, taskId: string): Line {
  const line = getLastSentence(getLeadLine(subScene, taskId));
  return isQuestion(line) || line.ja.endsWith('ください。') ? line : STOCK_LINES.invite;
}

/** Responds to `metTaskIds`, then leads to the next task or closes the conversation. */
export function buildProgressReply(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  metTaskIds: readonly string[],
): Line {
  const responses = metTaskIds.flatMap((taskId) => getCharacterLines(subScene, taskId).slice(1));
  const nextTaskId = unmetTaskIds.find((taskId) => !metTaskIds.includes(taskId));
  if (nextTaskId === undefined)
    return joinLines([...responses, ...subScene.previewLines.slice(-1)]);
  if (nextTaskId !== unmetTaskIds[0]) {
    return joinLines([...responses, getLeadLine(subScene, nextTaskId)]);
  }
  return joinLines([
    ...(responses.length > 0 ? responses : [STOCK_LINES.acknowledge]),
    getReminderLine(subScene, nextTaskId),
  ]);
}
