import { expect } from '@playwright/test';
import { openPreview, openTab, pressButton, test } from '../support/preview';

test('a result takes four taps without scrolling on the smallest screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, '?demo');
  await openTab(page, 'Scorer');
  await pressButton(page, 'Enter result');

  const controls = [
    page.getByRole('radio').first(),
    page.getByRole('radio', { name: 'My score 5' }),
    page.getByRole('radio', { name: 'Opponent score 2' }),
    page.getByRole('button', { name: 'Save 5–2 victory' }),
  ];
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 0.9 });
    await control.click();
  }

  await expect(page.getByText('Saved 5–2 victory')).toBeVisible();
});
