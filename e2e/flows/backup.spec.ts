import { expect } from '@playwright/test';
import {
  copyBackup,
  copyPart,
  openSettings,
  restoreClipboard,
  writeClipboard,
} from '../support/backup';
import { fillField, pressButton, test } from '../support/preview';

function parseRecords(backupText: string) {
  const { templates, logs, opponents, gear } = JSON.parse(backupText);
  return { templates, logs, opponents, gear };
}

test('restores every record after all data is deleted', async ({ page }) => {
  await openSettings(page, '?demo');
  const backupText = await copyBackup(page);
  await pressButton(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Create your first template')).toBeVisible();

  await pressButton(page, 'Settings');
  await restoreClipboard(page);

  const restoredRecords = parseRecords(await copyBackup(page));
  expect(restoredRecords.logs).toHaveLength(360);
  expect(restoredRecords).toEqual(parseRecords(backupText));
});

test('refuses "hello" and keeps the data', async ({ page }) => {
  await openSettings(page, '?demo');
  const backupText = await copyBackup(page);
  await writeClipboard(page, 'hello');

  await pressButton(page, 'Restore from clipboard');

  await expect(page.getByText('Clipboard does not contain a valid backup')).toBeVisible();
  expect(parseRecords(await copyBackup(page))).toEqual(parseRecords(backupText));
});

test('restores compact parts in reverse order on a new phone', async ({ page }) => {
  await openSettings(page, '?demo=2400');
  await pressButton(page, 'Copy compact backup');
  const firstPart = await copyPart(page, 1);
  await copyPart(page, 2);

  await openSettings(page);
  await pressButton(page, 'Restore from clipboard');
  await expect(page.getByText('Part 1 is missing')).toBeVisible();
  await writeClipboard(page, firstPart);
  await pressButton(page, 'Add part from clipboard');
  await expect(page.getByLabel('Logs: 0 on phone, 2,400 in backup')).toBeVisible();
  await pressButton(page, 'Replace all data');

  await expect(page.getByText('Backup restored')).toBeVisible();
});
