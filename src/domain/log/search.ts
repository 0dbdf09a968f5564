import type { Logbook } from '../logbook';
import { memoizeFunction } from '../memoize';
import { getCachedSearchKey, getSearchKey } from '../text';
import type { Log } from './log';

function buildSearchText(log: Log): string {
  let searchText = log.notes === null ? '' : getSearchKey(log.notes);
  if (log.location) searchText += ` ${getCachedSearchKey(log.location)}`;
  if (log.kind === 'training' && log.focus) searchText += ` ${getCachedSearchKey(log.focus)}`;
  for (const tag of log.tags) searchText += ` ${getCachedSearchKey(tag)}`;
  return searchText;
}

/** Logs are immutable, so a save invalidates only the text of the saved log. */
const getSearchText = memoizeFunction(buildSearchText, new WeakMap());

function mapNameKeysById(
  records: readonly { id: string; name: string }[],
): Map<string | null, string> {
  return new Map(records.map(({ id, name }) => [id, getCachedSearchKey(name)]));
}

/** Returns the searchable text of each log, in the order of `logs`. */
function buildSearchIndex({ logs, opponents, templates }: Logbook): string[] {
  const opponentKeys = mapNameKeysById(opponents);
  const templateKeys = mapNameKeysById(templates);
  return logs.map((log) => {
    const nameKey =
      log.kind === 'bout' ? opponentKeys.get(log.opponentId) : templateKeys.get(log.templateId);
    return `${nameKey ?? ''} ${getSearchText(log)}`;
  });
}

const getSearchIndex = memoizeFunction(buildSearchIndex, new WeakMap());

/**
 * Returns the logs that contain every word of `query` in their opponent, template, notes, location,
 * focus or tags, ignoring case and accents.
 */
export function searchLogs(logbook: Logbook, query: string): readonly Log[] {
  const searchKey = getSearchKey(query);
  if (searchKey === '') return logbook.logs;
  const words = searchKey.split(' ');
  const searchIndex = getSearchIndex(logbook);
  return logbook.logs.filter((_log, logIndex) =>
    words.every((word) => searchIndex[logIndex]?.includes(word)),
  );
}
