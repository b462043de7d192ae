import { createFakeModel, type FakeResponse } from '../../apps/functions/test/fake-model';
import { CHECKOUT, createTurnContext } from '../../apps/functions/test/turn-context';
import type { CaseSource, EvalCase, Labels } from '../case.schema';
import { buildEarlierTurns } from '../preview-turns';
import { runCase } from '../run-cases';

export const CORRECTION = { better: 'ないです。', betterKana: 'ない です。', noteZh: '这样说。' };

/** Answers the point-card question of the checkout, with the bag task already met. */
export function createCase(
  labels: Partial<Labels> = {},
  source: CaseSource = 'paraphrases',
): EvalCase {
  return {
    source,
    askedTaskId: 'point-card',
    context: createTurnContext({
      earlierTurns: buildEarlierTurns(CHECKOUT, 'point-card'),
      text: 'ありません。',
    }),
    labels: {
      expectedTaskIds: [],
      optionalTaskIds: [],
      correction: 'forbidden',
      inputLanguages: ['japanese'],
      maxQuality: 10,
      requiresShorterReply: false,
      ...labels,
    },
  };
}

export function runFakeCase(
  responses: FakeResponse[],
  labels?: Partial<Labels>,
  source?: CaseSource,
) {
  return runCase(createFakeModel(responses), createCase(labels, source));
}
