import type { z } from 'zod';
import type { CollectionName } from '../logbook';
import type { Identified } from '../records';
import { BackupError, type RecordLocation } from './BackupError';
import type { Envelope, RecordField } from './format';
import { forEachChunk, type ProgressCallback } from './progress';

const RECORDS_PER_CHUNK = 200;
const MAX_NESTING_DEPTH = 32;

/** zod checks every element of an array before its length, so a longer array is refused first. */
const MAX_ARRAY_FIELD_LENGTH = 5_000;
const ARRAY_FIELDS = ['segments', 'tags', 'gearIds', 'touches', 'maintenance'] as const;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Throws if `value` has more than `MAX_NESTING_DEPTH` levels of objects and arrays. */
export function checkNestingDepth(value: unknown, depth = 1): void {
  if (!isObject(value)) return;
  if (depth > MAX_NESTING_DEPTH) throw new BackupError({ code: 'tooDeep' });
  for (const key in value) checkNestingDepth(value[key], depth + 1);
}

function validateRecord<T>(value: unknown, schema: z.ZodType<T>, location: RecordLocation): T {
  checkNestingDepth(value);
  if (!isObject(value) || Array.isArray(value)) {
    throw new BackupError({ code: 'invalidRecord', ...location });
  }
  for (const field of ARRAY_FIELDS) {
    const elements = value[field];
    if (Array.isArray(elements) && elements.length > MAX_ARRAY_FIELD_LENGTH) {
      throw new BackupError({ code: 'invalidRecordField', field, ...location });
    }
  }

  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0] as RecordField;
  throw new BackupError({ code: 'invalidRecordField', field, ...location });
}

/** Rejects at the first record of `collection` that is invalid or repeats an id. */
export async function validateRecords<T extends Identified>(
  envelope: Envelope,
  collection: CollectionName,
  schema: z.ZodType<T>,
  onProgress: ProgressCallback,
): Promise<T[]> {
  const values = envelope[collection];
  const recordsById = new Map<string, T>();
  const chunkOptions = { length: values.length, chunkLength: RECORDS_PER_CHUNK, onProgress };
  await forEachChunk(chunkOptions, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const location = { collection, recordNumber: index + 1 };
      const record = validateRecord(values[index], schema, location);
      if (recordsById.has(record.id)) throw new BackupError({ code: 'duplicateId', ...location });
      recordsById.set(record.id, record);
    }
  });
  return [...recordsById.values()];
}
