import { captureScreen } from '../support/captureScreen';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

const LONGEST_NAME =
  'Competition épée with the maraging blade, medium pistol grip and titanium guard.';

test('bag', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Bag');
  await captureScreen(page, 'bag');

  await pressButton(page, /^Match épée/);
  await captureScreen(page, 'gear-detail');

  await pressButton(page, /^Inspected/);
  await captureScreen(page, 'gear-maintenance');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Logs with this item');
  await captureScreen(page, 'gear-logs');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit item');
  await fillField(page, 'Name', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gear-editor-error');

  await fillField(page, 'Name', LONGEST_NAME);
  await selectOption(page, 'Retired');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gear-retired-longest-name');

  await pressButton(page, 'Delete item');
  await captureScreen(page, 'gear-delete');
});

test('a first item that needs repair', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Bag');
  await pressButton(page, 'Add gear');
  await captureScreen(page, 'gear-editor-blank');

  await fillField(page, 'Name', 'Spare blade');
  await selectOption(page, 'Blade');
  await selectOption(page, 'Needs repair');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bag-one-item');

  await pressButton(page, '1 item needs repair');
  await captureScreen(page, 'gear-detail-unused');

  await pressButton(page, 'Add maintenance');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gear-repaired');
  await pressButton(page, 'Set to Good');

  await pressButton(page, 'Logs with this item');
  await captureScreen(page, 'gear-logs-empty');
});
