import type { CollectionName } from '../../domain/logbook';
import { findById, removeById, upsertRecord, type Identified } from '../../domain/records';
import type { KeyValueStorage } from '../types';
import { getPageCountKey, getPageKey, type Slot } from './keys';
import { ValueTooLargeError, writeValue } from './values';

const PAGE_SIZE = 50;

/**
 * Records stored in pages, so that saving one rewrites at most `PAGE_SIZE` of them. The cached
 * pages change only after the write that they mirror has succeeded.
 */
export class PagedCollection<T extends Identified> {
  private readonly pages: (readonly T[])[] = [];
  private readonly pageIndexById = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly slot: Slot,
    private readonly name: CollectionName,
    storedPages: readonly T[][],
  ) {
    storedPages.forEach((page, pageIndex) => this.cachePage(pageIndex, page));
  }

  getRecords(): T[] {
    return this.pages.flat();
  }

  findRecord(id: string): T | undefined {
    const pageIndex = this.pageIndexById.get(id);
    return pageIndex === undefined ? undefined : findById(this.pages[pageIndex] ?? [], id);
  }

  /** Replaces the record with the same id, or appends `record`. */
  async saveRecord(record: T): Promise<void> {
    const pageIndex = this.pageIndexById.get(record.id);
    if (pageIndex === undefined) return this.appendRecord(record);
    await this.writePage(pageIndex, upsertRecord(this.pages[pageIndex] ?? [], record));
  }

  /** Replaces existing records, with one write for each affected page. */
  async updateRecords(records: readonly T[]): Promise<void> {
    const updatedById = new Map(records.map((record) => [record.id, record]));
    for (const [pageIndex, page] of this.pages.entries()) {
      if (!page.some((record) => updatedById.has(record.id))) continue;
      const updatedPage = page.map((record) => updatedById.get(record.id) ?? record);
      await this.writePage(pageIndex, updatedPage);
    }
  }

  async deleteRecord(id: string): Promise<void> {
    const pageIndex = this.pageIndexById.get(id);
    if (pageIndex === undefined) return;
    await this.writePage(pageIndex, removeById(this.pages[pageIndex] ?? [], id));
    this.pageIndexById.delete(id);
  }

  /** Writes `records` as the first contents of a collection in an inactive slot. */
  async initializeRecords(records: readonly T[]): Promise<void> {
    for (let startIndex = 0; startIndex < records.length; startIndex += PAGE_SIZE) {
      await this.appendUncountedPages(records.slice(startIndex, startIndex + PAGE_SIZE));
    }
    await this.writePageCount(this.pages.length);
  }

  /** Writes `records` as one page, or as several if one would exceed the value size limit. */
  private async appendUncountedPages(records: readonly T[]): Promise<void> {
    const pageIndex = this.pages.length;
    try {
      await writeValue(this.storage, getPageKey(this.slot, this.name, pageIndex), records);
      this.cachePage(pageIndex, records);
    } catch (error) {
      if (!(error instanceof ValueTooLargeError) || records.length === 1) throw error;
      const middleIndex = Math.ceil(records.length / 2);
      await this.appendUncountedPages(records.slice(0, middleIndex));
      await this.appendUncountedPages(records.slice(middleIndex));
    }
  }

  /** Starts a new page if the last one is at `PAGE_SIZE` or at the value size limit. */
  private async appendRecord(record: T): Promise<void> {
    const lastPageIndex = this.pages.length - 1;
    const lastPage = this.pages[lastPageIndex];
    if (lastPage && lastPage.length < PAGE_SIZE) {
      try {
        return await this.writePage(lastPageIndex, [...lastPage, record]);
      } catch (error) {
        if (!(error instanceof ValueTooLargeError)) throw error;
      }
    }
    await this.writePage(lastPageIndex + 1, [record]);
  }

  /** Writes a new page before its count, so that the count never includes a missing page. */
  private async writePage(pageIndex: number, page: readonly T[]): Promise<void> {
    await writeValue(this.storage, getPageKey(this.slot, this.name, pageIndex), page);
    if (pageIndex === this.pages.length) await this.writePageCount(pageIndex + 1);
    this.cachePage(pageIndex, page);
  }

  private writePageCount(pageCount: number): Promise<void> {
    return writeValue(this.storage, getPageCountKey(this.slot, this.name), pageCount);
  }

  private cachePage(pageIndex: number, page: readonly T[]): void {
    this.pages[pageIndex] = page;
    for (const record of page) this.pageIndexById.set(record.id, pageIndex);
  }
}
