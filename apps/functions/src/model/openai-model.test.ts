import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { VALID_OUTPUT } from '../../test/fake-model';
import {
  encodeDelta,
  encodeStreamEnd,
  EVENT_STREAM_HEADERS,
  startLocalModelServer,
  type Responder,
} from '../../test/local-model-server';
import { createTurnContext } from '../../test/turn-context';
import { generateTurn, MODEL_DEADLINE_MS } from './generate-turn';
import { parseModelSettings } from './model-settings';
import { createOpenAiModel } from './openai-model';

const OUTPUT = JSON.stringify(VALID_OUTPUT);
const FIRST_EVENT = encodeDelta({ content: OUTPUT.slice(0, 30) });
const SECOND_EVENT = encodeDelta({ content: OUTPUT.slice(30) });
const VALID_BODY = FIRST_EVENT + SECOND_EVENT + encodeStreamEnd();

function sendBody(body: string): Responder {
  return (response) => response.writeHead(200, EVENT_STREAM_HEADERS).end(body);
}

function sendStatus(status: number): Responder {
  return (response) => response.writeHead(status, { 'retry-after': '600' }).end('{"error":{}}');
}

const cutConnection: Responder = (response) =>
  response.writeHead(200, EVENT_STREAM_HEADERS).write(FIRST_EVENT, () => response.destroy());

const sendByteByByte: Responder = async (response) => {
  response.writeHead(200, EVENT_STREAM_HEADERS);
  for (const byte of Buffer.from(VALID_BODY)) {
    response.write(Buffer.of(byte));
    await setImmediate();
  }
  response.end();
};

async function startAdapter(responders: Responder[], settings: Record<string, string> = {}) {
  const { baseUrl, requests, close } = await startLocalModelServer(responders);
  onTestFinished(close);
  const model = createOpenAiModel(
    parseModelSettings({
      MODEL_API_KEY: 'test-key',
      MODEL_BASE_URL: baseUrl,
      MODEL_NAME: 'test-model',
      ...settings,
    }),
  );
  return { requests, requestTurn: () => generateTurn(model, createTurnContext()) };
}

describe('requests', () => {
  it('sends the key, the model name and a strict schema in field order', async () => {
    const { requests, requestTurn } = await startAdapter([sendBody(VALID_BODY)]);
    await requestTurn();
    const schema = { required: Object.keys(VALID_OUTPUT), additionalProperties: false };
    expect(requests).toMatchObject([
      {
        path: '/v1/chat/completions',
        authorization: 'Bearer test-key',
        body: {
          model: 'test-model',
          stream: true,
          response_format: { type: 'json_schema', json_schema: { strict: true, schema } },
        },
      },
    ]);
  });

  it('supports json_object mode, whose prompt must mention JSON', async () => {
    const { requests, requestTurn } = await startAdapter([sendBody(VALID_BODY)], {
      MODEL_OUTPUT_MODE: 'json_object',
    });
    await requestTurn();
    expect(requests[0]?.body.response_format).toEqual({ type: 'json_object' });
    expect(requests[0]?.body.messages[0]?.content).toContain('JSON');
  });

  it('adds the extra parameters', async () => {
    const { requests, requestTurn } = await startAdapter([sendBody(VALID_BODY)], {
      MODEL_EXTRA_PARAMETERS: '{"thinking":{"type":"disabled"}}',
    });
    await requestTurn();
    expect(requests[0]?.body.thinking).toEqual({ type: 'disabled' });
  });
});

describe('responses', () => {
  it('reports token usage', async () => {
    const end = encodeStreamEnd('stop', {
      prompt_tokens: 3000,
      completion_tokens: 90,
      prompt_tokens_details: { cached_tokens: 2048 },
    });
    const { requestTurn } = await startAdapter([sendBody(FIRST_EVENT + SECOND_EVENT + end)]);
    expect((await requestTurn()).usage).toEqual({
      inputTokenCount: 3000,
      cachedInputTokenCount: 2048,
      outputTokenCount: 90,
    });
  });

  it.each([
    ['characters split across chunks', sendByteByByte],
    ['a choice that has no delta', sendBody(`data: {"choices":[{"index":0}]}\n\n${VALID_BODY}`)],
    ['a chunk that has no choices', sendBody(`data: {"choices":null}\n\n${VALID_BODY}`)],
    ['keep-alive lines', sendBody(`\n\n: keep-alive\n\n${FIRST_EVENT}\n\n${SECOND_EVENT}`)],
  ])('reads a stream with %s', async (_description, responder) => {
    const { requests, requestTurn } = await startAdapter([responder]);
    expect((await requestTurn()).turn.replyJa).toBe(VALID_OUTPUT.replyJa);
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['HTTP 401', 'model-unavailable', sendStatus(401)],
    ['a refusal', 'model-refusal', sendBody(encodeDelta({ refusal: 'No.' }) + encodeStreamEnd())],
    ['a filter', 'model-refusal', sendBody(FIRST_EVENT + encodeStreamEnd('content_filter'))],
  ])('reports %s as %s without a retry', async (_description, reason, responder) => {
    const { requests, requestTurn } = await startAdapter([responder]);
    await expect(requestTurn()).rejects.toMatchObject({ reason });
    expect(requests).toHaveLength(1);
  });
});

describe.each([
  ['HTTP 429', 'model-unavailable', sendStatus(429)],
  ['HTTP 500', 'model-unavailable', sendStatus(500)],
  ['a cut connection', 'model-unavailable', cutConnection],
  ['a stream that ends early', 'model-malformed', sendBody(FIRST_EVENT)],
  ['truncation', 'model-malformed', sendBody(FIRST_EVENT + encodeStreamEnd('length'))],
  ['blank content', 'model-malformed', sendBody(encodeStreamEnd())],
])('%s', (_description, reason, responder) => {
  it('is replaced by the retry', async () => {
    const { requestTurn } = await startAdapter([responder, sendBody(VALID_BODY)]);
    expect((await requestTurn()).turn.replyJa).toBe(VALID_OUTPUT.replyJa);
  });

  it(`fails with ${reason} after one retry`, async () => {
    const { requests, requestTurn } = await startAdapter([responder]);
    await expect(requestTurn()).rejects.toMatchObject({ reason });
    expect(requests).toHaveLength(2);
  });
});

describe('stalls', () => {
  it.each([
    ['before the headers', null],
    ['before the body', ''],
    ['during the body', FIRST_EVENT],
  ])('times out %s and closes the connection', async (_description, sentBody) => {
    const responses: ServerResponse[] = [];
    const { requests, requestTurn } = await startAdapter([
      (response) => {
        if (sentBody !== null) response.writeHead(200, EVENT_STREAM_HEADERS).write(sentBody);
        responses.push(response);
      },
    ]);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    const outcome = requestTurn().catch((error: unknown) => error);
    await vi.waitUntil(() => responses.length > 0, { timeout: 10_000 });
    const closings = responses.map((response) => once(response, 'close'));
    vi.advanceTimersByTime(MODEL_DEADLINE_MS);

    expect(await outcome).toMatchObject({ reason: 'model-timeout' });
    await Promise.all(closings);
    expect(requests).toHaveLength(1);
  });
});
