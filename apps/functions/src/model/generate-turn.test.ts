import type { ReplyChunk } from '@tabimikan/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeModel, VALID_OUTPUT, type FakeResponse } from '../../test/fake-model';
import { createTurnContext } from '../../test/turn-context';
import { generateTurn, MODEL_DEADLINE_MS } from './generate-turn';

const context = createTurnContext();
const { replyJa, replyZh } = VALID_OUTPUT;

async function collectChunks(responses: FakeResponse[]) {
  const chunks: ReplyChunk[] = [];
  const onChunk = (chunk: ReplyChunk) => chunks.push(chunk);
  await Promise.allSettled([generateTurn(createFakeModel(responses), context, { onChunk })]);
  return chunks;
}

describe.each<[string, FakeResponse]>([
  ['invalid JSON', 'malformed'],
  ['a grade out of range', { quality: 11 }],
  ['a missing field', { tasksMet: undefined }],
  ['an empty reply', { replyJa: ' ' }],
  ['an empty translation', { replyZh: '' }],
  ['a reply that is partly Chinese', { replyJa: 'かしこまりました。请稍等。' }],
  ['a reply in English', { replyJa: 'One moment, please.' }],
])('%s', (_description, response) => {
  it('is replaced by the retry', async () => {
    const { turn } = await generateTurn(createFakeModel([response, {}]), context);
    expect(turn).toMatchObject({ replyJa, replyZh, quality: 10 });
  });

  it('fails after one retry', async () => {
    const model = createFakeModel([response]);
    await expect(generateTurn(model, context)).rejects.toMatchObject({ reason: 'model-malformed' });
    expect(model.calls).toHaveLength(2);
  });
});

describe('generateTurn', () => {
  it('does not retry a refusal', async () => {
    const model = createFakeModel(['refusal', {}]);
    await expect(generateTurn(model, context)).rejects.toMatchObject({ reason: 'model-refusal' });
  });

  it('gives both attempts one deadline', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const onError = vi.fn();
    generateTurn(createFakeModel(['malformed', 'timeout']), context, {
      beforeRetry: () => new Promise((resolve) => setTimeout(resolve, 10_000)),
    }).catch(onError);

    await vi.advanceTimersByTimeAsync(MODEL_DEADLINE_MS - 1);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'model-timeout' }));
  });

  it.each(['transliteratedInput', 'correction', 'hint', 'replyKana'])(
    'treats an omitted %s as null, with no retry',
    async (field) => {
      const model = createFakeModel([{ [field]: undefined }]);
      expect((await generateTurn(model, context)).turn).toHaveProperty(field, null);
      expect(model.calls).toHaveLength(1);
    },
  );

  it('does not stream the Chinese part of a malformed reply', async () => {
    const chunks = await collectChunks([{ replyJa: 'かしこまりました。请稍等。' }, {}]);
    expect(chunks.filter((chunk) => chunk.replyJa.includes('请'))).toEqual([]);
  });

  it('clears the streamed text of a malformed reply before the retry', async () => {
    const chunks = await collectChunks([{ quality: 11 }, 'refusal']);
    expect(chunks.slice(-2)).toEqual([
      { replyJa, replyZh },
      { replyJa: '', replyZh: '' },
    ]);
  });

  it('streams one chunk for each change of the reply text', async () => {
    const chunks = await collectChunks([{}]);
    expect(chunks).toHaveLength(replyJa.length + replyZh.length);
    expect(chunks.at(0)).toEqual({ replyJa: 'は', replyZh: '' });
    expect(chunks.at(-1)).toEqual({ replyJa, replyZh });
  });
});
