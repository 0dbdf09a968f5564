import { getCalendars } from 'expo-localization';
import type { CalendarSettings } from '../types';

/** expo-localization numbers weekdays from 1 for Sunday. */
const MONDAY = 2;

export function getCalendarSettings(): CalendarSettings {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    weekStartsOn: ((firstWeekday ?? MONDAY) - 1) as CalendarSettings['weekStartsOn'],
    uses24HourClock: uses24hourClock ?? true,
  };
}
