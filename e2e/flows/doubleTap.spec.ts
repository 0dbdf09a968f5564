import { expect, type Page } from '@playwright/test';
import { fillField, openPreview, openTab, pressButton, test } from '../support/preview';
import { scoreRepeatedly, startBout } from '../support/scorer';

const TAP_INTERVAL_MS = 150;
/** `pauseAt` rejects a time that has already passed. */
const PAUSE_OFFSET_MS = 10_000;

function locateButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Pauses the page's clock, so that the interval between the taps is the same on any machine. */
async function doubleTapButton(page: Page, name: string) {
  const button = locateButton(page, name);
  await expect(button).toBeEnabled();
  await button.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(TAP_INTERVAL_MS);
  }
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPreview(page, '?demo');
});

test('a double tap on "Start bout" leaves the clock running', async ({ page }) => {
  await openTab(page, 'Scorer');

  await doubleTapButton(page, 'Start bout');

  await expect(locateButton(page, 'Pause clock')).toBeVisible();
});

test('a double tap on "Resume bout" does not end the bout again', async ({ page }) => {
  await startBout(page);
  await pressButton(page, 'End bout');

  await doubleTapButton(page, 'Resume bout');

  await expect(locateButton(page, 'Start clock')).toBeVisible();
});

test('a double tap on "Save and next bout" leaves the setup unchanged', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startBout(page, ['Pool']);
  await scoreRepeatedly(page, 'me', 5);

  await doubleTapButton(page, 'Save and next bout');

  await expect(page.getByRole('textbox', { name: 'Opponent (optional)' })).not.toBeFocused();
});

test('a double tap on "Start" leaves the session running', async ({ page }) => {
  await pressButton(page, /^Advance–lunge ladder/);

  await doubleTapButton(page, 'Start');

  await expect(locateButton(page, 'Pause')).toBeVisible();
});

test('a double tap that opens a sheet does not submit it', async ({ page }) => {
  await openTab(page, 'Bag');
  await pressButton(page, /^Match épée/);

  await doubleTapButton(page, 'Add maintenance');

  await expect(page.getByRole('dialog', { name: 'Add maintenance' })).toBeVisible();
});

test('a double tap that closes a sheet does not reach the screen below', async ({ page }) => {
  await pressButton(page, 'New template');
  await fillField(page, 'Name', 'Ladder');
  await pressButton(page, 'Add segment');

  await doubleTapButton(page, 'Add');

  await expect(page.getByRole('heading', { name: 'New template' })).toBeVisible();
});
