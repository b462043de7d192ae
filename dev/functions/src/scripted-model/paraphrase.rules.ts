import type { SubScene } from '@tabimikan/core';
import { detectLanguage, isForeign } from './language.rules';
import { isInquiry, isNegative, isQuestionText, isYesNoAnswer } from './mood.rules';
import { getSceneProfile, type TaskProfile } from './scene-profile.rules';
import { isNumber, sumTermWeights } from './term.rules';

interface Utterance {
  sentence: string;
  /** The terms that the sub-scene contains, and numbers. */
  knownTerms: string[];
  /** The total weight of the other terms. */
  unknownWeight: number;
}

/** A task that the character has not led to needs more evidence. */
const MIN_ANSWER_WEIGHT = { currentTask: 1, otherTask: 2 };
/** The share of its weight that a term from elsewhere in the sub-scene counts against a task. */
const KNOWN_TERM_PENALTY = 0.5;
/** An unknown word of one kanji weighs as much as any other word. */
const MIN_UNKNOWN_WEIGHT = 2;

/** A refusal is no request, and a statement is no question, however many terms they share. */
function hasCompatibleMood(sentence: string, { replies, acceptsRefusal }: TaskProfile): boolean {
  const hasCompatiblePolarity =
    acceptsRefusal || replies.some((reply) => isNegative(reply) === isNegative(sentence));
  const hasCompatibleForm = isQuestionText(sentence)
    ? replies.some(isInquiry)
    : isInquiry(sentence) || !replies.every(isQuestionText);
  return hasCompatiblePolarity && hasCompatibleForm;
}

function hasWrongNumber(terms: string[], { acceptsAnyNumber, answerTerms }: TaskProfile): boolean {
  const [number] = terms.filter(isNumber);
  if (number === undefined || acceptsAnyNumber) return false;
  return answerTerms.some(isNumber) && !answerTerms.includes(number);
}

/** Returns the weight of the terms that answer `task`, or 0 when the utterance does not meet it. */
function measureAnswerWeight(
  { sentence, knownTerms, unknownWeight }: Utterance,
  task: TaskProfile,
  isCurrentTask: boolean,
): number {
  if (!hasCompatibleMood(sentence, task) || hasWrongNumber(knownTerms, task)) return 0;
  if (!isCurrentTask && unknownWeight > 0) return 0;
  const answerTerms = knownTerms.filter((term) => task.answerTerms.includes(term));
  const otherTerms = knownTerms.filter(
    (term) => !answerTerms.includes(term) && !task.leadTerms.includes(term) && !isNumber(term),
  );
  const isDirectAnswer =
    isCurrentTask &&
    otherTerms.length === 0 &&
    isYesNoAnswer(sentence) &&
    (task.acceptsYesOrNo || (task.acceptsRefusal && isNegative(sentence)));
  const weight = sumTermWeights(answerTerms) + Number(isDirectAnswer);
  const penalty = unknownWeight + sumTermWeights(otherTerms) * KNOWN_TERM_PENALTY;
  const minWeight = MIN_ANSWER_WEIGHT[isCurrentTask ? 'currentTask' : 'otherTask'];
  // A question or request about the task's topic may use one unknown word.
  const winsTie = isInquiry(sentence) && weight > minWeight;
  return weight >= minWeight && (winsTie ? weight >= penalty : weight > penalty) ? weight : 0;
}

/** Each term counts for one task only. A tie resolves to `currentTaskId`. */
function selectTaskIds(
  utterance: Utterance,
  tasks: readonly TaskProfile[],
  currentTaskId: string | null,
): string[] {
  const [best] = tasks
    .map((task) => {
      const isCurrentTask = task.id === currentTaskId;
      return { task, isCurrentTask, weight: measureAnswerWeight(utterance, task, isCurrentTask) };
    })
    .sort((a, b) => b.weight - a.weight || Number(b.isCurrentTask) - Number(a.isCurrentTask));
  if (best === undefined || best.weight === 0) return [];

  const { id, answerTerms, leadTerms } = best.task;
  const knownTerms = utterance.knownTerms.filter(
    (term) => !answerTerms.includes(term) && !leadTerms.includes(term),
  );
  const otherTasks = tasks.filter((task) => task.id !== id);
  return [id, ...selectTaskIds({ ...utterance, knownTerms }, otherTasks, null)];
}

/** Lists the tasks, met or unmet, that `sentence` answers in its own words. */
export function findParaphrasedTaskIds(
  subScene: SubScene,
  currentTaskId: string,
  sentence: string,
): string[] {
  const { extractTerms, sceneTerms, tasks } = getSceneProfile(subScene);
  const terms = extractTerms(sentence);
  const knownTerms = terms.filter((term) => sceneTerms.has(term) || isNumber(term));
  const unknownTerms = terms.filter((term) => !knownTerms.includes(term));
  const unknownWeight =
    unknownTerms.length === 0 ? 0 : Math.max(MIN_UNKNOWN_WEIGHT, sumTermWeights(unknownTerms));
  if (unknownWeight > 0 && isForeign(detectLanguage(sentence))) return [];
  return selectTaskIds({ sentence, knownTerms, unknownWeight }, tasks, currentTaskId);
}
