import { buildBoutLog } from '../../../../test/builders/records';
import { getResultStartMs, getTargetChoices, inferResultSettings } from '../resultEntry';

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
