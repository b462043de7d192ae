import { getSuggestedReplies, type SubScene, type Task } from '@tabimikan/core';
import { getLastSentence, isOpenQuestion, isQuestion } from './line.rules';
import { listWords } from './reading.rules';
import { getLeadLine } from './reply.rules';
import { createTermExtractor, isNumber, type ExtractTerms } from './term.rules';
import { WORD_CATEGORIES, type Word } from './vocabulary';

export interface TaskProfile {
  id: string;
  replies: string[];
  /** Terms that count towards the task. */
  answerTerms: string[];
  /** Terms of the character's lead line, which count neither for nor against it. */
  leadTerms: string[];
  acceptsAnyNumber: boolean;
  acceptsYesOrNo: boolean;
  acceptsRefusal: boolean;
}

/** What a sub-scene's lines and criteria say about the answers that its tasks accept. */
export interface SceneProfile {
  extractTerms: ExtractTerms;
  sceneTerms: Set<string>;
  tasks: TaskProfile[];
}

const CRITERION_PATTERNS = {
  choice: /chooses|preference/,
  yesOrNo: /(says|states|answers) (whether|that they (have|did|do))|accepts|agrees|allows|declines/,
  refusal: /(says|states|answers) whether|declines|\b(none|nothing)\b/,
};
const PROMPT_NUMBER_PATTERN = /[\d两三四五]/;

const profileBySubScene = new WeakMap<SubScene, SceneProfile>();

function listCategoryWords({ criterionEn }: Task): Word[] {
  return WORD_CATEGORIES.flatMap(({ criterionPattern, words }) =>
    criterionPattern.test(criterionEn) ? words : [],
  );
}

function buildTaskProfile(subScene: SubScene, task: Task, extractTerms: ExtractTerms): TaskProfile {
  const { id, criterionEn, promptZh } = task;
  const leadLine = getLeadLine(subScene, id);
  const question = getLastSentence(leadLine);
  const replies = [
    ...getSuggestedReplies(subScene, id).map(({ ja }) => ja),
    ...subScene.commonMistakes.filter(({ taskId }) => taskId === id).map(({ better }) => better),
  ];
  const answerTerms = [
    ...replies,
    ...listCategoryWords(task).map(([written]) => written),
    // The lead line of a choice names its options.
    ...(CRITERION_PATTERNS.choice.test(criterionEn) ? [leadLine.ja] : []),
  ].flatMap(extractTerms);
  return {
    id,
    replies,
    answerTerms,
    // An option that the task does not accept counts against it.
    leadTerms: question.ja.includes('どちら') ? [] : extractTerms(leadLine.ja),
    acceptsAnyNumber: answerTerms.some(isNumber) && !PROMPT_NUMBER_PATTERN.test(promptZh),
    acceptsYesOrNo:
      isQuestion(question) &&
      !isOpenQuestion(question) &&
      CRITERION_PATTERNS.yesOrNo.test(criterionEn),
    acceptsRefusal: CRITERION_PATTERNS.refusal.test(criterionEn),
  };
}

function buildSceneProfile(subScene: SubScene): SceneProfile {
  const lines = [
    ...subScene.keyPhrases,
    ...subScene.commonMistakes.map(({ better, betterKana }) => ({ ja: better, kana: betterKana })),
    ...subScene.previewLines,
  ];
  const extractTerms = createTermExtractor([
    ...subScene.tasks.flatMap(listCategoryWords),
    ...lines.flatMap(listWords),
  ]);
  const tasks = subScene.tasks.map((task) => buildTaskProfile(subScene, task, extractTerms));
  const sceneTerms = new Set([
    ...lines.flatMap(({ ja }) => extractTerms(ja)),
    ...tasks.flatMap(({ answerTerms }) => answerTerms),
  ]);
  return { extractTerms, sceneTerms, tasks };
}

export function getSceneProfile(subScene: SubScene): SceneProfile {
  const profile = profileBySubScene.get(subScene) ?? buildSceneProfile(subScene);
  profileBySubScene.set(subScene, profile);
  return profile;
}
