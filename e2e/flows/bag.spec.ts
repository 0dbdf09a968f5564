import { expect, type Page } from '@playwright/test';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

async function addItem(page: Page, name: string, category: string) {
  await openPreview(page);
  await openTab(page, 'Bag');
  await pressButton(page, 'Add gear');
  await fillField(page, 'Name', name);
  await selectOption(page, category);
  await pressButton(page, 'Save');
}

test("a mask's usage count follows the log that uses it", async ({ page }) => {
  await addItem(page, 'Club mask', 'Mask');

  await openTab(page, 'Log');
  await pressButton(page, 'New log');
  await fillField(page, 'Duration', '47');
  await page.getByRole('checkbox', { name: 'Club mask' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Bag');
  await expect(page.getByText('1 use · last used today')).toBeVisible();

  await openTab(page, 'Log');
  await pressButton(page, /^(?!Day summary).*47\smin/);
  await pressButton(page, 'Delete log');
  await pressButton(page, 'Delete log');
  await openTab(page, 'Bag');
  await expect(page.getByText('Not used yet')).toBeVisible();
});

test("a glove's history shows a new maintenance entry", async ({ page }) => {
  await addItem(page, 'Right glove', 'Glove');

  await pressButton(page, /^Right glove/);
  await pressButton(page, 'Add maintenance');
  await selectOption(page, 'Cleaned');
  await pressButton(page, 'Date: Today');
  await page.getByLabel('Date picker').fill('2025-11-03');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Cleaned, 3 Nov 2025' })).toBeVisible();
});
