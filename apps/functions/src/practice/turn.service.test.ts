import { describe, expect, it, vi } from 'vitest';
import { startSessionFixture } from '../../test/handlers-fixture';
import { MINUTE_MS } from '../clock';
import { SESSION_TTL_MS } from './session.schema';

describe('sendTurn', () => {
  it.each([1, 4, 12])('makes %i model calls in a practice of as many turns', async (turnCount) => {
    const { sendTurn, endPractice, model } = await startSessionFixture();
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) await sendTurn({ turnIndex });
    await endPractice();
    expect(model.calls).toHaveLength(turnCount);
  });

  it('finishes the session when every task is met', async () => {
    const tasksMet = ['bag', 'point-card', 'payment', 'receipt'];
    const { sendTurn } = await startSessionFixture([{ tasksMet }]);
    expect(await sendTurn()).toMatchObject({ tasksMet, isFinished: true });
    await expect(sendTurn()).rejects.toMatchObject({ reason: 'session-over' });
  });

  it('finishes the session on turn 12', async () => {
    const { sendTurn } = await startSessionFixture();
    for (let turnIndex = 0; turnIndex < 10; turnIndex += 1) await sendTurn();
    expect(await sendTurn()).toMatchObject({ learnerTurns: 11, isFinished: false });
    expect(await sendTurn()).toMatchObject({ learnerTurns: 12, isFinished: true });
    await expect(sendTurn()).rejects.toMatchObject({ reason: 'session-over' });
  });

  it.each(['', ' \u3000', 'あ'.repeat(201)])('rejects invalid text %#', async (text) => {
    const { sendTurn, model } = await startSessionFixture();
    await expect(sendTurn({ text })).rejects.toMatchObject({ reason: 'invalid-input' });
    expect(model.calls).toEqual([]);
  });

  it('returns the stored turn for a repeated turnIndex, even after the end', async () => {
    const { sendTurn, endPractice, model } = await startSessionFixture();
    const turn = await sendTurn({ turnIndex: 0, text: 'はい' });
    await endPractice();
    expect(await sendTurn({ turnIndex: 0, text: 'いいえ' })).toEqual(turn);
    expect(model.calls).toHaveLength(1);
  });

  it('rejects a turnIndex that skips a turn', async () => {
    const { sendTurn } = await startSessionFixture();
    await expect(sendTurn({ turnIndex: 1 })).rejects.toMatchObject({ reason: 'turn-out-of-order' });
  });

  it('stores one of two concurrent sends, and returns it to both', async () => {
    const { sendTurn } = await startSessionFixture();
    const [first, second] = await Promise.all([sendTurn(), sendTurn({ text: 'いいえ' })]);
    expect(second).toEqual(first);
    expect(await sendTurn()).toMatchObject({ learnerTurns: 2 });
  });

  it('stores no turn when the session ends during the model call', async () => {
    const { sendTurn, endPractice, model } = await startSessionFixture();
    const { complete } = model;
    vi.spyOn(model, 'complete').mockImplementation(async (context, options) => {
      await endPractice();
      return complete(context, options);
    });
    await expect(sendTurn()).rejects.toMatchObject({ reason: 'session-over' });
  });

  it('does not count a failed turn', async () => {
    const { sendTurn } = await startSessionFixture(['refusal', {}]);
    await expect(sendTurn()).rejects.toMatchObject({ reason: 'model-refusal' });
    expect(await sendTurn()).toMatchObject({ learnerTurns: 1 });
  });

  it.each([
    [35, 'model-refusal', 36],
    [36, 'session-over', 36],
    [37, 'session-over', 36],
  ])('answers the send after %i failures with %s', async (failureCount, reason, modelCallCount) => {
    const { sendTurn, clock, model } = await startSessionFixture(['refusal']);
    for (let index = 0; index < failureCount; index += 1) {
      await Promise.allSettled([sendTurn()]);
      clock.advance(MINUTE_MS);
    }
    await expect(sendTurn()).rejects.toMatchObject({ reason });
    expect(model.calls).toHaveLength(modelCallCount);
  });

  it('accepts turns until the session expires', async () => {
    const { sendTurn, clock } = await startSessionFixture();
    clock.advance(SESSION_TTL_MS - 1);
    await sendTurn();
    clock.advance(1);
    await expect(sendTurn()).rejects.toMatchObject({ reason: 'unknown-session' });
  });

  it('does not use a sessionId with a path separator as a path', async () => {
    const { sendTurn, documentStore } = await startSessionFixture();
    const read = vi.spyOn(documentStore, 'read');
    await expect(sendTurn({ sessionId: 'a/b' })).rejects.toMatchObject({
      reason: 'unknown-session',
    });
    expect(read).not.toHaveBeenCalled();
  });

  it('logs a malformed reply without the text of the learner or the model', async () => {
    const { sendTurn, logger } = await startSessionFixture([{ replyJa: '秘密，请稍等。' }, {}]);
    await sendTurn({ text: '秘密です' });
    expect(logger.warn).toHaveBeenCalledOnce();
    expect(JSON.stringify([logger.warn.mock.calls, logger.info.mock.calls])).not.toContain('秘密');
  });
});
