import type { BoutLog, Log } from '../log/log';
import { calculateBoutTotals, type BoutTotals } from '../log/result';
import { compareText } from '../text';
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

function compareMostFencedFirst(first: HeadToHead, second: HeadToHead): number {
  return (
    second.loggedBoutCount - first.loggedBoutCount ||
    compareText(first.opponent.name, second.opponent.name)
  );
}

/** Returns a record for each of `opponents`, sorted by bout count and then by name. */
export function calculateHeadToHeads(
  logs: readonly Log[],
  opponents: readonly Opponent[],
): HeadToHead[] {
  const boutsByOpponentId = new Map<string | null, BoutLog[]>(
    opponents.map((opponent) => [opponent.id, []]),
  );
  logs.forEach((log) => {
    if (log.kind === 'bout') boutsByOpponentId.get(log.opponentId)?.push(log);
  });
  return opponents
    .map((opponent) => summarizeBouts(opponent, boutsByOpponentId.get(opponent.id) ?? []))
    .sort(compareMostFencedFirst);
}
