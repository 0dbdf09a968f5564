import { expect, type Page } from '@playwright/test';
import { openPreview, pressButton, test } from '../support/preview';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function dragSheet(page: Page, distance: number) {
  const title = page.getByRole('heading', { name: 'Suggested drills' });
  await title.hover({ position: { x: 0, y: 0 } });
  const { x, y } = await title.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New template');
  await pressButton(page, 'Start from a drill');
});

test('a long drag closes a sheet', async ({ page }) => {
  await dragSheet(page, 250);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet returns to its position after a short drag', async ({ page }) => {
  await dragSheet(page, 60);

  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});
