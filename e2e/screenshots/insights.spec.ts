import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview, openTab, test } from '../support/preview';

/** Scrolls the heading `name` to just below the pinned filter bar. */
async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '74px';
    heading.scrollIntoView();
  });
}

test('insights of a season', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights');
  await scrollToHeading(page, 'Bouts');
  await captureScreen(page, 'insights-bouts');
  await scrollToHeading(page, 'Head to head');
  await captureScreen(page, 'insights-head-to-head');
  await scrollToHeading(page, 'When you win');
  await captureScreen(page, 'insights-win-rates');
});
