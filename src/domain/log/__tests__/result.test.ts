import { DRAW, LOSS, NO_SCORE, WIN } from '../../../../test/builders/insights';
import { buildBoutLog, buildTrainingLog } from '../../../../test/builders/records';
import { calculateBoutTotals, calculateWinRate, getBoutResult } from '../result';

describe('getBoutResult', () => {
  it.each([
    [5, 3, 'win'],
    [0, 1, 'loss'],
    [4, 4, 'draw'],
    [0, 0, 'draw'],
    [null, null, null],
    [5, null, null],
    [null, 5, null],
  ])('maps the score %p–%p to %p', (myScore, oppScore, expected) => {
    expect(getBoutResult({ myScore, oppScore, winner: null })).toBe(expected);
  });

  it.each([
    ['me', 0, 0, 'win'],
    ['opp', 4, 4, 'loss'],
    ['me', 1, 3, 'win'],
    ['opp', null, null, 'loss'],
  ] as const)('prefers the winner %p to the score %p–%p', (winner, myScore, oppScore, expected) => {
    expect(getBoutResult({ myScore, oppScore, winner })).toBe(expected);
  });
});

describe('calculateBoutTotals', () => {
  it('sums results and touches', () => {
    const logs = [WIN, WIN, LOSS, DRAW].map(buildBoutLog);

    expect(calculateBoutTotals(logs)).toEqual({
      boutCount: 4,
      winCount: 2,
      lossCount: 1,
      drawCount: 1,
      touchesScored: 16,
      touchesReceived: 13,
      differential: 3,
    });
  });

  it.each([
    ['a training log', buildTrainingLog()],
    ['a bout without scores', buildBoutLog(NO_SCORE)],
    ['a bout with one score', buildBoutLog({ myScore: 5, oppScore: null })],
  ])('skips %s', (_description, log) => {
    expect(calculateBoutTotals([log])).toMatchObject({ boutCount: 0, differential: 0 });
  });

  it('adds no touches for a bout with a winner and only one score', () => {
    const bout = buildBoutLog({ myScore: 5, oppScore: null, winner: 'me' });

    expect(calculateBoutTotals([bout])).toMatchObject({ winCount: 1, differential: 0 });
  });

  it('counts a win on priority without adding a touch', () => {
    const bout = buildBoutLog({ ...DRAW, winner: 'me', winReason: 'priority' });

    expect(calculateBoutTotals([bout])).toMatchObject({ winCount: 1, differential: 0 });
  });
});

describe('calculateWinRate', () => {
  it.each([
    [1, 1, 100],
    [0, 4, 0],
    [1, 3, 33],
    [2, 3, 67],
    [1, 8, 13],
    [29, 200, 15],
    [0, 0, null],
  ])('maps %p wins in %p bouts to %p', (winCount, boutCount, expected) => {
    expect(calculateWinRate({ winCount, boutCount })).toBe(expected);
  });
});
