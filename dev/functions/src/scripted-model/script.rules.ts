import {
  getSuggestedReplies,
  MAX_LEARNER_TURNS,
  MAX_QUALITY,
  type InputLanguage,
  type SubScene,
} from '@tabimikan/core';
import type { TurnContext } from '@tabimikan/functions/src/model/model';
import type { ModelOutput } from '@tabimikan/functions/src/model/model-output.schema';
import { getUnmetTaskIds } from '@tabimikan/functions/src/model/turn.rules';
import { detectLanguage, transliterateRomaji } from './language.rules';
import { getLastSentence, isQuestion, joinLines, type Line } from './line.rules';
import { findMatches, type Match } from './match.rules';
import { buildProgressReply, getLeadLine, getReminderLine } from './reply.rules';
import { STOCK_LINES } from './stock-lines';

const QUALITY = { wholeLine: MAX_QUALITY, partial: 9, mistake: 6, notUnderstood: 2, foreign: 0 };

function isForeign(language: InputLanguage): boolean {
  return language === 'chinese' || language === 'other';
}

/** A matched line is Japanese, whatever its script suggests. */
function getInputLanguage(text: string, isUnderstood: boolean): InputLanguage {
  const language = detectLanguage(text);
  if (!isUnderstood || !isForeign(language)) return language;
  return language === 'chinese' ? 'japanese' : 'romaji';
}

function getQuality(match: Match | null, language: InputLanguage): number {
  if (match === null) return isForeign(language) ? QUALITY.foreign : QUALITY.notUnderstood;
  if (match.candidate.kind === 'mistake') return QUALITY.mistake;
  return match.isWholeLine ? QUALITY.wholeLine : QUALITY.partial;
}

function getReaction(match: Match | null, language: InputLanguage): Line {
  if (match === null) {
    return isForeign(language) ? STOCK_LINES.japaneseOnly : STOCK_LINES.notUnderstood;
  }
  if (match.candidate.kind === 'courtesy') return STOCK_LINES.respond;
  return isQuestion(match.candidate) ? STOCK_LINES.defer : STOCK_LINES.acknowledge;
}

/** The reply to a line that meets no task, which leads to `taskId` again. */
function buildReminderReply(
  subScene: SubScene,
  taskId: string,
  match: Match | null,
  language: InputLanguage,
): Line {
  if (match?.candidate.kind !== 'repeat-request') {
    return joinLines([getReaction(match, language), getReminderLine(subScene, taskId)]);
  }
  return joinLines([STOCK_LINES.repeat, getLastSentence(getLeadLine(subScene, taskId))]);
}

/** Plays one turn from the content alone. Variations are not played. */
export function buildScriptedOutput({ subScene, earlierTurns, text }: TurnContext): ModelOutput {
  const unmetTaskIds = getUnmetTaskIds(subScene, earlierTurns);
  const [currentTaskId] = unmetTaskIds;
  if (currentTaskId === undefined) throw new Error('Expected at least one unmet task');

  const matches = findMatches(subScene, unmetTaskIds, text).filter(
    ({ candidate }) => candidate.kind !== 'echo',
  );
  const tasksMet = unmetTaskIds.filter((id) =>
    matches.some(({ candidate }) => 'taskId' in candidate && candidate.taskId === id),
  );
  const match = matches.find(({ candidate }) => candidate.kind === 'mistake') ?? matches[0] ?? null;
  const mistake = match?.candidate.kind === 'mistake' ? match.candidate.mistake : null;
  const inputLanguage = getInputLanguage(text, match !== null);

  const isOutOfTurns =
    earlierTurns.length + 1 >= MAX_LEARNER_TURNS && tasksMet.length < unmetTaskIds.length;
  const openReply =
    tasksMet.length > 0
      ? buildProgressReply(subScene, unmetTaskIds, tasksMet)
      : buildReminderReply(subScene, currentTaskId, match, inputLanguage);
  const reply = isOutOfTurns ? STOCK_LINES.turnLimit : openReply;

  const isStuck = !isOutOfTurns && (match === null || match.candidate.kind === 'repeat-request');
  const [hint] = isStuck ? getSuggestedReplies(subScene, currentTaskId) : [];
  const transliteration = match?.isWholeLine
    ? match.candidate.ja
    : transliterateRomaji(text, subScene);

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
    hint: hint ? { ja: hint.ja, kana: hint.kana, zh: hint.zh } : null,
  };
}
