import type { BoutLog, Log } from '../log/log';
import { getBoutResult, type BoutResult } from '../log/result';
import { getCachedSearchKey, getSearchKey } from '../text';
import type { Opponent } from './opponent';

const RECENT_RESULT_COUNT = 5;

export function getBoutsAgainst(logs: readonly Log[], opponentId: string): BoutLog[] {
  return logs.filter((log): log is BoutLog => log.kind === 'bout' && log.opponentId === opponentId);
}

/** Returns the last five results, oldest first. `bouts` is sorted newest first. */
export function getRecentResults(bouts: readonly BoutLog[]): BoutResult[] {
  const results = bouts.map(getBoutResult).filter((result) => result !== null);
  return results.slice(0, RECENT_RESULT_COUNT).reverse();
}

export function searchOpponents(opponents: readonly Opponent[], query: string): Opponent[] {
  const searchKey = getSearchKey(query);
  if (searchKey === '') return [...opponents];
  return opponents.filter((opponent) => getCachedSearchKey(opponent.name).includes(searchKey));
}

/** Returns up to `limit` of `opponents`: most recently fenced first, then those without bouts. */
export function getRecentOpponents(
  logs: readonly Log[],
  opponents: readonly Opponent[],
  limit: number,
): Opponent[] {
  const unseenById = new Map(opponents.map((opponent) => [opponent.id, opponent]));
  const recentOpponents: Opponent[] = [];
  for (const log of logs) {
    if (recentOpponents.length === limit || unseenById.size === 0) break;
    if (log.kind !== 'bout' || log.opponentId === null) continue;
    const opponent = unseenById.get(log.opponentId);
    if (!opponent) continue;
    recentOpponents.push(opponent);
    unseenById.delete(opponent.id);
  }
  return [...recentOpponents, ...unseenById.values()].slice(0, limit);
}
