import { buildBoutWithTouches, DRAW, LOSS, WIN } from '../../../../test/builders/insights';
import { buildBoutLog, buildOpponent, buildTrainingLog } from '../../../../test/builders/records';
import type { BoutLog, Log } from '../../log/log';
import { sortLogs } from '../../log/order';
import { EMPTY_INSIGHTS_FILTER, type InsightsFilter } from '../filter';
import { calculateFilteredInsights } from '../filteredInsights';
import { buildSituationIndex } from '../situations';

const TODAY_MS = Date.parse('2027-01-09T00:00');

const leftHander = buildOpponent({ name: 'Moreau', hand: 'left' });
const rightHander = buildOpponent({ name: 'Tanaka', hand: 'right' });
const unknownHander = buildOpponent({ name: 'Rossi', hand: null });
const opponents = [leftHander, rightHander, unknownHander];

function calculateInsights(unsortedLogs: Log[], filter: Partial<InsightsFilter> = {}) {
  const logs = sortLogs(unsortedLogs);
  const source = { logs, opponents, situationIndex: buildSituationIndex(logs) };
  return calculateFilteredInsights(source, { ...EMPTY_INSIGHTS_FILTER, ...filter }, TODAY_MS);
}

describe('calculateFilteredInsights', () => {
  it('splits practice from competition, without bouts of another or no stage', () => {
    const logs = [
      buildBoutLog({ ...WIN, stage: 'training_bout' }),
      buildBoutLog({ ...WIN, stage: 'pool' }),
      buildBoutLog({ ...DRAW, stage: 'de' }),
      buildBoutLog({ ...LOSS, stage: 'final' }),
      buildBoutLog({ ...WIN, stage: 'other' }),
      buildBoutLog({ ...WIN, stage: null }),
    ];

    expect(calculateInsights(logs).recordByStageGroup).toMatchObject({
      practice: { winCount: 1, boutCount: 1 },
      competition: { winCount: 1, boutCount: 3 },
    });
  });

  it('splits by hand, without opponents whose hand is unknown', () => {
    const logs = [
      buildBoutLog({ ...WIN, opponentId: leftHander.id }),
      buildBoutLog({ ...LOSS, opponentId: leftHander.id }),
      buildBoutLog({ ...LOSS, opponentId: rightHander.id }),
      buildBoutLog({ ...WIN, opponentId: unknownHander.id }),
    ];

    expect(calculateInsights(logs).recordByHand).toEqual({
      left: { winCount: 1, boutCount: 2 },
      right: { winCount: 0, boutCount: 1 },
    });
  });

  it('counts the wins in each situation', () => {
    const logs = [
      buildBoutWithTouches(['opp', 'opp', 'me', 'me', 'me']),
      buildBoutWithTouches(['opp', 'opp', 'opp']),
      buildBoutWithTouches(['opp', 'me', 'me']),
      buildBoutWithTouches(['me', 'opp'], { winner: 'me', winReason: 'priority' }),
    ];

    expect(calculateInsights(logs).recordBySituation).toMatchObject({
      scoredFirst: { winCount: 1, boutCount: 1 },
      concededFirst: { winCount: 2, boutCount: 3 },
      decidingTouch: { winCount: 2, boutCount: 2 },
      trailed: { winCount: 1, boutCount: 2 },
    });
  });

  it.each<[Partial<InsightsFilter>, Partial<BoutLog>]>([
    [{ period: 'last30Days' }, { startedAt: '2026-11-01T10:00:00.000Z' }],
    [{ weapon: 'foil' }, { weapon: 'sabre' }],
    [{ stage: 'pool' }, { stage: 'de' }],
    [{ weapon: 'foil', stage: 'pool' }, { weapon: 'sabre' }],
  ])('applies %j to every statistic, excluding a bout with %j', (filter, excludedFields) => {
    const matchingFields = { weapon: 'foil', stage: 'pool', opponentId: leftHander.id } as const;
    const logs = [
      buildBoutWithTouches(['me'], matchingFields),
      buildBoutWithTouches(['me'], { ...matchingFields, ...excludedFields }),
    ];

    expect(calculateInsights(logs, filter)).toMatchObject({
      logCount: 1,
      totals: { boutCount: 1 },
      weaponShares: [{ logCount: 1 }],
      headToHeads: [{ loggedBoutCount: 1 }],
      sequenceCount: 1,
      recordBySituation: { scoredFirst: { boutCount: 1 } },
      recordByStageGroup: { competition: { boutCount: 1 } },
      recordByHand: { left: { boutCount: 1 } },
    });
  });

  it('excludes training logs when a stage is selected', () => {
    expect(calculateInsights([buildTrainingLog()], { stage: 'training_bout' }).logCount).toBe(0);
  });

  it('includes a future-dated log when no period is selected', () => {
    const log = buildBoutLog({ startedAt: '2027-03-01T10:00:00.000Z' });

    expect(calculateInsights([log]).logCount).toBe(1);
  });
});
