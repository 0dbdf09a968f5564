import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from './index';

/** A Date, epoch milliseconds or an ISO timestamp. */
type DateValue = Date | number | string;

const DAYS_PER_WEEK = 7;

function formatWithOptionalYear(date: DateValue, todayMs: number, pattern: string): string {
  return format(date, isSameYear(date, todayMs) ? pattern : `${pattern} yyyy`);
}

function getRelativeDayName(date: DateValue, todayMs: number): string | null {
  const ageInDays = differenceInCalendarDays(todayMs, date);
  if (ageInDays === 0) return i18n.t('common.today');
  if (ageInDays === 1) return i18n.t('common.yesterday');
  return null;
}

/** "28 Dec", with the year unless it is the current one. */
export function formatShortDate(date: DateValue, todayMs: number): string {
  return formatWithOptionalYear(date, todayMs, 'd MMM');
}

/** "28 December 2026" */
export function formatFullDate(date: DateValue): string {
  return format(date, 'd MMMM yyyy');
}

/** "Today", "Yesterday" or "Wed 6 January", with the year unless it is the current one. */
export function formatDay(date: DateValue, todayMs: number): string {
  return getRelativeDayName(date, todayMs) ?? formatWithOptionalYear(date, todayMs, 'EEE d MMMM');
}

/** "Today", "Yesterday" or the short date. */
export function formatShortDay(date: DateValue, todayMs: number): string {
  return getRelativeDayName(date, todayMs) ?? formatShortDate(date, todayMs);
}

/** For use inside a sentence: "today", "yesterday", "Tuesday" within a week, or the short date. */
export function formatRecentDay(date: DateValue, todayMs: number): string {
  const ageInDays = differenceInCalendarDays(todayMs, date);
  if (ageInDays < 0 || ageInDays >= DAYS_PER_WEEK) return formatShortDate(date, todayMs);
  return getRelativeDayName(date, todayMs)?.toLowerCase() ?? format(date, 'EEEE');
}

/** "19:05" or "7:05 pm" */
export function formatTime(date: DateValue, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}
