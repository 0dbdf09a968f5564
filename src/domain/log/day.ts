import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { getLogsInInterval } from './interval';
import type { BoutLog, Log } from './log';

/** Returns the logs of the local day that contains `timeMs`. `logs` is sorted newest first. */
export function getLogsOfDay(logs: readonly Log[], timeMs: number): Log[] {
  return getLogsInInterval(logs, startOfDay(timeMs), endOfDay(timeMs));
}

/** Copies the location and gear of that day's last log with the same weapon, if there is one. */
export function inheritLocationAndGear(bout: BoutLog, logs: readonly Log[]): BoutLog {
  const dayLogs = getLogsOfDay(logs, Date.parse(bout.startedAt));
  const lastLog = dayLogs.find((log) => log.weapon === bout.weapon);
  return lastLog ? { ...bout, location: lastLog.location, gearIds: lastLog.gearIds } : bout;
}
