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

/** Binary search for the index at which `log` is, or belongs, in `sortedLogs`. */
function findSortedIndex(sortedLogs: readonly Log[], log: Log): number {
  let lowIndex = 0;
  let highIndex = sortedLogs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(sortedLogs[middleIndex] as Log, log) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function insertSortedLog(sortedLogs: readonly Log[], log: Log): Log[] {
  const index = findSortedIndex(sortedLogs, log);
  return sortedLogs.slice(0, index).concat(log, sortedLogs.slice(index));
}

/** `storedLog` must be an element of `sortedLogs`. */
export function removeSortedLog(sortedLogs: readonly Log[], storedLog: Log): Log[] {
  const index = findSortedIndex(sortedLogs, storedLog);
  return sortedLogs.slice(0, index).concat(sortedLogs.slice(index + 1));
}
