import {
  getSuggestedReplies,
  type CommonMistake,
  type Phrase,
  type SubScene,
  type Task,
} from '@tabimikan/core';
import { getLastSentence, isQuestion } from './line.rules';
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
const YES_NO_CRITERION_PATTERN =
  /(says|states|answers) (whether|that they (have|are|did|do))|accepts|agrees|declines|consents/;

function isYesNoTask(subScene: SubScene, { id, criterionEn }: Task): boolean {
  const question = getLastSentence(getLeadLine(subScene, id));
  return (
    isQuestion(question) &&
    !OPEN_QUESTION_PATTERN.test(question.ja) &&
    YES_NO_CRITERION_PATTERN.test(criterionEn) &&
    getSuggestedReplies(subScene, id).some(({ ja }) => YES_NO_REPLY_PATTERN.test(ja))
  );
}

/** Adds each answer with the topic of the question before it: ポイントカードはありません. */
function listYesNoAnswers(subScene: SubScene, task: Task): SpokenLine[] {
  const { ja, kana } = getLastSentence(getLeadLine(subScene, task.id));
  const [topicJa] = /^.+?は/.exec(ja) ?? [];
  const [topicKana] = /^.+? は /.exec(kana) ?? [];
  if (topicJa === undefined || topicKana === undefined) return YES_NO_ANSWERS;
  return YES_NO_ANSWERS.flatMap((answer) => [
    answer,
    { ja: topicJa + answer.ja, kana: topicKana + answer.kana },
  ]);
}

/**
 * Key phrases have no `taskId`. One answers a task when it declines the thing that the question
 * offers (袋はいりません), or names a means as the task's replies do (現金で for カードで).
 */
function answersTask(phrase: Phrase, subScene: SubScene, task: Task): boolean {
  const [, declinedThing] = /^(.+)は(いり|あり)ません。$/.exec(phrase.ja) ?? [];
  if (declinedThing !== undefined) return getLeadLine(subScene, task.id).ja.includes(declinedThing);
  const namesMeans = ({ kana }: SpokenLine): boolean => /^\S+ で \S+( します)?。$/.test(kana);
  return namesMeans(phrase) && getSuggestedReplies(subScene, task.id).some(namesMeans);
}

/** Lists candidates by priority: of two that match equally well, the earlier one wins. */
export function listCandidates(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  readings: Readings,
): Candidate[] {
  const currentTask = subScene.tasks.find(({ id }) => id === unmetTaskIds[0]);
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
  const yesNoAnswers =
    currentTask && isYesNoTask(subScene, currentTask)
      ? listYesNoAnswers(subScene, currentTask).map((line): Candidate => ({
          ...line,
          kind: 'answer',
          taskId: currentTask.id,
        }))
      : YES_NO_ANSWERS.map((line): Candidate => ({ ...line, kind: 'courtesy' }));
  const keyPhrases = subScene.keyPhrases
    .filter(({ speaker }) => speaker === 'learner')
    .map((phrase): Candidate =>
      currentTask && answersTask(phrase, subScene, currentTask)
        ? { ...phrase, kind: 'answer', taskId: currentTask.id }
        : { ...phrase, kind: 'key-phrase' },
    );
  const echoes = [...subScene.previewLines, ...subScene.keyPhrases]
    .filter(({ speaker }) => speaker === 'other')
    .flatMap((line) => [line, getLastSentence(line)])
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
