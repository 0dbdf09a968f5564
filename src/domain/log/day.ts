import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { BoutLog, Log } from './log';

/** Returns the logs of the local day that contains `timeMs`. `logs` is sorted newest first. */
export function getLogsOfDay(logs: readonly Log[], timeMs: number): Log[] {
  const dayStart = startOfDay(timeMs).toISOString();
  const dayEnd = endOfDay(timeMs).toISOString();
  const dayLogs: Log[] = [];
  for (const log of logs) {
    if (log.startedAt < dayStart) break;
    if (log.startedAt <= dayEnd) dayLogs.push(log);
  }
  return dayLogs;
}

/** Copies the location and gear of that day's last log with the same weapon, if there is one. */
export function inheritLocationAndGear(bout: BoutLog, logs: readonly Log[]): BoutLog {
  const dayLogs = getLogsOfDay(logs, Date.parse(bout.startedAt));
  const lastLog = dayLogs.find((log) => log.weapon === bout.weapon);
  return lastLog ? { ...bout, location: lastLog.location, gearIds: lastLog.gearIds } : bout;
}
