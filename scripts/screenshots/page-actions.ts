import type { Page } from 'playwright-core';
import type { GalleryStep } from '../../dev/mobile/src/gallery/gallery-step';

async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      const isScrollable = getComputedStyle(element).overflowY === 'auto';
      if (isScrollable && element.checkVisibility()) element.scrollTop = element.scrollHeight;
    }
  });
}

export function runStep(page: Page, step: GalleryStep): Promise<void> {
  switch (step.kind) {
    case 'tap':
      return page.getByRole('button', { name: step.label }).last().click();
    case 'type':
      return page.locator('input:visible, textarea:visible').last().fill(step.text);
    case 'scroll-to-end':
      return scrollToEnd(page);
    case 'scroll-to-label':
      return page
        .getByLabel(step.label)
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    case 'wait-for-text':
      return page.getByText(step.text).filter({ visible: true }).first().waitFor();
    case 'wait':
      return page.waitForTimeout(step.durationMs);
  }
}
