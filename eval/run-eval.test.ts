import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import type { ModelOutput } from '../apps/functions/src/model/model-output.schema';
import { buildPrompt } from '../apps/functions/src/model/role-play-prompt';
import { VALID_OUTPUT } from '../apps/functions/test/fake-model';
import {
  encodeDelta,
  encodeStreamEnd,
  EVENT_STREAM_HEADERS,
  startLocalModelServer,
  type Responder,
} from '../apps/functions/test/local-model-server';
import { buildCaseSet } from './case-set';
import type { Labels } from './case.schema';

const CASES = buildCaseSet();
const LABELS_BY_PROMPT = new Map(
  CASES.map(({ context, labels }) => [JSON.stringify(buildPrompt(context)), labels]),
);

/** Answers each case as its labels require, apart from `overrides`. */
function createResponder(overrides: Partial<ModelOutput> = {}): Responder {
  return (response, { body }) => {
    const labels = LABELS_BY_PROMPT.get(JSON.stringify(body.messages));
    const content = JSON.stringify(labels && { ...buildExpectedOutput(labels), ...overrides });
    const streamEnd = encodeStreamEnd('stop', { prompt_tokens: 10, completion_tokens: 2 });
    response.writeHead(200, EVENT_STREAM_HEADERS).end(encodeDelta({ content }) + streamEnd);
  };
}

function buildExpectedOutput(labels: Labels): ModelOutput {
  const correction = { better: 'はい。', betterKana: 'はい。', noteZh: '这样说。' };
  return {
    ...VALID_OUTPUT,
    tasksMet: labels.expectedTaskIds,
    inputLanguage: labels.inputLanguages[0] ?? 'japanese',
    quality: labels.maxQuality,
    correction: labels.correction === 'required' ? correction : null,
  };
}

/** The child inherits no model setting, so it can call only the local server. */
async function runCommand(responder: Responder, overrides: Record<string, string> = {}) {
  const server = await startLocalModelServer([responder]);
  onTestFinished(server.close);
  const child = spawn(process.execPath, ['--import', 'tsx', 'eval/run-eval.ts'], {
    env: {
      NODE_ENV: 'test',
      MODEL_API_KEY: 'test-key',
      MODEL_BASE_URL: server.baseUrl,
      MODEL_NAME: 'test-model',
      ...overrides,
    },
  });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode: child.exitCode, requestCount: server.requests.length };
}

test('a model that matches every label is fit', async () => {
  const { stdout, exitCode, requestCount } = await runCommand(createResponder());
  expect(stdout).toContain('Failing cases: 0\n');
  expect(stdout).toMatch(/^paraphrases +100\.00% /m);
  expect(stdout).toMatch(/^Latency to the first character: p50 \d+ ms, p95 \d+ ms$/m);
  expect(stdout).toContain(
    `Tokens: ${CASES.length * 10} input (0 cached), ${CASES.length * 2} output`,
  );
  expect(stdout).toContain('Verdict: fit to deploy');
  expect({ exitCode, requestCount }).toEqual({ exitCode: 0, requestCount: CASES.length });
});

test('a model that meets no task is not fit, and its failing cases are listed', async () => {
  const { stdout, exitCode } = await runCommand(createResponder({ tasksMet: [] }));
  expect(stdout).toMatch(
    /\[known-faults\] convenience-store-checkout\/bag "いりません" .*: missed task bag/,
  );
  expect(stdout).toContain('Task recall: 0.00%');
  expect(stdout).toContain('Verdict: not fit to deploy');
  expect(exitCode).toBe(1);
});

test('a provider that rejects every call is not fit', async () => {
  const { stdout, exitCode } = await runCommand((response) => response.writeHead(401).end());
  expect(stdout).toContain('The provider answered HTTP 401');
  expect(stdout).toContain('False corrections: 100.00%');
  expect(exitCode).toBe(1);
});

test.each(['MODEL_API_KEY', 'MODEL_NAME'])('refuses to run without %s', async (setting) => {
  const { stderr, exitCode, requestCount } = await runCommand(createResponder(), { [setting]: '' });
  expect(stderr).toContain(setting);
  expect({ exitCode, requestCount }).toEqual({ exitCode: 2, requestCount: 0 });
});
