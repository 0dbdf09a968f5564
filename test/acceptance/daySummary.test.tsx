import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildOpponent, buildTrainingLog } from '../builders/records';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const COMPETITION_LOGS = [
  buildTrainingLog({ durationMin: 20 }),
  buildBoutLog({ stage: 'pool', opponentId: 'moreau', myScore: 5, oppScore: 3 }),
  buildBoutLog({ stage: 'pool', myScore: 4, oppScore: 4, winner: 'me', winReason: 'priority' }),
  buildBoutLog({ stage: 'de', opponentId: 'moreau', myScore: 9, oppScore: 15 }),
  buildBoutLog({ stage: 'pool', startedAt: '2027-01-08T23:59:00.000Z' }),
];

async function openTodaySummary(logs) {
  const services = await renderApp({
    logbook: { logs, opponents: [buildOpponent({ id: 'moreau' })] },
  });
  await openTab('Log');
  await pressButton(/^Day summary: Today/);
  return services;
}

it('shows the figures of the pool apart from those of other bouts', async () => {
  await openTodaySummary(COMPETITION_LOGS);

  const labels = screen
    .getAllByLabelText(/^Victories: /)
    .map((figure) => figure.props['aria-label']);

  expect(labels).toEqual(['Victories: 2/2', 'Victories: 0/1']);
});

it('shares the day as text', async () => {
  const { shareText } = await openTodaySummary(COMPETITION_LOGS);

  await pressButton('Share summary');

  expect(shareText).toHaveBeenCalledWith(`9 January 2027

Épée pool
Victories 2/2 · Scored 9 · Received 7 · Indicator +2
W 5–3 Moreau
W 4–4 Unnamed opponent

Épée bouts
Victories 0/1 · Scored 9 · Received 15 · Indicator −6
L 9–15 Moreau

Training · 20 min`);
});

it('reports a share sheet that fails to open', async () => {
  const { shareText } = await openTodaySummary(COMPETITION_LOGS);
  shareText.mockRejectedValue(new Error('No activity handles the intent'));

  await pressButton('Share summary');

  expect(screen.getByText('Could not open the share sheet')).toBeOnTheScreen();
});

it('shows an empty state for a day whose only bout has no score', async () => {
  await openTodaySummary([buildBoutLog({ myScore: null, oppScore: null })]);

  expect(screen.getByText('Nothing to add up')).toBeOnTheScreen();
});
