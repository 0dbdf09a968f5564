import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { removeRetiredGearIds } from '../gear/selection';
import type { Logbook } from '../logbook';
import { getLogsInInterval } from './interval';
import type { BoutLog, Log } from './log';

const NOON_HOUR = 12;

export function getNoonMs(day: number | string): number {
  return startOfDay(day).setHours(NOON_HOUR);
}

/** Returns the logs of the local day that contains `timeMs`. `logs` is sorted newest first. */
export function getLogsOfDay(logs: readonly Log[], timeMs: number): Log[] {
  return getLogsInInterval(logs, startOfDay(timeMs), endOfDay(timeMs));
}

/** Copies the location and the unretired gear of that day's last log with the same weapon. */
export function inheritLocationAndGear(bout: BoutLog, { logs, gear }: Logbook): BoutLog {
  const dayLogs = getLogsOfDay(logs, Date.parse(bout.startedAt));
  const lastLog = dayLogs.find((log) => log.weapon === bout.weapon);
  if (!lastLog) return bout;
  return {
    ...bout,
    location: lastLog.location,
    gearIds: removeRetiredGearIds(lastLog.gearIds, gear),
  };
}
