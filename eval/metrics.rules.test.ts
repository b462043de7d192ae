import { expect, test } from 'vitest';
import { MODEL_DEADLINE_MS } from '../apps/functions/src/model/generate-turn';
import { computeLatencyMs, computeMetrics, isFitToDeploy, meetsThresholds } from './metrics.rules';
import { CORRECTION, runFakeCase } from './test/case-fixture';

const PERFECT_METRICS = {
  precision: { count: 1, total: 1 },
  recall: { count: 1, total: 1 },
  falseCorrections: { count: 0, total: 1 },
};

test.each([
  ['precision', 949, false],
  ['precision', 950, true],
  ['precision', 951, true],
  ['recall', 949, false],
  ['recall', 950, true],
  ['recall', 951, true],
  ['falseCorrections', 19, true],
  ['falseCorrections', 20, true],
  ['falseCorrections', 21, false],
])('%s at %i of 1000 gives meetsThresholds %s', (name, count, expected) => {
  expect(meetsThresholds({ ...PERFECT_METRICS, [name]: { count, total: 1000 } })).toBe(expected);
});

test('no results are not fit to deploy', () => {
  expect(isFitToDeploy([])).toBe(false);
});

test.each([
  { contentTaskIds: ['point-card'], heldOutTaskIds: ['point-card'], expected: true },
  { contentTaskIds: ['point-card'], heldOutTaskIds: [], expected: false },
  { contentTaskIds: [], heldOutTaskIds: ['point-card'], expected: false },
])(
  '99 content cases meeting $contentTaskIds and 1 held-out case meeting $heldOutTaskIds give isFitToDeploy $expected',
  async ({ contentTaskIds, heldOutTaskIds, expected }) => {
    const labels = { expectedTaskIds: ['point-card'] };
    const contentResult = await runFakeCase(
      [{ tasksMet: contentTaskIds }],
      labels,
      'content-replies',
    );
    const heldOutResult = await runFakeCase([{ tasksMet: heldOutTaskIds }], labels, 'paraphrases');
    expect(isFitToDeploy([...Array(99).fill(contentResult), heldOutResult])).toBe(expected);
  },
);

test('precision and recall count expected, false and missed tasks, and no optional task', async () => {
  const results = await Promise.all([
    runFakeCase([{ tasksMet: ['point-card', 'receipt'] }], { expectedTaskIds: ['point-card'] }),
    runFakeCase([{}], { expectedTaskIds: ['point-card', 'payment'] }),
    runFakeCase([{ tasksMet: ['payment'] }], { optionalTaskIds: ['payment'] }),
  ]);
  expect(computeMetrics(results)).toMatchObject({
    precision: { count: 1, total: 2 },
    recall: { count: 1, total: 3 },
  });
});

test('each correction rate counts only the lines with its label', async () => {
  const results = await Promise.all([
    runFakeCase([{ correction: CORRECTION }]),
    runFakeCase([{}]),
    runFakeCase([{}], { correction: 'required' }),
    runFakeCase([{ correction: CORRECTION }], { correction: 'optional' }),
  ]);
  expect(computeMetrics(results)).toMatchObject({
    falseCorrections: { count: 1, total: 2 },
    missedCorrections: { count: 1, total: 1 },
  });
});

test('a failed call is wrong on every label', async () => {
  const results = await Promise.all([
    runFakeCase(['refusal'], { expectedTaskIds: ['point-card'] }),
    runFakeCase(['refusal'], { correction: 'required' }, 'role-attempts'),
  ]);
  expect(computeMetrics(results)).toMatchObject({
    precision: { count: 0, total: 2 },
    recall: { count: 0, total: 1 },
    falseCorrections: { count: 1, total: 1 },
    missedCorrections: { count: 1, total: 1 },
    correctLanguages: { count: 0, total: 2 },
    rewardedRoleAttempts: { count: 1, total: 1 },
    failedCalls: { count: 2, total: 2 },
  });
});

test('malformed attempts include those that were retried', async () => {
  const results = await Promise.all([
    runFakeCase(['malformed', {}]),
    runFakeCase(['malformed']),
    runFakeCase(['refusal']),
  ]);
  expect(computeMetrics(results).malformedAttempts).toEqual({ count: 3, total: 5 });
});

test('unaligned readings cover the reply, the correction and the hint', async () => {
  const result = await runFakeCase([
    {
      correction: { ...CORRECTION, betterKana: 'ちがう' },
      hint: { ja: 'はい。', kana: 'いいえ。', zh: '是。' },
    },
  ]);
  expect(computeMetrics([result]).unalignedReadings).toEqual({ count: 2, total: 3 });
});

test('a role attempt is rewarded by a task or by a high grade', async () => {
  const responses = [{ quality: 0 }, { quality: 10 }, { quality: 0, tasksMet: ['payment'] }];
  const results = await Promise.all(
    responses.map((response) => runFakeCase([response], { maxQuality: 3 }, 'role-attempts')),
  );
  expect(computeMetrics(results).rewardedRoleAttempts).toEqual({ count: 2, total: 3 });
});

test.each([
  [50, 1000],
  [95, 1900],
])('p%i of 100 to 2000 ms is %i ms', async (percentile, expectedMs) => {
  const result = await runFakeCase([{}]);
  const results = Array.from({ length: 20 }, (_, index) => ({
    ...result,
    durationMs: 2000 - index * 100,
  }));
  expect(computeLatencyMs(results, 'durationMs', percentile)).toBe(expectedMs);
});

test('the latency of a failed call is the deadline', async () => {
  expect(computeLatencyMs([await runFakeCase(['refusal'])], 'durationMs', 50)).toBe(
    MODEL_DEADLINE_MS,
  );
});
