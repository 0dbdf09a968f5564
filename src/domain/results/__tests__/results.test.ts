import { buildBoutLog, buildTrainingLog } from '../../../../test/builders/records';
import { summarizeDay } from '../daySummary';
import { getResultStartMs, getTargetChoices, inferResultSettings } from '../resultEntry';

describe('summarizeDay', () => {
  it('groups by weapon, with pool bouts before the others', () => {
    const { boutGroups } = summarizeDay([
      buildBoutLog({ weapon: 'epee', stage: 'de' }),
      buildBoutLog({ weapon: 'epee', stage: 'pool' }),
      buildBoutLog({ weapon: 'epee', stage: null }),
      buildBoutLog({ weapon: 'foil', stage: 'training_bout' }),
    ]);

    expect(boutGroups.map(({ weapon, isPool, bouts }) => [weapon, isPool, bouts.length])).toEqual([
      ['foil', false, 1],
      ['epee', true, 1],
      ['epee', false, 2],
    ]);
  });

  it('counts a win on priority as a victory at its actual score', () => {
    const { boutGroups } = summarizeDay([
      buildBoutLog({ myScore: 2, oppScore: 2, winner: 'me', winReason: 'priority' }),
      buildBoutLog({ myScore: 1, oppScore: 5 }),
    ]);

    expect(boutGroups[0].totals).toMatchObject({
      winCount: 1,
      boutCount: 2,
      touchesScored: 3,
      touchesReceived: 7,
      differential: -4,
    });
  });

  it('leaves out a bout without scores', () => {
    expect(summarizeDay([buildBoutLog({ myScore: null, oppScore: null })]).boutGroups).toEqual([]);
  });

  it('sums the minutes of training logs only', () => {
    const logs = [
      buildTrainingLog({ durationMin: 20 }),
      buildTrainingLog({ durationMin: 15 }),
      buildBoutLog(),
    ];

    expect(summarizeDay(logs).trainingMinutes).toBe(35);
  });
});

describe('getResultStartMs', () => {
  const nowMs = Date.parse('2027-01-09T00:10:00Z');
  const yesterdayMs = Date.parse('2027-01-08T00:00:00Z');

  it.each([
    ["follows an earlier day's last log", '2027-01-08T21:00:00.000Z', '2027-01-08T21:03:00.000Z'],
    ['stays inside an earlier day', '2027-01-08T23:59:00.000Z', '2027-01-08T23:59:59.999Z'],
  ])('%s', (_description, startedAt, expected) => {
    const startMs = getResultStartMs(
      [buildBoutLog({ startedAt, durationMin: 3 })],
      yesterdayMs,
      nowMs,
    );

    expect(new Date(startMs).toISOString()).toBe(expected);
  });
});

describe('inferResultSettings', () => {
  it.each([
    ['training_bout', 5, 5],
    ['training_bout', 8, 10],
    ['de', 4, 15],
    ['other', 45, 15],
  ])('follows a %s bout with a top score of %i with a target of %i', (stage, myScore, expected) => {
    expect(inferResultSettings([buildBoutLog({ stage, myScore })]).target).toBe(expected);
  });
});

describe('getTargetChoices', () => {
  it('includes a non-standard target in order', () => {
    expect(getTargetChoices(8)).toEqual([5, 8, 10, 15]);
  });
});
