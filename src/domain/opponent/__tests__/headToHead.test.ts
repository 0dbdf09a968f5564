import { LOSS, NO_SCORE, WIN } from '../../../../test/builders/insights';
import { buildBoutLog, buildOpponent, buildTrainingLog } from '../../../../test/builders/records';
import type { Log } from '../../log/log';
import { calculateHeadToHeads } from '../headToHead';

const moreau = buildOpponent({ name: 'Moreau' });
const tanaka = buildOpponent({ name: 'Tanaka' });

function getSortedNames(logs: Log[]) {
  return calculateHeadToHeads(logs, [moreau, tanaka]).map(({ opponent }) => opponent.name);
}

describe('calculateHeadToHeads', () => {
  it('sums only the bouts against each opponent', () => {
    const logs = [
      buildBoutLog({ ...WIN, opponentId: moreau.id }),
      buildBoutLog({ ...LOSS, opponentId: tanaka.id }),
      buildBoutLog({ ...LOSS, opponentId: moreau.id }),
      buildBoutLog({ ...WIN, opponentId: null }),
      buildTrainingLog(),
    ];

    expect(calculateHeadToHeads(logs, [moreau, tanaka])).toMatchObject([
      { opponent: moreau, totals: { winCount: 1, lossCount: 1, differential: 1 } },
      { opponent: tanaka, totals: { winCount: 0, lossCount: 1, differential: -1 } },
    ]);
  });

  it('counts a bout without scores as logged, but not in the totals', () => {
    const logs = [buildBoutLog({ ...NO_SCORE, opponentId: moreau.id })];

    expect(calculateHeadToHeads(logs, [moreau])).toMatchObject([
      { loggedBoutCount: 1, totals: { boutCount: 0 } },
    ]);
  });

  it('sorts by bout count', () => {
    const logs = [moreau, tanaka, tanaka].map(({ id }) => buildBoutLog({ opponentId: id }));

    expect(getSortedNames(logs)).toEqual(['Tanaka', 'Moreau']);
  });

  it('sorts equal bout counts by latest bout', () => {
    const logs = [
      buildBoutLog({ opponentId: tanaka.id, startedAt: '2027-01-08T10:00:00.000Z' }),
      buildBoutLog({ opponentId: moreau.id, startedAt: '2027-01-07T10:00:00.000Z' }),
    ];

    expect(getSortedNames(logs)).toEqual(['Tanaka', 'Moreau']);
  });

  it('lists an opponent without bouts last', () => {
    expect(getSortedNames([buildBoutLog({ opponentId: tanaka.id })])).toEqual(['Tanaka', 'Moreau']);
  });
});
