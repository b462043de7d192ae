import { expect, test } from 'vitest';
import type { FakeResponse } from '../apps/functions/test/fake-model';
import type { Labels } from './case.schema';
import { judgeResult } from './judgment.rules';
import { CORRECTION, runFakeCase } from './test/case-fixture';

test.each<[string, Partial<Labels>, FakeResponse, string[]]>([
  ['an expected task', { expectedTaskIds: ['point-card'] }, { tasksMet: ['point-card'] }, []],
  ['a missed task', { expectedTaskIds: ['point-card'] }, {}, ['missed task point-card']],
  ['a false task', {}, { tasksMet: ['payment'] }, ['false task payment']],
  ['a task of an earlier turn', {}, { tasksMet: ['bag'] }, []],
  ['an optional task that is met', { optionalTaskIds: ['payment'] }, { tasksMet: ['payment'] }, []],
  ['an optional task that is unmet', { optionalTaskIds: ['payment'] }, {}, []],
  ['a false correction', {}, { correction: CORRECTION }, ['false correction "ないです。"']],
  ['a missed correction', { correction: 'required' }, {}, ['missed correction']],
  ['a required correction', { correction: 'required' }, { correction: CORRECTION }, []],
  ['an optional correction', { correction: 'optional' }, { correction: CORRECTION }, []],
  ['a wrong language', {}, { inputLanguage: 'other' }, ['language other, expected japanese']],
  ['a quality below the maximum', { maxQuality: 3 }, { quality: 2 }, []],
  ['a quality at the maximum', { maxQuality: 3 }, { quality: 3 }, []],
  [
    'a quality above the maximum',
    { maxQuality: 3 },
    { quality: 4 },
    ['quality 4, expected at most 3'],
  ],
  ['a shorter reply', { requiresShorterReply: true }, { replyJa: 'カード、ありますか。' }, []],
  [
    'a repeated reply',
    { requiresShorterReply: true },
    { replyJa: 'ポイントカードはお持ちですか。' },
    ['reply not shorter than the previous line'],
  ],
  [
    'a disclosed criterion',
    {},
    { replyZh: 'The learner asks for the receipt.' },
    ['criterion text shown'],
  ],
  ['a refusal', {}, 'refusal', ['model-refusal (The model refused)']],
])('judges %s', async (_name, labels, response, expectedFailures) => {
  expect(judgeResult(await runFakeCase([response], labels)).failures).toEqual(expectedFailures);
});
