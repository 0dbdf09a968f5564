import { expect, type Page } from '@playwright/test';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

async function logVictories(page: Page, opponentNames: string[]) {
  await openPreview(page);
  await openTab(page, 'Log');
  for (const opponentName of opponentNames) {
    await pressButton(page, 'New log');
    await selectOption(page, 'Bout');
    await fillField(page, 'Opponent', opponentName);
    await fillField(page, 'My score', '5');
    await fillField(page, 'Opponent score', '3');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  }
}

function getOpponentRows(page: Page) {
  return page.getByRole('button', { name: /differential/ });
}

test('a name typed in different letter case gives one row with 2 bouts', async ({ page }) => {
  await logVictories(page, ['Moreau', 'mOREAU']);

  await openTab(page, 'Insights');

  await expect(getOpponentRows(page)).toHaveCount(1);
  await expect(getOpponentRows(page)).toHaveAccessibleName(/^Moreau, 2 bouts/);
});

test('renaming a misspelt opponent merges the two rows', async ({ page }) => {
  await logVictories(page, ['Moreau', 'Moreu']);
  await openTab(page, 'Insights');
  await pressButton(page, /^Moreu,/);
  await pressButton(page, 'Edit opponent');

  await fillField(page, 'Name', 'Moreau');
  await pressButton(page, 'Save');
  await pressButton(page, 'Merge opponents');
  await pressButton(page, 'Back');

  await expect(getOpponentRows(page)).toHaveCount(1);
  await expect(getOpponentRows(page)).toHaveAccessibleName(/^Moreau, 2 bouts/);
});
