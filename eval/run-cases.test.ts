import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import type { Model } from '../apps/functions/src/model/model';
import { createFakeModel } from '../apps/functions/test/fake-model';
import { MAX_CONCURRENT_CALL_COUNT, runCase, runCases } from './run-cases';
import { createCase, runFakeCase } from './test/case-fixture';

test('runs every case with bounded concurrency', async () => {
  let activeCallCount = 0;
  let peakCallCount = 0;
  const model: Model = {
    async complete(context, options) {
      activeCallCount += 1;
      peakCallCount = Math.max(peakCallCount, activeCallCount);
      await setImmediate();
      activeCallCount -= 1;
      return createFakeModel().complete(context, options);
    },
  };
  const results = await runCases(
    model,
    Array.from({ length: 20 }, () => createCase()),
  );
  expect(results).toHaveLength(20);
  expect(peakCallCount).toBe(MAX_CONCURRENT_CALL_COUNT);
});

test('records the token usage of malformed attempts', async () => {
  const usage = { inputTokenCount: 9, cachedInputTokenCount: 0, outputTokenCount: 1 };
  const model: Model = { complete: async () => ({ output: '{', usage }) };
  expect((await runCase(model, createCase())).usages).toEqual([usage, usage]);
});

test('records the first character only when reply text streams', async () => {
  expect((await runFakeCase([{}])).firstCharacterMs).toBeTypeOf('number');
  expect((await runFakeCase(['refusal'])).firstCharacterMs).toBeNull();
});

test('rethrows an error that is not a ModelError', async () => {
  const model: Model = { complete: () => Promise.reject(new TypeError('Defect')) };
  await expect(runCase(model, createCase())).rejects.toThrow('Defect');
});
