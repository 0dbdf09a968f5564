import { formatClock } from './formatNumber';

const MS_PER_TENTH = 100;
const TENTHS_PER_SECOND = 10;
const TENTHS_THRESHOLD_SECONDS = 10;

/** "1:47", or "9.4" in the last ten seconds. Rounds up, so only an expired clock reads "0.0". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / MS_PER_TENTH) / TENTHS_PER_SECOND;
  return seconds < TENTHS_THRESHOLD_SECONDS ? seconds.toFixed(1) : formatClock(Math.ceil(seconds));
}
