import { z } from 'zod';
import type { CollectionName } from '../../domain/logbook';
import type { Identified } from '../../domain/records';
import type { KeyValueStorage } from '../types';
import {
  getPageCountKey,
  getPageIndexes,
  getPageKey,
  type LiveRecordName,
  type Slot,
} from './keys';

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
    const countSchema = z.int().min(0).max(this.storedKeys.length);
    const pageCount = await this.readRequired(name, countKey, countSchema);

    const lastPageIndex = Math.max(-1, ...getPageIndexes(this.storedKeys, slot, name));
    const readCount = Math.max(pageCount ?? 0, lastPageIndex + 1);
    const pageSchema = z.custom<T[]>(isPage);
    const pageReads = Array.from({ length: readCount }, (_, pageIndex) =>
      this.readRequired(name, getPageKey(slot, name, pageIndex), pageSchema),
    );
    const pages = (await Promise.all(pageReads)).map((page) => page ?? []);
    if (pageCount === null) return pages;

    // An interrupted append leaves one record beyond the count, and its save was not acknowledged.
    const uncountedRecords = pages.slice(pageCount).flat();
    if (uncountedRecords.length <= 1) return pages.slice(0, pageCount);
    this.recordFailure({ subject: name, key: countKey, cause: 'invalid' });
    return pages;
  }

  recordFailure(failure: ReadFailure): null {
    this.failures.push(failure);
    return null;
  }
}
