import { strToU8 } from 'fflate';
import type { KeyValueStorage } from '../types';

/**
 * iOS moves a value of 1,024 characters or fewer into a shared manifest, and deletes the value's
 * file before it writes that manifest. A longer value replaces its own file atomically.
 */
const MIN_VALUE_LENGTH = 1_025;

/** Android writes a value above 2 MB and then fails every read of it. */
const MAX_VALUE_BYTES = 1_900_000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export class ValueTooLargeError extends Error {
  constructor(key: string) {
    super(`The value for key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

function isTooLarge(json: string): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return false;
  return strToU8(json).length > MAX_VALUE_BYTES;
}

export async function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  if (isTooLarge(json)) throw new ValueTooLargeError(key);
  await storage.setItem(key, json.padEnd(MIN_VALUE_LENGTH));
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  // Android rejects an empty key list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
