import type { WinRecord } from '../log/result';

export const MIN_SAMPLE_SIZE = 5;

/** A comparison shows no percentage for such a record: one result moves it by 25 points or more. */
export function isSampleTooSmall({ boutCount }: WinRecord): boolean {
  return boutCount < MIN_SAMPLE_SIZE;
}
