import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { launchBrowser, openPhonePage, PHONE_VIEWPORT } from '../browser';
import { APP_URL, startMetro } from '../metro';
import { writeContactSheets } from './contact-sheets';
import { runStep } from './page-actions';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DELAY_MS = 1_000;
const LAYOUT_DELAY_MS = 400;

const variantNameSchema = z.enum(['light', 'dark', 'small', 'large', 'text-200']);
type VariantName = z.infer<typeof variantNameSchema>;

interface Variant {
  viewport: typeof PHONE_VIEWPORT;
  colorScheme: 'light' | 'dark';
  textScale: number;
}

const DEFAULT_VARIANT: Variant = { viewport: PHONE_VIEWPORT, colorScheme: 'light', textScale: 1 };
const VARIANTS: Record<VariantName, Variant> = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  small: { ...DEFAULT_VARIANT, viewport: { width: 320, height: 568 } },
  large: { ...DEFAULT_VARIANT, viewport: { width: 430, height: 932 } },
  'text-200': { ...DEFAULT_VARIANT, textScale: 2 },
};

async function renderVariant(
  browser: Browser,
  variantName: VariantName,
  idPrefixes: string[],
): Promise<void> {
  const { viewport, colorScheme, textScale } = VARIANTS[variantName];
  const page = await openPhonePage(browser, { viewport, colorScheme, deviceScaleFactor: 2 });
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  page.on('console', (message) => {
    // The states need no emulator, but the dev app tries to reach one at launch.
    if (message.text().includes('ERR_CONNECTION_REFUSED')) return;
    if (message.type() === 'error') console.error(`Console: ${message.text().slice(0, 300)}`);
  });
  await page.goto(APP_URL);
  await page.getByRole('tab').first().waitFor();
  await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });
  await page.evaluate((fontScale) => globalThis.setFontScale?.(fontScale), textScale);
  const states = (await page.evaluate(() => globalThis.gallery?.states ?? [])).filter(
    ({ id }) => idPrefixes.length === 0 || idPrefixes.some((prefix) => id.startsWith(prefix)),
  );
  if (states.length === 0) throw new Error(`No gallery state id starts with: ${idPrefixes.join()}`);

  const imagePaths: string[] = [];
  for (const { id, steps } of states) {
    await page.evaluate((stateId) => globalThis.gallery?.openState(stateId), id);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    try {
      for (const step of steps) await runStep(page, step);
    } catch (error) {
      console.error(`A step of ${id} failed in variant ${variantName}: ${String(error)}`);
      process.exitCode = 1;
    }
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    const path = `${OUTPUT_DIRECTORY}/${variantName}/${id}.png`;
    await page.screenshot({ path });
    imagePaths.push(path);
  }
  await page.context().close();

  const sheetPrefix = `${OUTPUT_DIRECTORY}/${variantName}-${idPrefixes[0] ?? 'all'}`;
  const sheetPaths = await writeContactSheets(imagePaths, viewport, sheetPrefix);
  console.log(`${variantName}: ${states.map(({ id }) => id).join(' ')}\n${sheetPaths.join('\n')}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  const variantNames = z
    .array(variantNameSchema)
    .parse(values.variant ?? variantNameSchema.options);
  // Launched first, so that a missing Chromium leaves no Metro process running.
  const browser = await launchBrowser();
  const stopMetro = await startMetro();
  try {
    for (const variantName of variantNames) await renderVariant(browser, variantName, positionals);
  } finally {
    await browser.close();
    stopMetro();
  }
}

void main();
