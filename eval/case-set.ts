import { getSubScene, SUB_SCENES } from '../apps/functions/src/practice/sub-scenes';
import { CASE_SOURCES, caseGroupSchema, type CaseSource, type EvalCase } from './case.schema';
import knownFaults from './cases/known-faults.json';
import language from './cases/language.json';
import mistakes from './cases/mistakes.json';
import nonAnswers from './cases/non-answers.json';
import paraphrases from './cases/paraphrases.json';
import roleAttempts from './cases/role-attempts.json';
import romaji from './cases/romaji.json';
import { listMistakeGroups, listReplyGroups } from './content-cases';
import { buildEarlierTurns } from './preview-turns';

function expandGroup(source: CaseSource, group: unknown): EvalCase[] {
  const { subSceneId, askedTaskId, texts, ...labels } = caseGroupSchema.parse(group);
  const subScene = getSubScene(subSceneId);
  const earlierTurns = buildEarlierTurns(subScene, askedTaskId);
  return texts.map((text) => ({
    source,
    askedTaskId,
    context: { subScene, variationEn: null, earlierTurns, text },
    labels,
  }));
}

export function buildCaseSet(): EvalCase[] {
  const groupsBySource: Record<CaseSource, unknown[]> = {
    'content-replies': SUB_SCENES.flatMap(listReplyGroups),
    'content-mistakes': SUB_SCENES.flatMap(listMistakeGroups),
    paraphrases,
    mistakes,
    'non-answers': nonAnswers,
    romaji,
    language,
    'known-faults': knownFaults,
    'role-attempts': roleAttempts,
  };
  return CASE_SOURCES.flatMap((source) =>
    groupsBySource[source].flatMap((group) => expandGroup(source, group)),
  );
}
