import { getSuggestedReplies, type Turn } from '@tabimikan/core';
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
async function sayAtTask(taskId: string, text: string) {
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
    ['receipt', 'reshiito kudasai'],
  ])('meets %s with %s, uncorrected', async (taskId, text) => {
    const turn = await sayAtTask(taskId, text);
    expect(turn.tasksMet.at(-1)).toBe(taskId);
    expect(turn.correction).toBeNull();
  });

  it.each([
    ['bag', 'いらっしゃいませ'],
    ['bag', 'レジ袋はご利用ですか'],
    ['bag', '袋子'],
    ['payment', 'はい'],
    ['payment', 'バナナでお願いします'],
    ['receipt', 'ありがとうございます'],
  ])('does not meet %s with %s', async (taskId, text) => {
    expect((await sayAtTask(taskId, text)).tasksMet).not.toContain(taskId);
  });

  it('meets one task for each sentence', async () => {
    const turn = await sayAtTask('bag', '袋はいりません。カードでお願いします。');
    expect(turn.tasksMet).toEqual(['bag', 'payment']);
  });

  it('returns to the open question after a later task is met', async () => {
    const turn = await sayAtTask('bag', 'カードでお願いします。');
    expect(turn.replyJa).toBe('はい、わかりました。レジ袋はご利用ですか。');
  });

  it('shows a mistake typed in romaji as Japanese, and corrects it', async () => {
    expect(await sayAtTask('payment', 'kaado wo haraimasu')).toMatchObject({
      inputLanguage: 'romaji',
      transliteratedInput: 'カードを払います。',
      correction: { better: 'カードで払います。' },
    });
  });

  it.each([
    ['我不要袋子', 'chinese'],
    ['no bag please', 'other'],
    ['すみません、わかりません', 'japanese'],
  ])('answers %s with the question and a hint', async (text, inputLanguage) => {
    expect(await sayAtTask('bag', text)).toMatchObject({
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
