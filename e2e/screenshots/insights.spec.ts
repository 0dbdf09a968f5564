import type { Page } from '@playwright/test';
import { subWeeks } from 'date-fns/subWeeks';
import { buildBoutWithTouches } from '../../test/builders/insights';
import { buildOpponent, buildTrainingLog } from '../../test/builders/records';
import { captureScreen } from '../support/captureScreen';
import { openInsightsOf } from '../support/insights';
import { openPreview, openTab, pressButton, selectOption, test } from '../support/preview';

/** Scrolls the card titled `title` to just below the pinned filter bar, and captures the screen. */
async function captureCard(page: Page, title: string, name: string) {
  await page.getByRole('heading', { name: title, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '74px';
    heading.scrollIntoView();
  });
  await captureScreen(page, name);
}

test('insights of a season', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights');
  await captureCard(page, 'Bouts', 'insights-bouts');
  await captureCard(page, 'Head to head', 'insights-head-to-head');
  await captureCard(page, 'When you win', 'insights-win-rates');

  await pressButton(page, /^Weapon:/);
  await selectOption(page, 'Sabre');
  await pressButton(page, /^Stage:/);
  await captureScreen(page, 'insights-filter-sheet');
  await selectOption(page, 'Final');
  await captureCard(page, 'No logs match', 'insights-no-match');
});

test('insights of ten years', async ({ page }) => {
  await openPreview(page, '?demo=12000');
  await openTab(page, 'Insights');
  await captureCard(page, 'Bouts', 'insights-ten-years');
  await captureCard(page, 'Head to head', 'insights-ten-years-head-to-head');
});

test('insights of one bout', async ({ page }) => {
  const opponent = buildOpponent();
  const bout = buildBoutWithTouches(['me', 'opp', 'me', 'me', 'double', 'me'], {
    startedAt: new Date().toISOString(),
    opponentId: opponent.id,
  });
  await openInsightsOf(page, { logs: [bout], opponents: [opponent] });
  await captureScreen(page, 'insights-one-log');
  await captureCard(page, 'Head to head', 'insights-one-log-win-rates');
});

test('self-ratings with gaps and a single week of equal ratings', async ({ page }) => {
  const logs = [
    { ageInWeeks: 7, footwork: 3, attack: 2, defence: 1 },
    { ageInWeeks: 6, footwork: 4, attack: 3, defence: 1 },
    { ageInWeeks: 5, footwork: 4, attack: 3, defence: 2 },
    { ageInWeeks: 3, footwork: 3, attack: 3, defence: 3 },
    { ageInWeeks: 1, footwork: 4, attack: 4, defence: 2 },
    { ageInWeeks: 0, footwork: 5, attack: 4, defence: null },
  ].map(({ ageInWeeks, ...ratings }) =>
    buildTrainingLog({ ...ratings, startedAt: subWeeks(new Date(), ageInWeeks).toISOString() }),
  );
  await openInsightsOf(page, { logs });
  await captureCard(page, 'Self-ratings', 'insights-rating-gaps');
});
