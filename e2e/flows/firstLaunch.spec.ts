import { expect } from '@playwright/test';
import { openPreview, openTab, test } from '../support/preview';

const EMPTY_STATE_TEXTS = {
  Training: 'Create your first template',
  Scorer: 'Start bout',
  Log: 'Your logbook starts here',
  Insights: 'Log sessions to see insights',
  Bag: 'Add your gear',
};

test('every tab shows its empty state on a fresh install', async ({ page }) => {
  await openPreview(page);

  for (const [tabName, expectedText] of Object.entries(EMPTY_STATE_TEXTS)) {
    await openTab(page, tabName);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test('a wide window centres the preview at the width of a phone', async ({ page }) => {
  await page.setViewportSize({ width: 1390, height: 900 });

  await openPreview(page);

  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 500, width: 390 });
});
