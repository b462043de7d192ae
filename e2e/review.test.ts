import { expect, test } from 'vitest';
import { openApp, openCheckout, readText, tapButton, tapTab } from './app-page';

test('a mistake in a practice is kept, reviewed and shown in the history', async () => {
  const page = await openApp();
  await openCheckout(page);
  await tapButton(page, '开始练习');
  await tapButton(page, '同意并开始');
  await page.getByRole('textbox').fill('カードを払います。');
  await tapButton(page, '发送');
  await readText(page, '有更好的说法');
  await tapButton(page, '离开对话');
  await tapButton(page, '结束并查看成绩');
  await readText(page, '已存入错句本');

  await page.reload();
  await tapButton(page, /错句本/);
  await tapButton(page, '开始复习');
  await page.getByRole('textbox', { name: '你的回答' }).fill('kaado de haraimasu');
  await tapButton(page, '对答案');
  await readText(page, '说对了！');
  await tapButton(page, /会了/);
  await tapButton(page, '完成');
  expect(await readText(page, /下次复习/)).toBe('下次复习：3 天后');

  await tapButton(page, '返回');
  await tapTab(page, '我的');
  await tapButton(page, /练习记录/);
  await tapButton(page, /收银台结账.*1 处纠正/);
  await readText(page, '对话到这里结束');
  expect(await page.getByLabel('カードで払います。').count()).toBe(1);
});
