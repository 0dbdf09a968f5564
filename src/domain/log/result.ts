import type { BoutLog, Log } from './log';

export type BoutResult = 'win' | 'loss' | 'draw';

/** Decides the result of a bout. Returns null if it has neither a winner nor scores. */
export function getBoutResult({
  myScore,
  oppScore,
  winner,
}: Pick<BoutLog, 'myScore' | 'oppScore' | 'winner'>): BoutResult | null {
  if (winner !== null) return winner === 'me' ? 'win' : 'loss';
  if (myScore === null || oppScore === null) return null;
  if (myScore === oppScore) return 'draw';
  return myScore > oppScore ? 'win' : 'loss';
}

export interface WinRecord {
  /** The number of bouts that have a result. */
  boutCount: number;
  winCount: number;
}

export interface BoutTotals extends WinRecord {
  lossCount: number;
  drawCount: number;
  touchesScored: number;
  touchesReceived: number;
  differential: number;
}

export function createBoutTotals(): BoutTotals {
  return {
    boutCount: 0,
    winCount: 0,
    lossCount: 0,
    drawCount: 0,
    touchesScored: 0,
    touchesReceived: 0,
    differential: 0,
  };
}

/** Mutates `totals`, so that one pass can sum many groups. Skips a bout without a result. */
export function addBoutToTotals(totals: BoutTotals, bout: BoutLog): void {
  const result = getBoutResult(bout);
  if (result === null) return;
  totals.boutCount += 1;
  if (result === 'win') totals.winCount += 1;
  else if (result === 'loss') totals.lossCount += 1;
  else totals.drawCount += 1;
  totals.touchesScored += bout.myScore ?? 0;
  totals.touchesReceived += bout.oppScore ?? 0;
  totals.differential = totals.touchesScored - totals.touchesReceived;
}

/** Sums the bouts in `logs`. Training logs and bouts without a result are skipped. */
export function calculateBoutTotals(logs: readonly Log[]): BoutTotals {
  const totals = createBoutTotals();
  logs.forEach((log) => {
    if (log.kind === 'bout') addBoutToTotals(totals, log);
  });
  return totals;
}

/** Returns the nearest whole percentage, or null if `boutCount` is 0. */
export function calculateWinRate({ winCount, boutCount }: WinRecord): number | null {
  return boutCount === 0 ? null : Math.round((100 * winCount) / boutCount);
}
