import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { buildBoutLog, buildOpponent, buildTemplate, buildTrainingLog } from '../builders/records';
import { fillField, getTab, pressButton, selectOption } from '../support/interactions';
import { getLogRowNames, openLogTab } from '../support/log';

const LOGBOOK = {
  templates: [buildTemplate({ id: 'ladder' })],
  opponents: [buildOpponent({ id: 'moreau' }), buildOpponent({ id: 'kovacs', name: 'Kovács' })],
  logs: [
    buildTrainingLog({
      startedAt: '2027-01-08T07:00:00.000Z',
      templateId: 'ladder',
      tags: ['tempo'],
    }),
    buildBoutLog({
      startedAt: '2027-01-09T10:00:00.000Z',
      opponentId: 'moreau',
      stage: 'pool',
      tags: ['tempo'],
    }),
    buildBoutLog({
      startedAt: '2027-01-09T09:30:00.000Z',
      opponentId: 'kovacs',
      myScore: 4,
      oppScore: 4,
      winner: 'opp',
      winReason: 'priority',
    }),
    buildBoutLog({
      startedAt: '2026-12-30T19:00:00.000Z',
      weapon: 'foil',
      myScore: null,
      oppScore: null,
      tags: ['tempo'],
    }),
  ],
};

function getRowTitles() {
  return getLogRowNames().map((name) => name.split(',')[0]);
}

describe('the list', () => {
  it('shows the result, type, weapon, duration and time of each log, newest first', async () => {
    await openLogTab(LOGBOOK);

    expect(getLogRowNames()).toEqual([
      'Moreau, Victory · 5–3, Pool bout · Épée · 3 min, 10:00',
      'Kovács, Defeat · 4–4, Bout · Épée · 3 min · Lost on priority, 09:30',
      'Ladder, 30 min, Training · Épée, 07:00',
      'Bout, No score, Bout · Foil · 3 min, 19:00',
    ]);
  });

  it('heads each day with its totals', async () => {
    await openLogTab(LOGBOOK);

    const headers = screen.getAllByRole('button', { name: /^Day summary/ });

    expect(headers.map((header) => header.props.accessibilityLabel)).toEqual([
      'Day summary: Today, 1 win, 1 loss · +2',
      'Day summary: Yesterday, 30 min',
      'Day summary: Wed 30 December 2026, 3 min',
    ]);
  });

  it('opens the summary of a day from its header', async () => {
    await openLogTab(LOGBOOK);

    await pressButton(/^Day summary: Today/);

    expect(screen.getByText('Épée pool')).toBeOnTheScreen();
  });

  it('opens result entry', async () => {
    await openLogTab(LOGBOOK);

    await pressButton('Enter result');

    expect(screen.getByRole('heading', { name: 'Enter result' })).toBeOnTheScreen();
  });
});

describe('the empty state', () => {
  it.each([
    ['Score a bout', 'Scorer'],
    ['Start training', 'Training'],
  ])('leads from %j to the %s tab', async (buttonName, tabName) => {
    await openLogTab();

    await pressButton(buttonName);

    expect(getTab(tabName)).toBeSelected();
  });
});

describe('filters and search', () => {
  function setFontScale(fontScale: number) {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  }

  beforeEach(() => setFontScale(1));

  it('filters by type', async () => {
    await openLogTab(LOGBOOK);

    await selectOption('Training');

    expect(getRowTitles()).toEqual(['Ladder']);
  });

  it('offers the types in a menu at large text', async () => {
    setFontScale(1.5);
    await openLogTab(LOGBOOK);

    await pressButton('Type: All');
    await selectOption('Training');

    expect(getRowTitles()).toEqual(['Ladder']);
  });

  it('combines type, weapon and tag', async () => {
    await openLogTab(LOGBOOK);

    await selectOption('Bouts');
    await pressButton('Weapon: All weapons');
    await selectOption('Épée');
    await pressButton('Tag: All tags');
    await selectOption('tempo');

    expect(getRowTitles()).toEqual(['Moreau']);
  });

  it('explains the tag filter when no log has a tag', async () => {
    await openLogTab({ logs: [buildBoutLog()] });

    await pressButton('Tag: All tags');

    expect(
      screen.getByText('Add tags to a log, and you can filter by them here.'),
    ).toBeOnTheScreen();
  });

  it('searches ignoring case and accents', async () => {
    await openLogTab(LOGBOOK);

    await fillField('Search logs', 'KOVACS');

    expect(getRowTitles()).toEqual(['Kovács']);
  });

  it('says when nothing matches', async () => {
    await openLogTab(LOGBOOK);

    await fillField('Search logs', 'Zorro');

    expect(screen.getByText('No logs match')).toBeOnTheScreen();
  });

  it('shows every log again after "Clear search and filters"', async () => {
    await openLogTab(LOGBOOK);
    await selectOption('Training');
    await fillField('Search logs', 'Moreau');

    await pressButton('Clear search and filters');

    expect(getRowTitles()).toEqual(['Moreau', 'Kovács', 'Ladder', 'Bout']);
  });
});
