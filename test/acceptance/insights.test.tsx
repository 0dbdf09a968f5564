/** @timezone Pacific/Auckland */
import { screen } from '@testing-library/react-native';
import type { Log } from '../../src/domain/log/log';
import {
  buildBoutWithTouches,
  DRAW,
  LOSS,
  NO_SCORE,
  toUtcTimestamp,
  WIN,
} from '../builders/insights';
import { buildBoutLog, buildBoutLogs, buildOpponent, buildTrainingLog } from '../builders/records';
import { buildStorage } from '../builders/storage';
import { createFakeServices } from '../fakes/services';
import { openTab, pressButton, selectOption } from '../support/interactions';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';

const MS_PER_DAY = 86_400_000;

async function openInsights(logs: Log[], now?: string) {
  const services = await renderApp({ logbook: { logs }, now });
  await openTab('Insights');
  return services;
}

function getChartSummary(name: RegExp): string {
  return screen.getByRole('img', { name }).props['aria-label'];
}

async function selectFilter(filterName: string, optionName: string) {
  await pressButton(new RegExp(`^${filterName}:`));
  await selectOption(optionName);
}

describe('last 7 days', () => {
  const logs = [
    buildTrainingLog({ startedAt: toUtcTimestamp('2027-01-03T00:01'), durationMin: 45 }),
    buildTrainingLog({ startedAt: toUtcTimestamp('2027-01-09T08:00'), durationMin: 30 }),
    buildBoutLog({ startedAt: toUtcTimestamp('2027-01-09T09:00'), durationMin: 3 }),
  ];

  it('summarises the sessions and minutes of each day', async () => {
    await openInsights(logs);

    expect(getChartSummary(/per day/)).toBe(
      'Sessions and minutes per day. Sunday: 1 session · 45 min. Monday: No sessions. ' +
        'Tuesday: No sessions. Wednesday: No sessions. Thursday: No sessions. ' +
        'Friday: No sessions. Saturday: 2 sessions · 33 min',
    );
  });

  it('moves the window at midnight while the screen is open', async () => {
    await openInsights(logs, '2027-01-09T23:59:58');
    expect(screen.getByText('3 sessions · 1 h 18 min')).toBeOnTheScreen();

    await advanceTime(3_000);

    expect(screen.getByText('2 sessions · 33 min')).toBeOnTheScreen();
  });

  it('moves the window when the app returns from the background on the next day', async () => {
    const { clock } = await openInsights(logs);

    await setAppState('background');
    clock.shiftTime(MS_PER_DAY);
    await setAppState('active');

    expect(screen.getByText('2 sessions · 33 min')).toBeOnTheScreen();
  });
});

