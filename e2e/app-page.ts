import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { launchBrowser, openPhonePage } from '../scripts/browser';
import { APP_URL } from '../scripts/metro';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

/** Opens a fresh install. The test fails if the page throws an uncaught error. */
export async function openApp() {
  const page = await openPhonePage(browser);
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  onTestFinished(async () => {
    await page.context().close();
    expect(errorMessages).toEqual([]);
  });
  await page.goto(APP_URL);
  return page;
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Waits until `text` is visible, and returns the text of its element. */
export function readText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().innerText();
}

/** Opens the dev menu, taps the buttons named `labels` and closes it. */
export async function tapDevMenuButtons(page: Page, ...labels: string[]) {
  await tapButton(page, 'Dev menu');
  for (const label of labels) await page.getByRole('button', { name: label, exact: true }).click();
  await tapButton(page, 'Close dev menu');
}

export async function openCheckout(page: Page) {
  await tapTab(page, '关卡');
  await tapButton(page, /便利店/);
  await tapButton(page, /收银台结账/);
}
