import { expect, test } from 'vitest';
import { openApp, openCheckout, readText, tapButton, tapDevMenuButtons } from './app-page';

test('offline, a preview and the Easter egg earn points that survive a reload', async () => {
  const page = await openApp();
  await tapDevMenuButtons(page, 'Connection: offline');
  await openCheckout(page);
  await tapButton(page, '开始练习');
  await readText(page, '需要网络');
  await tapButton(page, '重试');
  await tapButton(page, '先去预习');

  await page.getByRole('switch', { name: '显示罗马字' }).first().click();
  const completion = page.getByTestId('preview-completion');
  expect(await completion.innerText()).toContain('读到这里就完成预习');
  await page.getByRole('button', { name: '小橘', exact: true }).scrollIntoViewIfNeeded();
  await expect.poll(() => completion.innerText()).toMatch(/^预习完成/);

  await tapButton(page, '小橘');
  expect(await readText(page, /发现彩蛋/)).toContain('+10');
  await tapButton(page, '知道啦');

  await page.reload();
  expect(await readText(page, /再得 \d+ 成长值/)).toContain('再得 15 成长值');
  await openCheckout(page);
  await tapButton(page, '返回');
  expect(
    await page
      .getByRole('button', { name: /收银台结账/ })
      .last()
      .innerText(),
  ).toContain('已预习');
});

test('play-all scrolls to the line that it is speaking', async () => {
  const page = await openApp();
  await openCheckout(page);
  await tapButton(page, '预习');
  const scrollView = page.getByTestId('preview-scroll-view');
  await page.getByText('当地小贴士').scrollIntoViewIfNeeded();

  await tapButton(page, '播放整段对话');

  async function isPlayingLineInView() {
    const viewport = await scrollView.boundingBox();
    const line = await page.getByTestId('playing-line').boundingBox();
    if (viewport === null || line === null) return false;
    return line.y >= viewport.y && line.y + line.height <= viewport.y + viewport.height;
  }
  await expect.poll(isPlayingLineInView, { timeout: 10_000 }).toBe(true);
});
