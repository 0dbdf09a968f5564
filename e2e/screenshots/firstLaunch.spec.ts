import { captureScreen } from '../support/captureScreen';
import { openPreview, openTab, test } from '../support/preview';

test('each tab on a fresh install', async ({ page }) => {
  await openPreview(page);
  for (const tabName of ['Training', 'Scorer', 'Log', 'Insights', 'Bag']) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-empty`);
  }
});
