import { compareText, getMatchKey, getSearchKey } from '../text';
import { removeDuplicateTexts } from './duplicates';
import type { Log } from './log';

/** About one season of a frequent fencer. It bounds the cost of opening the editor. */
const SCANNED_LOG_COUNT = 1_200;
const SUGGESTION_COUNT = 8;

function collectTags(logs: readonly Log[]): string[] {
  return removeDuplicateTexts(logs.flatMap((log) => log.tags));
}

/** Returns every tag in `logs` in alphabetical order. */
export function getAllTags(logs: readonly Log[]): string[] {
  return collectTags(logs).sort(compareText);
}

/** Returns the tags of the newest logs, most recently used first. */
export function getRecentTags(logs: readonly Log[]): string[] {
  return collectTags(logs.slice(0, SCANNED_LOG_COUNT));
}

/** Returns the locations of the newest logs, most recently used first. */
export function getRecentLocations(logs: readonly Log[]): string[] {
  return removeDuplicateTexts(
    logs.slice(0, SCANNED_LOG_COUNT).flatMap((log) => log.location ?? []),
  );
}

/** Returns the first `candidates` that contain `typedText` and are not in `excludedTexts`. */
export function selectSuggestions(
  candidates: readonly string[],
  typedText: string,
  excludedTexts: readonly string[],
): string[] {
  const searchKey = getSearchKey(typedText);
  const excludedKeys = excludedTexts.map(getMatchKey);
  return candidates
    .filter((text) => getSearchKey(text).includes(searchKey))
    .filter((text) => !excludedKeys.includes(getMatchKey(text)))
    .slice(0, SUGGESTION_COUNT);
}
