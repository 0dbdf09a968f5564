import type { BoutLog, Log } from '../log/log';
import { calculateBoutTotals, type BoutTotals } from '../log/result';
import { searchOpponents } from './history';
import type { Opponent } from './opponent';

export interface HeadToHead {
  opponent: Opponent;
  /** Unlike `totals.boutCount`, this includes bouts without a result. */
  loggedBoutCount: number;
  /** 0 if there is no bout. */
  lastBoutAtMs: number;
  totals: BoutTotals;
}

/** `bouts` is sorted newest first. */
export function summarizeBouts(opponent: Opponent, bouts: readonly BoutLog[]): HeadToHead {
  return {
    opponent,
    loggedBoutCount: bouts.length,
    lastBoutAtMs: bouts[0] ? Date.parse(bouts[0].startedAt) : 0,
    totals: calculateBoutTotals(bouts),
  };
}

function compareMostFencedFirst(first: HeadToHead, second: HeadToHead): number {
  return second.loggedBoutCount - first.loggedBoutCount || second.lastBoutAtMs - first.lastBoutAtMs;
}

/** Returns a record for each of `opponents`, sorted by bout count and then by latest bout. */
export function calculateHeadToHeads(
  logs: readonly Log[],
  opponents: readonly Opponent[],
): HeadToHead[] {
  const boutsByOpponentId = new Map<string | null, BoutLog[]>(
    opponents.map((opponent) => [opponent.id, []]),
  );
  for (const log of logs) {
    if (log.kind === 'bout') boutsByOpponentId.get(log.opponentId)?.push(log);
  }
  return opponents
    .map((opponent) => summarizeBouts(opponent, boutsByOpponentId.get(opponent.id) ?? []))
    .sort(compareMostFencedFirst);
}

export function searchHeadToHeads(headToHeads: readonly HeadToHead[], query: string): HeadToHead[] {
  const opponents = headToHeads.map(({ opponent }) => opponent);
  const matches = new Set(searchOpponents(opponents, query));
  return headToHeads.filter(({ opponent }) => matches.has(opponent));
}
