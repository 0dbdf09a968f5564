import { expect } from '@playwright/test';
import { openPreview, openTab, pressButton, selectOption, test } from '../support/preview';

test.beforeEach(({ page }) => openPreview(page, '?demo'));

for (const width of [320, 390]) {
  test(`the Log filters fit in one row at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openTab(page, 'Log');

    const weaponBounds = await page.getByRole('button', { name: /^Weapon:/ }).boundingBox();
    const tagChip = page.getByRole('button', { name: /^Tag:/ });

    await expect(tagChip).toBeInViewport({ ratio: 1 });
    expect(await tagChip.boundingBox()).toMatchObject({ y: weaponBounds?.y });
  });
}

test('the selected tag is fully visible', async ({ page }) => {
  await openTab(page, 'Log');

  await pressButton(page, 'Tag: All tags');
  await selectOption(page, 'counter-attack');

  await expect(page.getByRole('button', { name: /^Tag:/ })).toBeInViewport({ ratio: 1 });
});

test('the win rate is visible without scrolling', async ({ page }) => {
  await openTab(page, 'Insights');

  await expect(page.getByLabel(/^Win rate:/)).toBeInViewport({ ratio: 1 });
});
