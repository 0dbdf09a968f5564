import { z } from 'zod';
import { COLLECTION_NAMES, type Logbook } from '../../domain/logbook';
import type { KeyValueStorage } from '../types';
import { filterSlotKeys, getPageCountKey, SCHEMA_VERSION_KEY, SLOTS, type Slot } from './keys';
import { SlotWriter } from './SlotWriter';
import type { StorageReader } from './StorageReader';
import { removeKeys, writeValue } from './values';

const FORMAT_VERSION = 1;

export const FIRST_SLOT: Slot = 'a';

const schemaVersionSchema = z.union([
  z.object({ version: z.literal(FORMAT_VERSION), slot: z.enum(SLOTS) }),
  z.object({ version: z.int().gt(FORMAT_VERSION) }),
]);

/** True for empty storage, and for storage that holds only an interrupted first launch. */
export function isFirstLaunch(storedKeys: readonly string[]): boolean {
  if (storedKeys.includes(SCHEMA_VERSION_KEY)) return false;
  const initialKeys = COLLECTION_NAMES.map((name) => getPageCountKey(FIRST_SLOT, name));
  const slotKeys = SLOTS.flatMap((slot) => filterSlotKeys(storedKeys, slot));
  return slotKeys.every((key) => initialKeys.includes(key));
}

/**
 * Resolves to the slot that `schemaVersion` names. If that key is unusable, `reader` records the
 * failure and the result is the slot with more keys, which recovery reads and does not overwrite.
 */
export async function readActiveSlot(
  reader: StorageReader,
  storedKeys: readonly string[],
): Promise<Slot> {
  const key = SCHEMA_VERSION_KEY;
  const schemaVersion = await reader.readRequired('schemaVersion', key, schemaVersionSchema);
  if (schemaVersion && 'slot' in schemaVersion) return schemaVersion.slot;
  if (schemaVersion) reader.recordFailure({ subject: 'schemaVersion', key, cause: 'newerVersion' });

  const countKeys = (slot: Slot): number => filterSlotKeys(storedKeys, slot).length;
  return countKeys('b') > countKeys('a') ? 'b' : 'a';
}

export async function clearSlot(storage: KeyValueStorage, slot: Slot): Promise<void> {
  await removeKeys(storage, filterSlotKeys(await storage.getAllKeys(), slot));
}

/** Fills the inactive `slot` with `logbook`, then makes it the active slot in one write. */
export async function activateSlot(
  storage: KeyValueStorage,
  slot: Slot,
  logbook: Logbook,
): Promise<SlotWriter> {
  await clearSlot(storage, slot);
  const writer = new SlotWriter(storage, slot);
  try {
    await writer.initializeLogbook(logbook);
  } catch (error) {
    // A partly filled slot can occupy all the space that later saves need.
    await clearSlot(storage, slot);
    throw error;
  }
  await writeValue(storage, SCHEMA_VERSION_KEY, { version: FORMAT_VERSION, slot });
  return writer;
}
