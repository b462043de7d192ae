import { MAX_LEARNER_TURNS, MAX_QUALITY, type InputLanguage, type SubScene } from '@tabimikan/core';
import type { TurnContext } from '@tabimikan/functions/src/model/model';
import type { ModelOutput } from '@tabimikan/functions/src/model/model-output.schema';
import { getUnmetTaskIds } from '@tabimikan/functions/src/model/turn.rules';
import { selectHint } from './hint.rules';
import { detectLanguage, isForeign, transliterateRomaji } from './language.rules';
import { getLastSentence, type Line } from './line.rules';
import { findMatches, type Match } from './match.rules';
import { isQuestionText } from './mood.rules';
import {
  buildProgressReply,
  composeReply,
  getLeadLine,
  getReminderLine,
  getStandaloneResponse,
} from './reply.rules';
import { STOCK_LINES } from './stock-lines';

const QUALITY = {
  exact: MAX_QUALITY,
  approximate: 9,
  paraphrase: 8,
  mistake: 6,
  notUnderstood: 2,
  foreign: 0,
};

/** A matched line is Japanese, whatever its script suggests. */
function getInputLanguage(text: string, isUnderstood: boolean): InputLanguage {
  const language = detectLanguage(text);
  if (!isUnderstood || !isForeign(language)) return language;
  return language === 'chinese' ? 'japanese' : 'romaji';
}

function getQuality(match: Match | null, language: InputLanguage): number {
  if (match === null) return isForeign(language) ? QUALITY.foreign : QUALITY.notUnderstood;
  return QUALITY[match.intent.kind === 'mistake' ? 'mistake' : match.accuracy];
}

function getReaction(subScene: SubScene, match: Match | null, text: string): Line[] {
  switch (match?.intent.kind) {
    case 'answer':
    case 'mistake':
      return getStandaloneResponse(subScene, match.intent.taskId, text);
    case 'repeat-request':
      return [STOCK_LINES.repeat];
    case 'greeting':
      return [STOCK_LINES.greet];
    case 'thanks':
      return [STOCK_LINES.returnThanks];
    case 'courtesy':
      return [STOCK_LINES.listen];
    case 'key-phrase':
      return [isQuestionText(text) ? STOCK_LINES.defer : STOCK_LINES.acknowledge];
    default:
      return [
        isForeign(detectLanguage(text)) ? STOCK_LINES.japaneseOnly : STOCK_LINES.notUnderstood,
      ];
  }
}

/** The reply to a line that meets no new task, which leads to `taskId` again. */
function buildReminderReply(
  subScene: SubScene,
  taskId: string,
  match: Match | null,
  text: string,
): Line {
  const lead =
    match?.intent.kind === 'repeat-request'
      ? getLastSentence(getLeadLine(subScene, taskId))
      : getReminderLine(subScene, taskId);
  return composeReply(getReaction(subScene, match, text), lead);
}

/** Plays one turn from the content alone. `variationEn` has no Japanese lines, so it is unused. */
export function buildScriptedOutput({ subScene, earlierTurns, text }: TurnContext): ModelOutput {
  const unmetTaskIds = getUnmetTaskIds(subScene, earlierTurns);
  const [currentTaskId] = unmetTaskIds;
  if (currentTaskId === undefined) throw new Error('Expected at least one unmet task');

  const matches = findMatches(subScene, unmetTaskIds, text);
  const tasksMet = unmetTaskIds.filter((id) =>
    matches.some(({ intent }) => 'taskId' in intent && intent.taskId === id),
  );
  const match = matches.find(({ intent }) => intent.kind === 'mistake') ?? matches[0] ?? null;
  const mistake = match?.intent.kind === 'mistake' ? match.intent.mistake : null;
  const inputLanguage = getInputLanguage(text, match !== null);

  const isOutOfTurns =
    earlierTurns.length + 1 >= MAX_LEARNER_TURNS && tasksMet.length < unmetTaskIds.length;
  const openReply =
    tasksMet.length > 0
      ? buildProgressReply(subScene, unmetTaskIds, tasksMet, text)
      : buildReminderReply(subScene, currentTaskId, match, text);
  const reply = isOutOfTurns ? STOCK_LINES.turnLimit : openReply;

  const needsHint =
    !isOutOfTurns && !tasksMet.includes(currentTaskId) && match?.intent.kind !== 'greeting';
  const chineseText = inputLanguage === 'chinese' ? text : null;
  const transliteration = match?.spelledLine ?? transliterateRomaji(text, subScene);

  return {
    tasksMet,
    replyJa: reply.ja,
    replyZh: reply.zh,
    replyKana: reply.kana,
    inputLanguage,
    transliteratedInput: inputLanguage === 'romaji' ? transliteration : null,
    quality: getQuality(match, inputLanguage),
    correction: mistake && {
      better: mistake.better,
      betterKana: mistake.betterKana,
      noteZh: mistake.noteZh,
    },
    hint: needsHint ? selectHint(subScene, currentTaskId, chineseText) : null,
  };
}
