import { getSuggestedReplies, type PreviewLine, type SubScene } from '@tabimikan/core';
import {
  getLastSentence,
  isQuestion,
  joinLines,
  splitLine,
  splitSentences,
  type Line,
} from './line.rules';
import { STOCK_LINES } from './stock-lines';

const MAX_SENTENCE_COUNT = 3;
const FORMULA_PATTERN =
  /^(かしこまりました|承知(いた)?しました|わかりました|お待たせ(いた)?しました|ありがとうございました|どうぞ)。$/;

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

/**
 * Joins the two within `MAX_SENTENCE_COUNT`. It drops set phrases first, then the end of
 * `response`, then the start of `lead`, so that an answer and the next question remain.
 */
export function composeReply(response: readonly Line[], lead: Line): Line {
  const responseParts = response.flatMap(splitLine);
  const leadParts = splitLine(lead);
  let parts = [...responseParts, ...leadParts];
  const droppableParts = [
    ...parts.slice(0, -1).filter(({ ja }) => FORMULA_PATTERN.test(ja)),
    ...responseParts.slice(1).reverse(),
    ...leadParts.slice(0, -1),
    ...responseParts,
  ];
  for (const droppablePart of droppableParts) {
    if (splitSentences(joinLines(parts).ja).length <= MAX_SENTENCE_COUNT) break;
    parts = parts.filter((part) => part !== droppablePart);
  }
  return joinLines(parts);
}

/** The preview continues from a task's first reply, so it answers only that reply's question. */
function previewAnswersQuestion(subScene: SubScene, taskId: string): boolean {
  return getSuggestedReplies(subScene, taskId).slice(0, 1).some(isQuestion);
}

/** What the character says to `text` when the next line of the preview comes right after. */
function getResponse(subScene: SubScene, taskId: string, text: string): Line[] {
  const response = getCharacterLines(subScene, taskId).slice(1);
  const isUnansweredRequest =
    response.length === 0 &&
    !previewAnswersQuestion(subScene, taskId) &&
    /(使え|払え|でき|もらえ|いただけ)ますか|もいいですか/.test(text);
  return isUnansweredRequest ? [STOCK_LINES.affirm] : response;
}

/** What the character says to `text` out of the preview's order: the answer without the lead. */
export function getStandaloneResponse(subScene: SubScene, taskId: string, text: string): Line[] {
  const response = getResponse(subScene, taskId, text);
  if (response.length > 0) return response;
  if (!previewAnswersQuestion(subScene, taskId)) return [STOCK_LINES.acknowledge];
  const lastIndex = subScene.previewLines.findLastIndex((line) => line.taskId === taskId);
  const nextLines = subScene.previewLines.slice(lastIndex + 1, lastIndex + 2);
  const [answer] = nextLines.flatMap(splitLine);
  return [answer === undefined || isQuestion(answer) ? STOCK_LINES.acknowledge : answer];
}

/** Responds to the last of `metTaskIds`, then leads to the next task or closes the conversation. */
export function buildProgressReply(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  metTaskIds: readonly string[],
  text: string,
): Line {
  const taskIds = subScene.tasks.map(({ id }) => id);
  const metTaskId = metTaskIds.at(-1) ?? '';
  const nextTaskId = unmetTaskIds.find((taskId) => !metTaskIds.includes(taskId));
  const isInPreviewOrder = nextTaskId === taskIds[taskIds.indexOf(metTaskId) + 1];
  const response = (isInPreviewOrder ? getResponse : getStandaloneResponse)(
    subScene,
    metTaskId,
    text,
  );
  if (nextTaskId === undefined) {
    return composeReply(response, subScene.previewLines.at(-1) ?? STOCK_LINES.turnLimit);
  }
  if (nextTaskId === unmetTaskIds[0]) {
    return composeReply(response, getReminderLine(subScene, nextTaskId));
  }
  // A lead line opens with the answer to the task before it, which may have been given already.
  const lead = getLeadLine(subScene, nextTaskId);
  return composeReply(response, isInPreviewOrder ? lead : getLastSentence(lead));
}
