import { z } from 'zod';
import type { CollectionName } from '../../domain/logbook';
import type { Identified } from '../../domain/records';
import type { KeyValueStorage } from '../types';
import { getPageCountKey, getPageKey, type LiveRecordName, type Slot } from './keys';

type Subject = CollectionName | LiveRecordName | 'preferences' | 'schemaVersion';

export interface ReadFailure {
  subject: Subject;
  key: string;
  cause: 'readFailed' | 'invalid' | 'missing' | 'newerVersion';
}

/** Checks only the ids: validating each record costs six times the `JSON.parse` on Hermes. */
function isPage(value: unknown): boolean {
  return Array.isArray(value) && value.every((record) => typeof record?.id === 'string');
}

/** Reads as many values as it can, and collects a failure for each of the others. */
export class StorageReader {
  readonly failures: ReadFailure[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storedKeys: readonly string[],
  ) {}

  /** Resolves to null and records a failure unless `key` holds JSON that matches `schema`. */
  async readRequired<T>(subject: Subject, key: string, schema: z.ZodType<T>): Promise<T | null> {
    let json: string | null;
    try {
      json = await this.storage.getItem(key);
    } catch {
      return this.recordFailure({ subject, key, cause: 'readFailed' });
    }
    if (json === null) return this.recordFailure({ subject, key, cause: 'missing' });
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return this.recordFailure({ subject, key, cause: 'invalid' });
    }
  }

  /** As `readRequired`, except that an absent key is not a failure. */
  async readOptional<T>(subject: Subject, key: string, schema: z.ZodType<T>): Promise<T | null> {
    return this.storedKeys.includes(key) ? this.readRequired(subject, key, schema) : null;
  }

  /** Resolves to the pages of a collection. An unreadable page is empty in the result. */
  async readPages<T extends Identified>(slot: Slot, name: CollectionName): Promise<T[][]> {
    const countKey = getPageCountKey(slot, name);
    const pageKeyCount = this.storedKeys.filter((key) => key.startsWith(`${countKey}/`)).length;
    // An interrupted append leaves at most one page beyond the count.
    const minPageCount = Math.max(0, pageKeyCount - 1);
    const countSchema = z.int().min(minPageCount).max(this.storedKeys.length);
    const pageCount = (await this.readRequired(name, countKey, countSchema)) ?? pageKeyCount;

    const pageSchema = z.custom<T[]>(isPage);
    const pageReads = Array.from({ length: pageCount }, (_, pageIndex) =>
      this.readRequired(name, getPageKey(slot, name, pageIndex), pageSchema),
    );
    return (await Promise.all(pageReads)).map((page) => page ?? []);
  }

  recordFailure(failure: ReadFailure): null {
    this.failures.push(failure);
    return null;
  }
}
