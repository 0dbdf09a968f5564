import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { getLogsOfDay } from '../log/day';
import type { Log } from '../log/log';

const DAY_COUNT = 7;

export interface ActivityTotals {
  sessionCount: number;
  minutes: number;
}

export interface DayActivity extends ActivityTotals {
  dayStartMs: number;
}

export interface RecentActivity extends ActivityTotals {
  /** Oldest first. The last day is today. */
  days: DayActivity[];
}

/** Sums the local day that contains `todayMs` and the six before it. Every log is one session. */
export function calculateRecentActivity(logs: readonly Log[], todayMs: number): RecentActivity {
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const dayStartMs = startOfDay(subDays(todayMs, DAY_COUNT - 1 - dayIndex)).getTime();
    const dayLogs = getLogsOfDay(logs, dayStartMs);
    const minutes = dayLogs.reduce((sum, log) => sum + log.durationMin, 0);
    return { dayStartMs, sessionCount: dayLogs.length, minutes };
  });
  return {
    days,
    sessionCount: days.reduce((sum, day) => sum + day.sessionCount, 0),
    minutes: days.reduce((sum, day) => sum + day.minutes, 0),
  };
}
