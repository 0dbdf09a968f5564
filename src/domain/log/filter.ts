import type { Weapon } from '../fields';
import type { Logbook } from '../logbook';
import { memoizeFunction } from '../memoize';
import { getMatchKey } from '../text';
import type { Log } from './log';
import { searchLogs } from './search';

/** A null field or a blank query matches every log. */
export interface LogFilter {
  kind: Log['kind'] | null;
  weapon: Weapon | null;
  tag: string | null;
  query: string;
}

export const EMPTY_LOG_FILTER: LogFilter = { kind: null, weapon: null, tag: null, query: '' };

function createTagMatcher(expectedTag: string): (tag: string) => boolean {
  const expectedKey = getMatchKey(expectedTag);
  return memoizeFunction((tag: string) => getMatchKey(tag) === expectedKey, new Map());
}

/** Returns the logs that match every field of the filter: `logbook.logs` itself if it is empty. */
export function filterLogs(
  logbook: Logbook,
  { kind, weapon, tag, query }: LogFilter,
): readonly Log[] {
  const logs = searchLogs(logbook, query);
  if (kind === null && weapon === null && tag === null) return logs;
  const matchesTag = tag === null ? null : createTagMatcher(tag);
  return logs.filter(
    (log) =>
      (kind === null || log.kind === kind) &&
      (weapon === null || log.weapon === weapon) &&
      (matchesTag === null || log.tags.some(matchesTag)),
  );
}
