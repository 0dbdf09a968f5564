import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { fillField, openPreview, pressButton, test } from '../support/preview';
import { addRounds, addSegment } from '../support/training';

const TOAST_DURATION_MS = 3_000;
const LONGEST_NAME = 'Wednesday warm-up with Maxime and Marwan';
const LONGEST_LABEL = 'Compound attack and redoubling';

async function waitForToastToHide(page: Page) {
  await page.waitForTimeout(TOAST_DURATION_MS);
}

test('template list and editor', async ({ page }) => {
  await openPreview(page, '?demo');
  await captureScreen(page, 'training');
  await pressButton(page, 'Options for Advance–lunge ladder');
  await captureScreen(page, 'training-menu');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'template-editor');
  await pressButton(page, 'Options for segment 3');
  await captureScreen(page, 'template-segment-menu');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'template-segment');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete template');
  await captureScreen(page, 'template-delete');
});

test('new template', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New template');
  await captureScreen(page, 'template-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'template-invalid');
  await pressButton(page, 'Start from a drill');
  await captureScreen(page, 'template-drills');
  await pressButton(page, /^Change of tempo/);
  await pressButton(page, 'Add rounds');
  await captureScreen(page, 'template-rounds');
  await fillField(page, 'Rounds', '0');
  await fillField(page, 'Work, minutes', '61');
  await pressButton(page, 'Add');
  await captureScreen(page, 'template-rounds-invalid');
});

test('session run', async ({ page }) => {
  await openPreview(page, '?demo');
  await pressButton(page, /^Advance–lunge ladder/);
  await captureScreen(page, 'session-ready');
  await pressButton(page, 'Start');
  await pressButton(page, 'Skip');
  await waitForToastToHide(page);
  await captureScreen(page, 'session-rest');
  await page.getByRole('heading', { name: 'Advance, lunge' }).waitFor({ timeout: 60_000 });
  await waitForToastToHide(page);
  await captureScreen(page, 'session-running');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'session-paused');
  await pressButton(page, 'Back');
  await captureScreen(page, 'training-banner');
  await pressButton(page, /^Change of tempo/);
  await captureScreen(page, 'training-open-session');
  await pressButton(page, 'Return to it');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'session-result');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'session-discard');
});

test('completed session', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New template');
  await fillField(page, 'Name', 'Quick lunges');
  await addSegment(page, 'Lunges', 5);
  await pressButton(page, 'Save');
  await pressButton(page, /^Quick lunges/);
  await pressButton(page, 'Start');
  await page.getByText('New training log').waitFor();
  await captureScreen(page, 'session-log-editor');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'session-complete');
  await pressButton(page, 'Back');
  await captureScreen(page, 'training-unlogged');
});

test('longest names and 200 segments', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New template');
  await fillField(page, 'Name', LONGEST_NAME);
  await addSegment(page, LONGEST_LABEL, 3600);
  await addSegment(page, LONGEST_LABEL, 600);
  await addRounds(page, 99);
  await page.getByRole('textbox', { name: 'Name' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'template-longest');
  await pressButton(page, 'Save');
  await waitForToastToHide(page);
  await pressButton(page, new RegExp(`^${LONGEST_NAME}`));
  await pressButton(page, 'Start');
  await captureScreen(page, 'session-longest');
  await pressButton(page, 'Back');
  await captureScreen(page, 'training-longest');
});
