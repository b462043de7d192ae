import type { Page } from 'playwright-core';
import type { GalleryStep } from '../../dev/mobile/src/gallery/gallery-step';

export async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      const isScrollable = getComputedStyle(element).overflowY === 'auto';
      if (isScrollable && element.checkVisibility()) element.scrollTop = element.scrollHeight;
    }
  });
}

/** Imitates the phone's text-size setting, which scales text and nothing else. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ].filter((element) => element.dataset.isScaled === undefined);
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, scale);
}

export function runStep(page: Page, step: GalleryStep): Promise<void> {
  switch (step.kind) {
    case 'tap':
      return page.getByRole('button', { name: step.label }).last().click();
    case 'type':
      return page.locator('input:visible, textarea:visible').last().fill(step.text);
    case 'scroll-to-end':
      return scrollToEnd(page);
    case 'wait-for-text':
      return page.getByText(step.text).filter({ visible: true }).first().waitFor();
    case 'wait':
      return page.waitForTimeout(step.durationMs);
  }
}
