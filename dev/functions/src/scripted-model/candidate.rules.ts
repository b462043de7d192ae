import {
  getSuggestedReplies,
  type CommonMistake,
  type Phrase,
  type SubScene,
} from '@tabimikan/core';
import { isQuestion, splitKanaWords } from './line.rules';
import { getLeadLine } from './reply.rules';
import { applyReadings, type Readings, type SpokenLine } from './similarity.rules';
import { COURTESIES, REPEAT_REQUESTS, YES_NO_ANSWERS } from './stock-lines';

/** A line that the scripted model can recognise, with what it means at this point. */
export type Candidate = SpokenLine &
  (
    | { kind: 'answer'; taskId: string }
    | { kind: 'mistake'; taskId: string; mistake: CommonMistake }
    | { kind: 'repeat-request' | 'courtesy' | 'key-phrase' | 'echo' }
  );

const OPEN_QUESTION_PATTERN = /何|どちら|どれ|どこ|どの|どう|いかが|いつ|いくら/;
const YES_NO_REPLY_PATTERN = /^(はい|いいえ|いえ|ええ)|ありません。$/;
/** Kanji and katakana words, except those of set phrases such as お願い and もう一度. */
const TOPIC_PATTERN = /[ァ-ヴー]{3,}|(?![一願])\p{Script=Han}+/gu;

function isYesNoTask(subScene: SubScene, taskId: string): boolean {
  const leadLine = getLeadLine(subScene, taskId);
  return (
    isQuestion(leadLine) &&
    !OPEN_QUESTION_PATTERN.test(leadLine.ja) &&
    getSuggestedReplies(subScene, taskId).some(({ ja }) => YES_NO_REPLY_PATTERN.test(ja))
  );
}

function getFrame({ kana }: SpokenLine): string {
  return splitKanaWords(kana).slice(1).join(' ');
}

/**
 * Key phrases have no `taskId`. One answers a task when it names a topic of the task's question,
 * or differs from a suggested reply only in its first word (Suicaで for カードで).
 */
function answersTask(phrase: Phrase, subScene: SubScene, taskId: string): boolean {
  const leadLine = getLeadLine(subScene, taskId);
  const topics = phrase.ja.match(TOPIC_PATTERN) ?? [];
  return (
    isQuestion(leadLine) &&
    ((!isQuestion(phrase) && topics.some((topic) => leadLine.ja.includes(topic))) ||
      getSuggestedReplies(subScene, taskId).some(
        (reply) => getFrame(phrase).startsWith('で ') && getFrame(reply) === getFrame(phrase),
      ))
  );
}

/** Lists candidates by priority: of two that match equally well, the earlier one wins. */
export function listCandidates(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  readings: Readings,
): Candidate[] {
  const [currentTaskId] = unmetTaskIds;
  const taskIds = new Set([...unmetTaskIds, ...subScene.tasks.map(({ id }) => id)]);
  const answers = [...taskIds].flatMap((taskId) =>
    getSuggestedReplies(subScene, taskId).map((line): Candidate => ({
      ...line,
      kind: 'answer',
      taskId,
    })),
  );
  const mistakes = subScene.commonMistakes.flatMap((mistake): Candidate[] => {
    const { taskId, original, better, betterKana } = mistake;
    return [
      { ja: better, kana: betterKana, kind: 'answer', taskId },
      { ja: original, kana: applyReadings(original, readings), kind: 'mistake', taskId, mistake },
    ];
  });
  const yesNoAnswers = YES_NO_ANSWERS.map((line): Candidate =>
    currentTaskId !== undefined && isYesNoTask(subScene, currentTaskId)
      ? { ...line, kind: 'answer', taskId: currentTaskId }
      : { ...line, kind: 'courtesy' },
  );
  const keyPhrases = subScene.keyPhrases
    .filter(({ speaker }) => speaker === 'learner')
    .map((phrase): Candidate =>
      currentTaskId !== undefined && answersTask(phrase, subScene, currentTaskId)
        ? { ...phrase, kind: 'answer', taskId: currentTaskId }
        : { ...phrase, kind: 'key-phrase' },
    );
  const echoes = [...subScene.previewLines, ...subScene.keyPhrases]
    .filter(({ speaker }) => speaker === 'other')
    .map((line): Candidate => ({ ...line, kind: 'echo' }));

  return [
    ...answers,
    ...mistakes,
    ...yesNoAnswers,
    ...REPEAT_REQUESTS.map((line): Candidate => ({ ...line, kind: 'repeat-request' })),
    ...COURTESIES.map((line): Candidate => ({ ...line, kind: 'courtesy' })),
    ...keyPhrases,
    ...echoes,
  ];
}
