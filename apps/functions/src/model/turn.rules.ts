import {
  alignFurigana,
  findFirstUnmetTask,
  getSuggestedReplies,
  getTasksMet,
  isJapaneseReply,
  isSpellingVariant,
  MAX_LEARNER_TURNS,
  type JapaneseLine,
  type SubScene,
  type Turn,
} from '@tabimikan/core';
import type { TurnContext } from './model';
import type { ModelOutput } from './model-output.schema';

export function getUnmetTaskIds(subScene: SubScene, turns: readonly Turn[]): string[] {
  const tasksMet = getTasksMet(turns);
  return subScene.tasks.map(({ id }) => id).filter((id) => !tasksMet.includes(id));
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function getAlignedReading(ja: string, kana: string): string | null {
  return alignFurigana(ja, kana) === null ? null : kana;
}

function getCumulativeTasksMet(context: TurnContext, output: ModelOutput): string[] {
  const canMeetTasks = output.inputLanguage === 'japanese' || output.inputLanguage === 'romaji';
  const taskIds = [...getTasksMet(context.earlierTurns), ...(canMeetTasks ? output.tasksMet : [])];
  return context.subScene.tasks.map(({ id }) => id).filter((id) => taskIds.includes(id));
}

function getTransliteration({ inputLanguage, transliteratedInput }: ModelOutput): string | null {
  if (inputLanguage !== 'romaji' || transliteratedInput === null) return null;
  return isBlank(transliteratedInput) ? null : transliteratedInput;
}

function getValidCorrection(text: string, output: ModelOutput): Turn['correction'] {
  if (output.correction === null || output.inputLanguage === 'chinese') return null;
  const { better, betterKana, noteZh } = output.correction;
  if (!isJapaneseReply(better) || isBlank(noteZh)) return null;
  const spellings = [text, getTransliteration(output) ?? text];
  if (spellings.some((spelling) => isSpellingVariant(spelling, better, betterKana))) return null;
  return { better, betterKana: getAlignedReading(better, betterKana), noteZh };
}

/** Chinese input always gets a hint: the preview's, when the model gave none. */
function getHint(
  subScene: SubScene,
  tasksMet: string[],
  { hint, inputLanguage }: ModelOutput,
): JapaneseLine | null {
  if (hint !== null && isJapaneseReply(hint.ja)) {
    return { ...hint, kana: getAlignedReading(hint.ja, hint.kana) };
  }
  const task = findFirstUnmetTask(subScene, tasksMet);
  if (inputLanguage !== 'chinese' || task === null) return null;
  const [line] = getSuggestedReplies(subScene, task.id);
  return line ? { ja: line.ja, kana: line.kana, zh: line.zh } : null;
}

/** Builds the next turn from the parts of `output` that pass the server's checks. */
export function buildTurn(context: TurnContext, output: ModelOutput): Turn {
  const { subScene, earlierTurns, text } = context;
  const tasksMet = getCumulativeTasksMet(context, output);
  const learnerTurns = earlierTurns.length + 1;
  return {
    text,
    learnerTurns,
    isFinished: tasksMet.length === subScene.tasks.length || learnerTurns >= MAX_LEARNER_TURNS,
    tasksMet,
    replyJa: output.replyJa,
    replyZh: output.replyZh,
    replyKana: getAlignedReading(output.replyJa, output.replyKana),
    inputLanguage: output.inputLanguage,
    transliteratedInput: getTransliteration(output),
    quality: output.quality,
    correction: getValidCorrection(text, output),
    hint: getHint(subScene, tasksMet, output),
  };
}
