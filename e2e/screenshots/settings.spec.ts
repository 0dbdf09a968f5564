import { expect, type Page } from '@playwright/test';
import {
  copyBackup,
  copyPart,
  openSettings,
  restoreClipboard,
  writeClipboard,
} from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { fillField, openPreview, openTab, pressButton, test } from '../support/preview';

async function waitForToastToHide(page: Page, text: string | RegExp) {
  await expect(page.getByText(text)).not.toBeInViewport();
}

test('settings and its sheets', async ({ page }) => {
  await openSettings(page, '?demo=148');
  await captureScreen(page, 'settings');

  await pressButton(page, 'Appearance: System');
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen(page, 'settings-delete-all');
});

test('backup reminder', async ({ page }) => {
  await openPreview(page, '?demo=148');
  await openTab(page, 'Log');
  await captureScreen(page, 'backup-reminder');
});

test('restore of a plain backup', async ({ page }) => {
  await openSettings(page, '?demo=148');
  const backup = JSON.parse(await copyBackup(page));
  await waitForToastToHide(page, 'Backup copied');

  await writeClipboard(page, JSON.stringify({ ...backup, logs: backup.logs.slice(27), gear: [] }));
  await pressButton(page, 'Restore from clipboard');
  await captureScreen(page, 'restore-preview-unlinked');
  await pressButton(page, 'Cancel');

  await writeClipboard(page, JSON.stringify({ ...backup, logs: backup.logs.slice(27) }));
  await pressButton(page, 'Restore from clipboard');
  await captureScreen(page, 'restore-preview');
  await pressButton(page, 'Replace all data');
  await captureScreen(page, 'restore-done');

  await writeClipboard(page, JSON.stringify(backup).slice(0, 5_000));
  await pressButton(page, 'Restore from clipboard');
  await captureScreen(page, 'restore-refused');
});

test('compact backup in parts', async ({ page }) => {
  await openSettings(page, '?demo=12000');
  await captureScreen(page, 'settings-large-logbook');

  await pressButton(page, 'Copy compact backup');
  await expect(page.getByRole('progressbar')).toHaveText(/^[2-9]\d%$/);
  await page.screenshot({ path: 'screenshots/390-light/backup-progress.png' });
  const partTexts = [await copyPart(page, 1), await copyPart(page, 2)];
  await waitForToastToHide(page, /^Part 2 of \d+ copied$/);
  await captureScreen(page, 'backup-parts');
  await pressButton(page, 'Close');

  await writeClipboard(page, partTexts.join(''));
  await pressButton(page, 'Restore from clipboard');
  await captureScreen(page, 'restore-parts');
});

test('copy that the clipboard refuses', async ({ page }) => {
  await openSettings(page, '?demo');
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Injected clipboard fault'));
    document.execCommand = () => {
      throw new Error('Injected clipboard fault');
    };
  });
  await pressButton(page, 'Copy backup');
  await captureScreen(page, 'backup-failed');
});

test('recovery from a damaged page of logs', async ({ page }) => {
  await openSettings(page, '?demo=148');
  await copyBackup(page);
  await openSettings(page);
  await restoreClipboard(page);
  await page.evaluate(() => localStorage.setItem('b/logs/1', '[{"id":'));
  await page.reload();

  await expect(page.getByText('Some data could not be read')).toBeVisible();
  await captureScreen(page, 'recovery');
  await pressButton(page, 'Keep what is readable');
  await captureScreen(page, 'recovery-keep');
});
