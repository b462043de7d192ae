import { expect, test } from 'vitest';
import { openApp, openCheckout, readText, tapButton } from './app-page';

const MATURE_TITLE = '小橘戴上草帽啦！';

test('a practice at 295 points plays the growth on Result, and never again', async () => {
  const page = await openApp();
  // Setting the points restarts the app, which closes the menu.
  await tapButton(page, 'Dev menu');
  await tapButton(page, 'Points: 295');
  expect(await readText(page, /再得 \d+ 成长值/)).toBe('再得 5 成长值戴草帽');

  await openCheckout(page);
  await tapButton(page, '开始练习');
  await tapButton(page, '同意并开始');
  await page.getByLabel('输入日语或罗马字').fill('はい、一枚お願いします。');
  await tapButton(page, '发送');
  await page.getByLabel(/已完成 1\/4/).waitFor();
  await tapButton(page, '结束');
  await tapButton(page, '结束并查看成绩');

  await readText(page, MATURE_TITLE);
  await page.getByTestId('mascot-growth-4').waitFor({ state: 'attached' });
  await tapButton(page, '查看成绩');
  await expect
    .poll(() => page.getByLabel('总分 48').innerText(), { timeout: 10_000 })
    .toContain('48');

  await page.reload();
  expect(await readText(page, /^\d+ 成长值$/)).toBe('309 成长值');
  expect(await readText(page, /^小橘 · /)).toBe('小橘 · 草帽橘');
  expect(await page.getByText(MATURE_TITLE).count()).toBe(0);
});
