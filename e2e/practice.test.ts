import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp, openCheckout, readText, tapButton } from './app-page';

function getComposerInput(page: Page) {
  return page.getByRole('textbox', { name: '输入日语或罗马字' });
}

async function startCheckout(page: Page) {
  await openCheckout(page);
  await tapButton(page, '开始练习');
  await tapButton(page, '同意并开始');
  await page.getByLabel('いらっしゃいませ。レジ袋はご利用ですか。').waitFor();
}

async function sendTurn(page: Page, text: string) {
  const replies = page.getByRole('button', { name: '举报这条回复' });
  const replyCount = await replies.count();
  await getComposerInput(page).fill(text);
  await tapButton(page, '发送');
  await replies.nth(replyCount).waitFor();
}

/** Resolves with the uid in the ID token of the next `sendTurn` request. */
async function readNextTurnUid(page: Page) {
  const request = await page.waitForRequest(
    (candidate) => candidate.method() === 'POST' && candidate.url().endsWith('/sendTurn'),
  );
  const payload = (await request.headerValue('authorization'))?.split('.')[1] ?? '';
  return /"user_id":"(\w+)"/.exec(Buffer.from(payload, 'base64url').toString())?.[1];
}

test('acceptance checks 4 and 5: a checkout in Japanese and romaji ends in a scored Result', async () => {
  const page = await openApp();
  await startCheckout(page);
  await readText(page, '主动向店员要小票');

  await sendTurn(page, 'はい、一枚お願いします。');
  await sendTurn(page, 'いいえ、持ちません。');
  await sendTurn(page, 'kaado de onegai shimasu');
  await readText(page, 'カードでお願いします');
  await sendTurn(page, 'レシートをお願いします。');

  await readText(page, '任务全部完成！');
  expect(await readText(page, /^\+\d+$/)).toBe('+19');
  await page.getByLabel('いいえ、持っていません。').waitFor();
  await page.reload();
  expect(await readText(page, /今日还可免费练/)).toBe('今日还可免费练 2 次');
});

test('acceptance check 6: the 12th turn opens Result', async () => {
  const page = await openApp();
  await startCheckout(page);
  for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) await sendTurn(page, 'バナナです。');

  expect(await readText(page, '敢开口就是第一步')).toBe('敢开口就是第一步');
});

test('a reload resumes the conversation and its draft under the same uid', async () => {
  const page = await openApp();
  await startCheckout(page);
  const [uid] = await Promise.all([readNextTurnUid(page), sendTurn(page, '袋はいりません。')]);
  await getComposerInput(page).fill('持って');

  await page.reload();
  await openCheckout(page);
  await tapButton(page, '继续对话');
  expect(await getComposerInput(page).inputValue()).toBe('持って');
  const [resumedUid] = await Promise.all([
    readNextTurnUid(page),
    sendTurn(page, '持っていません。'),
  ]);

  expect(uid).toBeDefined();
  expect(resumedUid).toBe(uid);
  expect(await readText(page, /还可说/)).toBe('还可说 10 轮');
});

test('Enter sends only after the IME has confirmed its candidate', async () => {
  const page = await openApp();
  await startCheckout(page);
  const input = getComposerInput(page);
  await input.fill('袋はいりません。');

  await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  expect(await input.inputValue()).toBe('袋はいりません。');

  await input.press('Enter');
  await readText(page, '任务 1 完成');
  expect(await input.inputValue()).toBe('');
});

test('the field keeps its focus after Enter', async () => {
  const page = await openApp();
  await startCheckout(page);
  const input = getComposerInput(page);
  await input.fill('袋はいりません。');
  await input.press('Enter');
  await readText(page, '任务 1 完成');

  await page.keyboard.type('motte');

  expect(await input.inputValue()).toBe('motte');
});
