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

/** Sums the bouts in `logs`. Training logs and bouts without a result are skipped. */
export function calculateBoutTotals(logs: readonly Log[]): BoutTotals {
  const resultCounts = { win: 0, loss: 0, draw: 0 };
  let touchesScored = 0;
  let touchesReceived = 0;
  for (const log of logs) {
    if (log.kind !== 'bout') continue;
    const result = getBoutResult(log);
    if (result === null) continue;
    resultCounts[result] += 1;
    if (log.myScore === null || log.oppScore === null) continue;
    touchesScored += log.myScore;
    touchesReceived += log.oppScore;
  }
  return {
    boutCount: resultCounts.win + resultCounts.loss + resultCounts.draw,
    winCount: resultCounts.win,
    lossCount: resultCounts.loss,
    drawCount: resultCounts.draw,
    touchesScored,
    touchesReceived,
    differential: touchesScored - touchesReceived,
  };
}

/** Returns the nearest whole percentage, or null if `boutCount` is 0. */
export function calculateWinRate({ winCount, boutCount }: WinRecord): number | null {
  return boutCount === 0 ? null : Math.round((100 * winCount) / boutCount);
}
