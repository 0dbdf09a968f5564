import { screen } from '@testing-library/react-native';
import { LOSS, WIN } from '../builders/insights';
import { buildBoutLog, buildBoutLogs, buildOpponent } from '../builders/records';
import { fillField, openTab, pressButton, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { fillScores } from '../support/log';
import { renderOpponentDetail, renderOpponentList } from '../support/opponents';
import { renderApp } from '../support/renderApp';

const MAX_MOUNTED_ROW_COUNT = 60;

const kovacs = buildOpponent({ name: 'Kovács' });
const moreau = buildOpponent({ name: 'Moreau' });
const rossi = buildOpponent({ name: 'Rossi' });
const logbook = {
  opponents: [kovacs, moreau, rossi],
  logs: [
    buildBoutLog({ ...WIN, opponentId: moreau.id, startedAt: '2027-01-09T09:00:00.000Z' }),
    buildBoutLog({ ...WIN, opponentId: moreau.id, startedAt: '2027-01-08T09:00:00.000Z' }),
    buildBoutLog({ ...LOSS, opponentId: kovacs.id, startedAt: '2027-01-07T09:00:00.000Z' }),
    buildBoutLog({ ...LOSS, opponentId: moreau.id, startedAt: '2026-12-12T09:00:00.000Z' }),
  ],
};

function getButtonLabels(name: RegExp): string[] {
  return screen.getAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

async function logVictory(opponentName: string) {
  await pressButton('New log');
  await selectOption('Bout');
  await fillField('Opponent', opponentName);
  await fillScores('5', '3');
  await pressButton('Save');
  await pressButton('Back');
}

describe('head-to-head table', () => {
  it('shows one row with 2 bouts for a name typed in different letter case', async () => {
    await renderApp();
    await openTab('Log');
    await logVictory('Moreau');
    await logVictory('mOREAU');

    await openTab('Insights');

    expect(getButtonLabels(/differential/)).toEqual([
      'Moreau, 2 bouts, 2 wins, 0 losses, differential +4',
    ]);
  });

  it('lists opponents that have bouts, by bout count', async () => {
    await renderApp({ logbook });

    await openTab('Insights');

    expect(getButtonLabels(/differential/)).toEqual([
      'Moreau, 3 bouts, 2 wins, 1 loss, differential +3',
      'Kovács, 1 bout, 0 wins, 1 loss, differential −1',
    ]);
  });

  it('opens the bouts of the pressed opponent', async () => {
    await renderApp({ logbook });
    await openTab('Insights');

    await pressButton(/^Moreau,/);

    expect(getButtonLabels(/Épée/)).toEqual([
      'Today · Victory · 5–3 · Épée',
      'Yesterday · Victory · 5–3 · Épée',
      '12 Dec 2026 · Defeat · 4–5 · Épée',
    ]);
  });

  it('links to a list that includes opponents without bouts', async () => {
    await renderApp({ logbook });
    await openTab('Insights');

    await pressButton('See all opponents');

    expect(screen.getByRole('button', { name: /^Rossi, 0 bouts/ })).toBeOnTheScreen();
  });
});

describe('opponent list', () => {
  it('searches ignoring case and accents', async () => {
    await renderOpponentList(logbook);

    await fillField('Search opponents', 'KOVAC');

    expect(getButtonLabels(/differential/)).toEqual([expect.stringMatching(/^Kovács/)]);
  });

  it('offers to clear a search that matches no opponent', async () => {
    await renderOpponentList(logbook);
    await fillField('Search opponents', 'zzz');

    await pressButton('Clear search');

    expect(screen.getByText('3 opponents')).toBeOnTheScreen();
  });

  it('mounts only a window of 400 opponents', async () => {
    const opponents = Array.from({ length: 400 }, (_, index) =>
      buildOpponent({ name: `Opponent ${index}` }),
    );

    await renderOpponentList({ opponents });

    expect(getButtonLabels(/differential/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

describe('opponent detail', () => {
  it.each([
    'Wins–losses: 2–1',
    'Win rate: 67%',
    'Differential: +3',
    'Recent results, oldest first: Defeat, Victory, Victory',
  ])('shows %p', async (expectedLabel) => {
    await renderOpponentDetail(logbook, 'Moreau');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('updates after one of its bouts is deleted', async () => {
    await renderOpponentDetail(logbook, 'Moreau');
    await pressButton(/^Today/);

    await pressButton('Delete log');
    await pressButton('Delete log');

    expect(screen.getByLabelText('Wins–losses: 1–1')).toBeOnTheScreen();
  });

  it('mounts only a window of 1,000 bouts', async () => {
    const logs = buildBoutLogs(1_000, { opponentId: moreau.id });

    await renderOpponentDetail({ opponents: [moreau], logs }, 'Moreau');

    expect(getButtonLabels(/Épée/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

describe('opponent deletion', () => {
  it('deletes an opponent without bouts after confirmation', async () => {
    const { storage } = await renderOpponentDetail(logbook, 'Rossi');

    await pressButton('Delete opponent');
    await pressButton('Delete opponent');

    expect((await readStoredLogbook(storage)).opponents).toEqual([kovacs, moreau]);
  });

  it('returns to the empty list after deleting the last opponent', async () => {
    await renderOpponentDetail({ opponents: [rossi] }, 'Rossi');

    await pressButton('Delete opponent');
    await pressButton('Delete opponent');

    expect(screen.getByText('No opponents yet')).toBeOnTheScreen();
  });

  it('refuses to delete an opponent that has bouts', async () => {
    await renderOpponentDetail(logbook, 'Moreau');

    await pressButton('Delete opponent');

    expect(screen.getByText(/You have logged 3 bouts against Moreau/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete opponent' })).not.toBeOnTheScreen();
  });

  it('offers to rename an opponent that has bouts', async () => {
    await renderOpponentDetail(logbook, 'Moreau');
    await pressButton('Delete opponent');

    await pressButton('Rename instead');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moreau');
  });
});
