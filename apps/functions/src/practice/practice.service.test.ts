import { describe, expect, it } from 'vitest';
import { createHandlersFixture, startSessionFixture } from '../../test/handlers-fixture';
import { CHECKOUT } from '../../test/turn-context';

describe('startPractice', () => {
  it('opens with the first preview line, without a model call', async () => {
    const { startPractice, model } = createHandlersFixture();
    const [{ ja, kana, zh }] = CHECKOUT.previewLines;
    expect(await startPractice()).toMatchObject({
      openingMessage: { ja, kana, zh },
      entitlement: { active: false },
    });
    expect(model.calls).toEqual([]);
  });

  it('rejects an unknown sub-scene and stores nothing', async () => {
    const { startPractice, documentStore } = createHandlersFixture();
    await expect(startPractice({ subSceneId: 'missing' })).rejects.toMatchObject({
      reason: 'unknown-sub-scene',
    });
    expect(documentStore.documents.size).toBe(0);
  });

  it('keeps the turns of a session that is started again', async () => {
    const { startPractice, sendTurn, sessionId } = await startSessionFixture();
    await sendTurn();
    await startPractice({ sessionId });
    expect(await sendTurn()).toMatchObject({ learnerTurns: 2 });
  });

  it.each([
    [null, null],
    [1, CHECKOUT.variationsEn[1]],
    [CHECKOUT.variationsEn.length, CHECKOUT.variationsEn[0]],
  ])('gives the model the variation for variationIndex %s', async (variationIndex, expected) => {
    const { startPractice, sendTurn, sessionId, model } = createHandlersFixture();
    await startPractice({ sessionId, variationIndex });
    await sendTurn();
    expect(model.calls[0]?.variationEn).toBe(expected);
  });
});

describe('endPractice', () => {
  async function playTwoTurns() {
    const fixture = await startSessionFixture([
      { tasksMet: ['bag'], quality: 10 },
      {
        tasksMet: ['payment'],
        quality: 6,
        correction: { better: 'カードで。', betterKana: 'カード で。', noteZh: '用「で」。' },
      },
    ]);
    await fixture.sendTurn();
    await fixture.sendTurn({ text: 'カードを。' });
    return fixture;
  }

  it('scores the stored turns', async () => {
    const { endPractice } = await playTwoTurns();
    expect(await endPractice()).toMatchObject({
      score: 59,
      quality: 8,
      tasksMet: ['bag', 'payment'],
      corrections: [{ original: 'カードを。', better: 'カードで。' }],
    });
  });

  it('scores only the first turnCount turns', async () => {
    const { endPractice } = await playTwoTurns();
    expect(await endPractice({ turnCount: 1 })).toMatchObject({ score: 48, corrections: [] });
  });

  it('returns the first result when repeated', async () => {
    const { endPractice } = await playTwoTurns();
    expect(await endPractice({ turnCount: 1 })).toEqual(await endPractice());
  });

  it('gives no score without a turn', async () => {
    const { endPractice } = await startSessionFixture();
    expect(await endPractice()).toMatchObject({ score: null });
  });
});
