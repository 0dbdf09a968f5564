import { startOfDay } from 'date-fns/startOfDay';
import { toTimestamp } from '../fields';
import type { Log } from './log';

export interface LogDay {
  dayStartMs: number;
  logs: Log[];
}

/**
 * Groups `logs`, sorted newest first, by local day. Stops at the end of the day that reaches
 * `minLogCount`, so every returned day is complete and older logs cost nothing.
 */
export function groupLogsByDay(logs: readonly Log[], minLogCount: number): LogDay[] {
  const days: LogDay[] = [];
  let dayLogs: Log[] = [];
  let dayStart: string | null = null;
  for (const [logIndex, log] of logs.entries()) {
    if (dayStart === null || log.startedAt < dayStart) {
      if (logIndex >= minLogCount) break;
      const dayStartMs = startOfDay(log.startedAt).getTime();
      dayStart = toTimestamp(dayStartMs);
      dayLogs = [];
      days.push({ dayStartMs, logs: dayLogs });
    }
    dayLogs.push(log);
  }
  return days;
}
