import type { Page } from '@playwright/test';
import type { Logbook } from '../../src/domain/logbook';
import { buildBackupText } from '../../test/builders/backup';
import { openSettings, restoreClipboard, writeClipboard } from './backup';
import { openPreview, openTab } from './preview';

/** Restores `logbook`, then launches the app again so that no toast remains. */
export async function openInsightsOf(page: Page, logbook: Partial<Logbook>) {
  await openSettings(page);
  await writeClipboard(page, buildBackupText(logbook));
  await restoreClipboard(page);
  await openPreview(page);
  await openTab(page, 'Insights');
}
