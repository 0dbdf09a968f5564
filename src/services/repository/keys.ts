import type { CollectionName } from '../../domain/logbook';

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const PREFERENCES_KEY = 'preferences';

export const SLOTS = ['a', 'b'] as const;
export type Slot = (typeof SLOTS)[number];

export type LiveRecordName = 'liveBout' | 'liveSession';

export function getOtherSlot(slot: Slot): Slot {
  return slot === 'a' ? 'b' : 'a';
}

export function getPageCountKey(slot: Slot, name: CollectionName): string {
  return `${slot}/${name}`;
}

export function getPageKey(slot: Slot, name: CollectionName, pageIndex: number): string {
  return `${slot}/${name}/${pageIndex}`;
}

/** Returns the index of each page of the collection `name` that `keys` includes. */
export function getPageIndexes(
  keys: readonly string[],
  slot: Slot,
  name: CollectionName,
): number[] {
  const prefix = `${slot}/${name}/`;
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isInteger);
}

export function getLiveRecordKey(slot: Slot, name: LiveRecordName): string {
  return `${slot}/${name}`;
}

export function filterSlotKeys(keys: readonly string[], slot: Slot): string[] {
  return keys.filter((key) => key.startsWith(`${slot}/`));
}

/** Returns the keys that a launch does not read while `activeSlot` is active. */
export function filterUnusedKeys(keys: readonly string[], activeSlot: Slot): string[] {
  const usedKeys = [SCHEMA_VERSION_KEY, PREFERENCES_KEY, ...filterSlotKeys(keys, activeSlot)];
  return keys.filter((key) => !usedKeys.includes(key));
}
