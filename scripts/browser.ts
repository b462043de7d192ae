import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import which from 'which';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic', '--font-render-hinting=none'],
  });
}

/** Opens a page with empty storage that can reach only `LOOPBACK_HOSTS`. */
export async function openPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'zh-CN',
    ...options,
  });
  await context.route(
    ({ hostname }) => !LOOPBACK_HOSTS.includes(hostname),
    (route) => route.abort(),
  );
  // Without Metro's sockets, an edit cannot reload the page in the middle of a run.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  context.setDefaultNavigationTimeout(300_000);
  return context.newPage();
}
