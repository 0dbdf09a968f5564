import type { BoutLog, Log } from '../log/log';
import { addBoutToTotals, calculateBoutTotals, type BoutTotals } from '../log/result';
import { searchOpponents } from './history';
import type { Opponent } from './opponent';

export interface HeadToHead {
  opponent: Opponent;
  /** Unlike `totals.boutCount`, this includes bouts without a result. */
  loggedBoutCount: number;
  totals: BoutTotals;
}

export function summarizeBouts(opponent: Opponent, bouts: readonly BoutLog[]): HeadToHead {
  return { opponent, loggedBoutCount: bouts.length, totals: calculateBoutTotals(bouts) };
}

/**
 * Returns a record for each of `opponents`, sorted by bout count. Among equal counts the most
 * recently fenced comes first, because `logs` is sorted newest first.
 */
export function calculateHeadToHeads(
  logs: readonly Log[],
  opponents: readonly Opponent[],
): HeadToHead[] {
  const headToHeadById = new Map(
    opponents.map((opponent) => [opponent.id, summarizeBouts(opponent, [])]),
  );
  const withBouts: HeadToHead[] = [];
  logs.forEach((log) => {
    if (log.kind !== 'bout' || log.opponentId === null) return;
    const headToHead = headToHeadById.get(log.opponentId);
    if (!headToHead) return;
    if (headToHead.loggedBoutCount === 0) withBouts.push(headToHead);
    headToHead.loggedBoutCount += 1;
    addBoutToTotals(headToHead.totals, log);
  });
  withBouts.sort((first, second) => second.loggedBoutCount - first.loggedBoutCount);
  const withoutBouts = [...headToHeadById.values()].filter(
    (headToHead) => headToHead.loggedBoutCount === 0,
  );
  return [...withBouts, ...withoutBouts];
}

export function searchHeadToHeads(headToHeads: readonly HeadToHead[], query: string): HeadToHead[] {
  const opponents = headToHeads.map(({ opponent }) => opponent);
  const matches = new Set(searchOpponents(opponents, query));
  return headToHeads.filter(({ opponent }) => matches.has(opponent));
}
