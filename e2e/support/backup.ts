import { expect, type Page } from '@playwright/test';
import { openPreview, pressButton } from './preview';

export async function openSettings(page: Page, query = '') {
  await openPreview(page, query);
  await pressButton(page, 'Settings');
}

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function writeClipboard(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
}

export async function copyBackup(page: Page): Promise<string> {
  await pressButton(page, 'Copy backup');
  await expect(page.getByText('Backup copied')).toBeVisible();
  return readClipboard(page);
}

export async function copyPart(page: Page, partNumber: number): Promise<string> {
  await pressButton(page, `Part ${partNumber}, not copied`);
  await expect(page.getByRole('button', { name: `Part ${partNumber}, copied` })).toBeVisible();
  return readClipboard(page);
}

export async function restoreClipboard(page: Page) {
  await pressButton(page, 'Restore from clipboard');
  await pressButton(page, 'Replace all data');
  await expect(page.getByText('Backup restored')).toBeVisible();
}
