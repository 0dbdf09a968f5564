import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openBlankEditor, scrollDown, setSlider } from '../support/log';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

const LONGEST_NAME =
  'Maximiliane Alexandrina de la Rochefoucauld-Montmorency von Hohenzollern-Sigmari';

async function openDemoLog(page: Page) {
  await openPreview(page, '?demo');
  await openTab(page, 'Log');
}

test('the log of a season', async ({ page }) => {
  await openDemoLog(page);
  await captureScreen(page, 'log');
  await pressButton(page, 'Tag: All tags');
  await captureScreen(page, 'log-tag-sheet');
  await selectOption(page, 'distance');
  await captureScreen(page, 'log-filtered');
  await page.getByRole('searchbox').fill('Zorro');
  await captureScreen(page, 'log-no-match');
});

test('a bout log', async ({ page }) => {
  await openDemoLog(page);
  await page.getByRole('searchbox').fill('started too close');
  await page
    .getByRole('button', { name: /Victory · 5–/ })
    .first()
    .click();
  await captureScreen(page, 'log-detail-bout');
  await scrollDown(page);
  await captureScreen(page, 'log-detail-bout-end');
  await pressButton(page, 'Edit log');
  await captureScreen(page, 'log-editor-bout');
  await fillField(page, 'Tags', 'left-hander, final minute');
  await page.keyboard.press('Enter');
  await scrollDown(page);
  await captureScreen(page, 'log-editor-tags');
  await fillField(page, 'Opponent score', '6');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'log-editor-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await page.getByText('The touches add up to').scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-detail-edited-score');
});

test('a training log', async ({ page }) => {
  await openDemoLog(page);
  await page.getByRole('searchbox').fill('small steps');
  await page
    .getByRole('button', { name: /intensity/ })
    .first()
    .click();
  await pressButton(page, 'Edit log');
  await setSlider(page, 'Footwork', 4 / 5);
  await captureScreen(page, 'log-editor-training');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-detail-training');
  await pressButton(page, 'Delete log');
  await captureScreen(page, 'log-delete-sheet');
});

test('a blank editor and its errors', async ({ page }) => {
  await openBlankEditor(page);
  await captureScreen(page, 'log-editor-blank');
  await selectOption(page, 'Bout');
  await fillField(page, 'My score', '5');
  await fillField(page, 'Duration', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-editor-errors');
});

test('a bout without a score', async ({ page }) => {
  await openBlankEditor(page);
  await selectOption(page, 'Bout');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-detail-no-score');
});

test('a failed write', async ({ page }) => {
  await openBlankEditor(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  // The captures take longer than one toast lasts.
  await page
    .getByRole('button', { name: 'Save' })
    .evaluate((button: HTMLElement) => setInterval(() => button.click(), 1_000));
  await page.getByText('Could not save').waitFor();
  await captureScreen(page, 'log-editor-failed-write');
});

test('a bout won on priority, with the longest names', async ({ page }) => {
  await openBlankEditor(page);
  await selectOption(page, 'Bout');
  await fillField(page, 'Location', LONGEST_NAME);
  await fillField(page, 'Opponent', LONGEST_NAME);
  await fillField(page, 'My score', '14');
  await fillField(page, 'Opponent score', '14');
  await selectOption(page, 'I won');
  await captureScreen(page, 'log-editor-priority');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-detail-longest');
  await pressButton(page, 'Back');
  await captureScreen(page, 'log-longest');
});
