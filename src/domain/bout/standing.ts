import type { BoutTotals } from '../log/result';

/** Compares the user's wins and losses against one opponent. */
export function getStanding({ winCount, lossCount }: BoutTotals): 'ahead' | 'behind' | 'level' {
  if (winCount === lossCount) return 'level';
  return winCount > lossCount ? 'ahead' : 'behind';
}
