import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp, openCheckout, readText, tapButton, tapDevMenuButtons, tapTab } from './app-page';

async function leavePractice(page: Page) {
  await tapButton(page, '离开对话');
  await tapButton(page, '直接离开');
}

async function exhaustAllowance(page: Page) {
  await openCheckout(page);
  for (let startCount = 0; startCount < 3; startCount += 1) {
    await readText(page, `今日还可免费练 ${3 - startCount} 次`);
    await tapButton(page, '开始练习');
    if (startCount === 0) await tapButton(page, '同意并开始');
    await leavePractice(page);
  }
  await readText(page, /免费次数已用完/);
}

async function buyFromProfile(page: Page) {
  await tapTab(page, '我的');
  await tapButton(page, '开通无限练习');
  await readText(page, /自动续订/);
  await tapButton(page, '开通无限练习');
  await tapButton(page, '好的');
}

test('a purchase on the Paywall starts the 4th session of the day', async () => {
  const page = await openApp();
  await exhaustAllowance(page);

  await tapButton(page, '开始练习');
  await readText(page, /3 次免费练习用完了/);
  await tapButton(page, '开通无限练习');
  await readText(page, '无限练习已开通');
  await tapButton(page, '开始练习');

  expect(await readText(page, /还可说/)).toBe('还可说 12 轮');
});

test('the next midnight restores 3 sessions on the device and the server', async () => {
  const page = await openApp();
  await exhaustAllowance(page);

  await tapDevMenuButtons(page, 'Clock: next midnight');

  expect(await readText(page, /今日还可免费练/)).toBe('今日还可免费练 3 次');
  await tapButton(page, '开始练习');
  expect(await readText(page, /还可说/)).toBe('还可说 12 轮');
});

test('Restore grants the purchase after a reinstall', async () => {
  const page = await openApp();
  await buyFromProfile(page);
  // With the store reachable, the launch check would restore the purchase first.
  await tapDevMenuButtons(page, 'Store: unreachable');
  await tapButton(page, 'Dev menu');
  await tapButton(page, 'App: reinstall');
  await readText(page, '今天去哪儿练？');
  await tapTab(page, '我的');
  await readText(page, '免费版');
  await tapDevMenuButtons(page, 'Store: normal');

  await tapButton(page, '恢复购买');

  await readText(page, /已恢复购买/);
  expect(await readText(page, /无限练习 ·/)).toBe('无限练习 · 按月');
});

test('deleting the account replaces the uid and keeps the subscription', async () => {
  const page = await openApp();
  await buyFromProfile(page);
  await tapButton(page, '隐私与数据');
  const uidPattern = /^\w{28}$/;
  const deletedUid = await readText(page, uidPattern);

  await tapButton(page, '删除账号和服务器数据');
  await tapButton(page, '确认删除');

  await readText(page, '账号和服务器数据已删除');
  expect(await readText(page, uidPattern)).not.toBe(deletedUid);
  await tapButton(page, '返回');
  expect(await readText(page, /无限练习 ·/)).toBe('无限练习 · 按月');
});