describe('self-ratings', () => {
  const logs = [
    buildTrainingLog({ startedAt: toUtcTimestamp('2026-12-30T19:00'), footwork: 2, attack: 4 }),
    buildBoutLog({ startedAt: toUtcTimestamp('2027-01-03T10:00'), footwork: 5 }),
  ];

  it.each([
    ['follow the results if there is a bout', buildBoutLog, ['Results', 'Self-ratings']],
    ['precede the results if there is no bout', buildTrainingLog, ['Self-ratings', 'Results']],
  ])('%s', async (_description, buildLog, expectedTitles) => {
    await openInsights([buildLog()]);

    const headings = screen.getAllByRole('heading', { name: /^(Results|Self-ratings)$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual(expectedTitles);
  });

  it('averages only the ratings that were given', async () => {
    await openInsights(logs);

    expect(getChartSummary(/per week/)).toContain('Week of 28 December: Footwork 3.5, Attack 4.0.');
  });

  it('reports a week without ratings as a gap', async () => {
    await openInsights(logs);

    expect(getChartSummary(/per week/)).toContain('Week of 4 January: not rated');
  });

  it('starts weeks on the first weekday of the device', async () => {
    const services = createFakeServices(await buildStorage({ logs }));
    services.calendar.weekStartsOn = 0;
    await renderApp({ services });

    await openTab('Insights');

    expect(getChartSummary(/per week/)).toContain('Week of 3 January: Footwork 5.0');
  });
});

describe('results', () => {
  it('counts draws in the win rate and skips bouts without scores', async () => {
    await openInsights([WIN, LOSS, DRAW, NO_SCORE].map(buildBoutLog));

    expect(screen.getByLabelText('Win rate: 33%')).toBeOnTheScreen();
  });

  it('shows the touch differential with its sign', async () => {
    await openInsights([LOSS, LOSS].map(buildBoutLog));

    expect(screen.getByLabelText('Touch differential: −2')).toBeOnTheScreen();
  });

  it('summarises the weapon distribution', async () => {
    await openInsights([
      buildTrainingLog({ weapon: 'foil' }),
      ...buildBoutLogs(3, { weapon: 'epee' }),
    ]);

    expect(getChartSummary(/per weapon/)).toContain('Épée: 75%, 3 logs. Foil: 25%, 1 log');
  });

  it.each([
    [4, 'Scoring first: 4 of 4'],
    [5, 'Scoring first: 100%, 5 of 5'],
  ])('shows a sample of %p bouts as %p', async (boutCount, expectedLabel) => {
    await openInsights(Array.from({ length: boutCount }, () => buildBoutWithTouches(['me', 'me'])));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows practice beside competition', async () => {
    await openInsights([
      ...buildBoutLogs(5, { ...WIN, stage: 'training_bout' }),
      ...buildBoutLogs(6, { ...LOSS, stage: 'pool' }),
    ]);

    expect(screen.getByLabelText('In practice: 100%, 5 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('In competition: 0%, 0 of 6')).toBeOnTheScreen();
  });

  it('shows the win rate by hand', async () => {
    const opponent = buildOpponent({ hand: 'left' });
    const logs = buildBoutLogs(5, { ...WIN, opponentId: opponent.id });
    await renderApp({ logbook: { logs, opponents: [opponent] } });

    await openTab('Insights');

    expect(screen.getByLabelText('Left-handers: 100%, 5 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right-handers: No bouts')).toBeOnTheScreen();
  });
});

describe('cards without data', () => {
  it.each([
    ['Last 7 days', /Nothing logged in the last 7 days/],
    ['Self-ratings', /No ratings in the last 8 weeks/],
    ['Bouts', /Log a bout with its score/],
    ['Head to head', /Name your opponent/],
    ['When you win', /Score a bout touch by touch/],
    ['Practice and competition', /Give a scored bout its stage/],
    ['Opponent’s hand', /set their hand/],
  ])('explains what fills the %s card', async (_title, expectedMessage) => {
    await openInsights([buildTrainingLog({ startedAt: toUtcTimestamp('2026-06-01T10:00') })]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  const logs = [
    buildBoutLog({ ...WIN, weapon: 'foil', stage: 'pool', attack: 4 }),
    buildBoutLog({ ...LOSS, weapon: 'foil', stage: 'de' }),
    buildBoutLog({ ...LOSS, weapon: 'epee', stage: 'de' }),
    buildBoutLog({ ...LOSS, weapon: 'epee', startedAt: toUtcTimestamp('2026-06-01T10:00') }),
    buildBoutLog({ ...LOSS, weapon: 'epee', startedAt: toUtcTimestamp('2024-06-01T10:00') }),
  ];

  it.each([
    ['Period', '30 days', '33%'],
    ['Period', '12 months', '25%'],
    ['Weapon', 'Foil', '50%'],
    ['Stage', 'Pool', '100%'],
  ])('filters by %s: %s', async (filterName, optionName, expectedWinRate) => {
    await openInsights(logs);

    await selectFilter(filterName, optionName);

    expect(screen.getByLabelText(`Win rate: ${expectedWinRate}`)).toBeOnTheScreen();
  });

  it('does not filter the 7-day and 8-week cards', async () => {
    await openInsights(logs);

    await selectFilter('Weapon', 'Sabre');

    expect(screen.getByText('3 sessions · 9 min')).toBeOnTheScreen();
    expect(getChartSummary(/per week/)).toContain('Attack 4.0');
  });

  it('offers to clear filters that match no log', async () => {
    await openInsights(logs);
    await selectFilter('Weapon', 'Épée');
    await selectFilter('Stage', 'Pool');

    await pressButton('Clear filters');

    expect(screen.getByLabelText('Win rate: 20%')).toBeOnTheScreen();
  });
});
