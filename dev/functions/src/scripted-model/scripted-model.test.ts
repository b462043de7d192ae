import { getSuggestedReplies, MAX_QUALITY, type Turn } from '@tabimikan/core';
import { generateTurn } from '@tabimikan/functions/src/model/generate-turn';
import { CHECKOUT, createTurnContext } from '@tabimikan/functions/test/turn-context';
import { describe, expect, it } from 'vitest';
import { createScriptedModel } from '.';

async function playTurn(earlierTurns: Turn[], text: string) {
  const { turn } = await generateTurn(
    createScriptedModel(),
    createTurnContext({ earlierTurns, text }),
  );
  return turn;
}

/** Plays the checkout with its hints up to `taskId`, then says `text`. */
async function sendTextAtTask(taskId: string, text: string) {
  const turns: Turn[] = [];
  for (const { id } of CHECKOUT.tasks) {
    if (id === taskId) break;
    turns.push(await playTurn(turns, getSuggestedReplies(CHECKOUT, id)[0]?.ja ?? ''));
  }
  return playTurn(turns, text);
}

describe('the scripted checkout', () => {
  it.each([
    ['bag', 'はい'],
    ['bag', 'いりません'],
    ['bag', 'いいえ、いりません'],
    ['bag', '袋はいりません。'],
    ['bag', 'ふくろをください'],
    ['bag', 'hukuro kudasai'],
    ['point-card', 'ポイントカードはありません'],
    ['payment', 'カードで'],
    ['payment', 'kādo de onegai shimas'],
    ['payment', 'クレジットカードでお願いします'],
    ['payment', 'Suicaでお願いします'],
    ['payment', '現金'],
    ['payment', '支払いは現金でお願いします'],
    ['payment', 'PayPayは使えますか'],
    ['point-card', 'nai desu'],
    ['receipt', 'reshiito kudasai'],
    ['receipt', '領収書をいただけますか'],
  ])('meets %s with %s, uncorrected', async (taskId, text) => {
    const turn = await sendTextAtTask(taskId, text);
    expect(turn.tasksMet.at(-1)).toBe(taskId);
    expect(turn.correction).toBeNull();
  });

  it.each([
    ['bag', 'いらっしゃいませ'],
    ['bag', 'レジ袋はご利用ですか'],
    ['bag', '袋子'],
    ['bag', 'もう一度お願いします'],
    ['bag', 'はい、バナナです'],
    ['payment', 'はい'],
    ['payment', '猫で払います'],
    ['receipt', 'レシートはいりません'],
    ['payment', 'バナナでお願いします'],
    ['receipt', 'ありがとうございます'],
  ])('does not meet %s with %s', async (taskId, text) => {
    expect((await sendTextAtTask(taskId, text)).tasksMet).not.toContain(taskId);
  });

  it('meets one task for each sentence', async () => {
    const turn = await sendTextAtTask('bag', '袋はいりません。カードでお願いします。');
    expect(turn.tasksMet).toEqual(['bag', 'payment']);
  });

  it('meets two tasks in one sentence', async () => {
    const turn = await sendTextAtTask('payment', '現金で、レシートもください');
    expect(turn.tasksMet.slice(-2)).toEqual(['payment', 'receipt']);
  });

  it.each([
    ['bag', '袋はいるないです'],
    ['point-card', 'ポイントカードはいません'],
    ['receipt', 'レシートをもらいますか'],
  ])('at %s, gives the broken %s less than the top grade', async (taskId, text) => {
    expect((await sendTextAtTask(taskId, text)).quality).toBeLessThan(MAX_QUALITY);
  });

  it('answers a question before it moves on', async () => {
    const turn = await sendTextAtTask('payment', 'アリペイは使えますか');
    expect(turn.replyJa).toMatch(/^はい、大丈夫ですよ。.*商品です。$/);
  });

  it('hints at what a Chinese line means', async () => {
    expect((await sendTextAtTask('bag', '我不要袋子')).hint?.ja).toBe('袋はいりません。');
  });

  it('returns to the open question after a later task is met', async () => {
    const turn = await sendTextAtTask('bag', 'カードでお願いします。');
    expect(turn.replyJa).toBe('はい、わかりました。レジ袋はご利用ですか。');
  });

  it('shows a mistake typed in romaji as Japanese, and corrects it', async () => {
    expect(await sendTextAtTask('payment', 'kaado wo haraimasu')).toMatchObject({
      inputLanguage: 'romaji',
      transliteratedInput: 'カードを払います。',
      correction: { better: 'カードで払います。' },
    });
  });

  it.each([
    ['怎么说', 'chinese'],
    ['no bag please', 'other'],
    ['すみません、わかりません', 'japanese'],
  ])('answers %s with the question and a hint', async (text, inputLanguage) => {
    expect(await sendTextAtTask('bag', text)).toMatchObject({
      inputLanguage,
      replyJa: expect.stringContaining('レジ袋はご利用ですか。'),
      hint: { ja: 'はい、一枚お願いします。' },
    });
  });

  it('closes without a question on turn 12', async () => {
    const turns: Turn[] = [];
    while (!turns.at(-1)?.isFinished) turns.push(await playTurn(turns, 'バナナです'));
    expect(turns).toHaveLength(12);
    expect(turns.at(-1)?.replyJa).toMatch(/ありがとうございました。$/);
  });

  it('streams the reply in several chunks', async () => {
    const replies = new Set<string>();
    await generateTurn(createScriptedModel(), createTurnContext(), {
      onChunk: ({ replyJa }) => replies.add(replyJa),
    });
    expect(replies.size).toBeGreaterThan(1);
  });
});
