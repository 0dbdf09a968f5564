import { SECONDS_PER_MINUTE } from '../domain/timer';
import { i18n } from './index';

const MINUTES_PER_HOUR = 60;

const countFormat = new Intl.NumberFormat('en-GB');

/** "12,000" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "5–3" */
export function formatScore(myScore: number, opponentScore: number): string {
  return `${myScore}–${opponentScore}`;
}

/** "+2", "0" or "−2" */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatCount(Math.abs(value))}`;
}

/** "1:05", or "1:02:05" from one hour. `totalSeconds` is an integer. */
export function formatClock(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const seconds = padDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "40 min", "2 h" or "4 h 8 min" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.hours', { hours });
  return i18n.t('common.hoursAndMinutes', { hours, minutes });
}
