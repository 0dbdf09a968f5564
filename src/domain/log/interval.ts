import type { Log } from './log';

/** Returns the logs from `start` to `end`, both inclusive. `logs` is sorted newest first. */
export function getLogsInInterval(logs: readonly Log[], start: Date, end: Date): Log[] {
  const startTimestamp = start.toISOString();
  const endTimestamp = end.toISOString();
  const olderLogIndex = logs.findIndex((log) => log.startedAt < startTimestamp);
  const logsSinceStart = olderLogIndex === -1 ? logs : logs.slice(0, olderLogIndex);
  return logsSinceStart.filter((log) => log.startedAt <= endTimestamp);
}
