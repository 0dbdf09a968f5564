import { removeById } from '../records';
import type { Log } from './log';

/** A total order, so that logs with equal start times keep their positions across launches. */
function compareNewestFirst(first: Log, second: Log): number {
  if (first.startedAt !== second.startedAt) return first.startedAt > second.startedAt ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  if (first.id !== second.id) return first.id > second.id ? -1 : 1;
  return 0;
}

export function sortLogs(logs: readonly Log[]): Log[] {
  return logs.slice().sort(compareNewestFirst);
}

/** Inserts or replaces `log` without sorting `sortedLogs` again. */
export function upsertSortedLog(sortedLogs: readonly Log[], log: Log): Log[] {
  const logs = removeById(sortedLogs, log.id);
  const olderLogIndex = logs.findIndex((other) => compareNewestFirst(log, other) < 0);
  logs.splice(olderLogIndex === -1 ? logs.length : olderLogIndex, 0, log);
  return logs;
}
