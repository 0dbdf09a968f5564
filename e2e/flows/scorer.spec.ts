import { expect, type Page } from '@playwright/test';
import { fillField, openPreview, openTab, pressButton, test } from '../support/preview';
import {
  expectScore,
  scoreRepeatedly,
  scoreTouches,
  selectMenuAction,
  startBout,
} from '../support/scorer';

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function expectClock(page: Page, text: string) {
  await expect(page.getByRole('button', { name: /^Bout clock/ })).toContainText(text);
}

async function expectInsights(page: Page, winRate: string, differential: string) {
  await openTab(page, 'Insights');
  await expect(page.getByLabel(`Win rate: ${winRate}`)).toBeVisible();
  await expect(page.getByLabel(`Touch differential: ${differential}`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
  await openTab(page, 'Scorer');
});

test('a 5–3 bout survives reloads and reaches Log and Insights', async ({ page }) => {
  await fillField(page, 'Opponent (optional)', 'Moreau');
  await startBout(page);
  await scoreTouches(page, ['me', 'opp', 'me', 'opp', 'me']);

  await page.reload();
  await openTab(page, 'Scorer');
  await expectScore(page, 3, 2);
  await pressButton(page, 'Start clock');
  await scoreTouches(page, ['opp', 'me', 'me']);
  await pressButton(page, 'Create log');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit log' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /^Moreau, Victory · 5–3/ })).toBeVisible();
  await expectInsights(page, '100%', '+2');
});

test('undo removes the last touch', async ({ page }) => {
  await startBout(page, ['Foil']);
  await scoreTouches(page, ['me', 'opp', 'me']);

  await pressButton(page, 'Undo');

  await expectScore(page, 1, 1);
  await expect(page.getByLabel(/^Touch \d+:/)).toHaveCount(2);
});

test('undo reopens a bout that ended at the target', async ({ page }) => {
  await startBout(page);
  await scoreRepeatedly(page, 'opp', 2);
  await scoreRepeatedly(page, 'me', 5);
  await expectHeading(page, 'Victory');

  await pressButton(page, 'Undo');

  await expectScore(page, 4, 2);
  await expectClock(page, 'Paused');
});

test('sabre has no double button', async ({ page }) => {
  await startBout(page, ['Sabre']);

  await expectScore(page, 0, 0);
  await expect(page.getByRole('button', { name: 'Double' })).toHaveCount(0);
});

test('an épée double scores for both fencers', async ({ page }) => {
  await startBout(page, ['Épée']);

  await scoreTouches(page, ['double']);

  await expectScore(page, 1, 1);
});

test('a pool of six is scored and saved bout by bout', async ({ page }) => {
  async function fencePoolBout(opponentName: string, result: string, fence: () => Promise<void>) {
    await fillField(page, 'Opponent (optional)', opponentName);
    await startBout(page, ['Épée', 'Pool']);
    await fence();
    await expectHeading(page, result);
    await pressButton(page, 'Save and next bout');
  }

  async function expireClock() {
    await pressButton(page, 'Start clock');
    await page.clock.fastForward('03:00');
  }

  await fencePoolBout('Moreau', 'Victory', () => scoreRepeatedly(page, 'me', 5));
  await fencePoolBout('Kovács', 'Defeat', async () => {
    await scoreRepeatedly(page, 'double', 5);
    await expectClock(page, 'Double annulled');
    await scoreTouches(page, ['opp']);
  });
  await fencePoolBout('Tanaka', 'Victory', async () => {
    await scoreTouches(page, ['me', 'opp']);
    await expireClock();
    await pressButton(page, 'Priority: Me');
    await expireClock();
  });
  await fencePoolBout('Okafor', 'Victory', async () => {
    await scoreRepeatedly(page, 'double', 4);
    await selectMenuAction(page, 'Give a card');
    await pressButton(page, 'Red card for Okafor');
  });
  await fencePoolBout('Rossi', 'Defeat', async () => {
    await scoreRepeatedly(page, 'opp', 2);
    await expireClock();
  });

  await expectInsights(page, '60%', '+3');
});

test('a 15-touch sabre bout breaks at 8 and ends at 15', async ({ page }) => {
  await startBout(page, ['Sabre', 'Elimination']);
  await scoreRepeatedly(page, 'opp', 6);
  await scoreRepeatedly(page, 'me', 8);
  await expectClock(page, 'Break · Period 2 next');

  await page.clock.fastForward('01:00');
  await expectClock(page, 'Period 2 of 3 · Paused');
  await scoreRepeatedly(page, 'opp', 6);
  await scoreRepeatedly(page, 'me', 7);
  await pressButton(page, 'Save and next bout');

  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /Victory · 15–12.*Sabre/ })).toBeVisible();
});
