import { DRAW, NO_SCORE } from '../../test/builders/insights';
import { buildBoutLog, buildOpponent } from '../../test/builders/records';
import { captureScreen } from '../support/captureScreen';
import { openInsightsOf } from '../support/insights';
import { fillField, openPreview, openTab, pressButton, test } from '../support/preview';

const LONGEST_NAME =
  'Maximiliane-Alexandrine Featherstonehaugh-Wolfeschlegelsteinhausen de la Tourney';

test('opponents of a season', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Insights');
  await pressButton(page, 'Opponents');
  await captureScreen(page, 'opponents');
  await page.getByRole('searchbox').fill('Zorro');
  await captureScreen(page, 'opponents-no-match');
  await pressButton(page, 'Clear search');

  await pressButton(page, /^Moreau,/);
  await captureScreen(page, 'opponent-detail');
  await pressButton(page, 'Delete opponent');
  await captureScreen(page, 'opponent-delete-refused');
  await pressButton(page, 'Rename instead');
  await fillField(page, 'Name', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'opponent-editor-error');
});

test('an opponent with the longest name', async ({ page }) => {
  const opponent = buildOpponent({ name: LONGEST_NAME, hand: 'right' });
  const mergeTarget = buildOpponent({ name: 'Maxi', hand: 'left', scoutingNote: 'a'.repeat(990) });
  const logs = [
    buildBoutLog({ ...NO_SCORE, opponentId: opponent.id }),
    buildBoutLog({ ...DRAW, opponentId: opponent.id }),
    buildBoutLog({
      opponentId: opponent.id,
      startedAt: '2025-09-24T10:00:00.000Z',
      stage: 'de',
      myScore: 14,
      oppScore: 14,
      winner: 'me',
      winReason: 'priority',
    }),
  ];
  await openInsightsOf(page, { logs, opponents: [opponent, mergeTarget] });
  await pressButton(page, 'Opponents');
  await captureScreen(page, 'opponents-long-name');
  await pressButton(page, /^Maximiliane/);
  await captureScreen(page, 'opponent-detail-long-name');

  await pressButton(page, 'Edit opponent');
  await fillField(page, 'Name', 'Maxi');
  await pressButton(page, 'Save');
  await captureScreen(page, 'opponent-merge');
  await pressButton(page, 'Cancel');
  await fillField(page, 'Scouting note', 'Drops the hand after a beat.');
  await pressButton(page, 'Save');
  await captureScreen(page, 'opponent-merge-refused');
});

test('an opponent without bouts', async ({ page }) => {
  await openInsightsOf(page, { opponents: [buildOpponent({ name: 'Rossi' })] });
  await pressButton(page, 'Opponents');
  await pressButton(page, /^Rossi/);
  await captureScreen(page, 'opponent-detail-no-bouts');
  await pressButton(page, 'Delete opponent');
  await captureScreen(page, 'opponent-delete');
  await pressButton(page, 'Delete opponent');
  await captureScreen(page, 'opponents-empty');
});
