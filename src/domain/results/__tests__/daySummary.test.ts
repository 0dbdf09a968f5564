import { buildBoutLog, buildTrainingLog } from '../../../../test/builders/records';
import { summarizeDay } from '../daySummary';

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

  it('excludes a bout without scores', () => {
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
