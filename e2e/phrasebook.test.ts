import { expect, test } from 'vitest';
import { openApp, readText, tapButton, tapDevMenuButtons } from './app-page';

test('searches offline, bookmarks, plays and displays a phrase', async () => {
  const page = await openApp();
  await tapDevMenuButtons(page, 'Connection: offline');
  await tapButton(page, /^常用句/);
  await page.getByRole('searchbox').fill('kyuukyuusha wo yonde');
  expect(await readText(page, /^找到/)).toBe('找到 1 句');
  await tapButton(page, /^收藏$/);
  await tapButton(page, /^朗读$/);
  await tapButton(page, '慢速朗读');

  await page.reload();
  await tapButton(page, /^常用句/);
  await tapButton(page, '收藏夹 1');
  await tapButton(page, '全屏出示');
  const displayedLine = page.getByTestId('phrase-card').getByRole('group');
  expect(await displayedLine.getAttribute('aria-label')).toBe('救急車を呼んでください！');
});

test('opens the emergency phrases from Home, and explains a missing voice', async () => {
  const page = await openApp();
  await tapDevMenuButtons(page, 'Voice: missing');
  await tapButton(page, '紧急求助用语');
  await tapButton(page, '拨打 110');
  expect(await readText(page, /^现在拨打/)).toBe('现在拨打 110？');
  await tapButton(page, /^取消$/);

  await page.getByRole('button', { name: '朗读' }).first().click();
  await tapButton(page, '装好了，再检查');
  expect(await readText(page, /^还没找到/)).toContain('日语语音');
});
