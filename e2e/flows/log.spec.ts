import { expect, type Page } from '@playwright/test';
import { openBlankEditor, scrollDown, setSlider } from '../support/log';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

/** The accessible name of a log row ends with its start time. */
function locateLogRows(page: Page) {
  return page.getByRole('button', { name: /, \d\d:\d\d$/, includeHidden: true });
}

test('a duration of 0 blocks saving with an inline error', async ({ page }) => {
  await openBlankEditor(page);

  await fillField(page, 'Duration', '0');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 600 minutes');
  await expect(page.getByRole('heading', { name: 'New training log' })).toBeVisible();
});

test('saving scrolls to the first invalid input', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openBlankEditor(page);
  await selectOption(page, 'Bout');
  await fillField(page, 'My score', '46');
  await fillField(page, 'Tags', 'x'.repeat(21));

  await pressButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'My score' })).toBeFocused();
  await expect(page.getByText('Enter a score from 0 to 45')).toBeInViewport();
});

test('a saved bout is listed with its review after a reload', async ({ page }) => {
  await openBlankEditor(page);
  await selectOption(page, 'Bout');
  await fillField(page, 'My score', '5');
  await fillField(page, 'Opponent score', '3');
  await fillField(page, 'Opponent', 'Kovács');
  await setSlider(page, 'Attack', 3 / 5);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit log' }).waitFor();

  await openPreview(page);
  await openTab(page, 'Log');
  await pressButton(page, /^Kovács, Victory · 5–3/);

  await expect(page.getByLabel('Attack: 3 out of 5')).toBeVisible();
});

test('the sticky day header opens the day summary', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Log');
  await scrollDown(page);

  await page.locator('[aria-hidden=true] > [aria-label^="Day summary"]').click();

  await expect(page.getByRole('button', { name: 'Share summary' })).toBeVisible();
});

test('the list mounts under 60 of 12,000 rows while it loads older logs', async ({ page }) => {
  // The clock must keep running: FlashList renders ahead by the velocity it derives from Date.now().
  await page.clock.setSystemTime('2027-01-09T12:00:00Z');
  await openPreview(page, '?demo=12000');
  await openTab(page, 'Log');
  await locateLogRows(page).first().waitFor();
  // More than 300 logs are newer than these days.
  const olderDays = page.getByRole('button', { name: /^Day summary: .* (September|August) 2026/ });
  const rowCounts = [await locateLogRows(page).count()];

  await expect(async () => {
    await scrollDown(page);
    rowCounts.push(await locateLogRows(page).count());
    expect(await olderDays.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200], timeout: 60_000 });

  expect(Math.max(...rowCounts)).toBeLessThan(60);
});

test('the list mounts under 60 rows after a visit to a log', async ({ page }) => {
  await openPreview(page, '?demo=12000');
  await openTab(page, 'Log');

  await locateLogRows(page).first().click();
  await pressButton(page, 'Back');

  expect(await locateLogRows(page).count()).toBeLessThan(60);
});
