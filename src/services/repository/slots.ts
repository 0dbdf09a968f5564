import { z } from 'zod';
import { COLLECTION_NAMES, type Logbook } from '../../domain/logbook';
import type { KeyValueStorage } from '../types';
import { filterSlotKeys, getPageCountKey, SCHEMA_VERSION_KEY, SLOTS, type Slot } from './keys';
import { SlotWriter } from './SlotWriter';
import { StorageReader } from './StorageReader';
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

/** Resolves to the slot that `schemaVersion` names, or to null after `reader` records a failure. */
export async function readActiveSlot(
  reader: StorageReader,
  storedKeys: readonly string[],
): Promise<Slot | null> {
  const key = SCHEMA_VERSION_KEY;
  const schemaVersion = await reader.readRequired('schemaVersion', key, schemaVersionSchema);
  if (!schemaVersion) return null;
  if (!('slot' in schemaVersion)) {
    return reader.recordFailure({ subject: 'schemaVersion', key, cause: 'newerVersion' });
  }
  if (filterSlotKeys(storedKeys, schemaVersion.slot).length === 0) {
    return reader.recordFailure({ subject: 'schemaVersion', key, cause: 'invalid' });
  }
  return schemaVersion.slot;
}

/**
 * Selects the slot that recovery reads, and does not overwrite, when `schemaVersion` is unusable.
 * An interrupted slot switch leaves the inactive slot partly filled or partly cleared, so a
 * complete slot is preferred. If both or neither are complete, the result is the one with more keys.
 */
export async function inferActiveSlot(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
): Promise<Slot> {
  async function isSlotComplete(slot: Slot): Promise<boolean> {
    const reader = new StorageReader(storage, storedKeys);
    await Promise.all(COLLECTION_NAMES.map((name) => reader.readPages(slot, name)));
    return reader.failures.length === 0;
  }

  const isAComplete = await isSlotComplete('a');
  const isBComplete = await isSlotComplete('b');
  if (isAComplete !== isBComplete) return isAComplete ? 'a' : 'b';
  const countKeys = (slot: Slot): number => filterSlotKeys(storedKeys, slot).length;
  return countKeys('b') > countKeys('a') ? 'b' : 'a';
}

async function clearSlot(storage: KeyValueStorage, slot: Slot): Promise<void> {
  await removeKeys(storage, filterSlotKeys(await storage.getAllKeys(), slot));
}

export async function tryClearSlot(storage: KeyValueStorage, inactiveSlot: Slot): Promise<void> {
  try {
    await clearSlot(storage, inactiveSlot);
  } catch {
    // The next launch or slot switch clears `inactiveSlot` again.
  }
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
    await writeValue(storage, SCHEMA_VERSION_KEY, { version: FORMAT_VERSION, slot });
  } catch (error) {
    // The abandoned slot can occupy all the space that later saves need.
    await tryClearSlot(storage, slot);
    throw error;
  }
  return writer;
}
