import { EMPTY_LOGBOOK, type Logbook } from '../../domain/logbook';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import type { KeyValueStorage } from '../types';
import { filterUnusedKeys, getOtherSlot, SCHEMA_VERSION_KEY, type Slot } from './keys';
import { readStoredData, type StoredData } from './readStoredData';
import {
  activateSlot,
  FIRST_SLOT,
  inferActiveSlot,
  isFirstLaunch,
  readActiveSlot,
  tryClearSlot,
} from './slots';
import type { SlotWriter } from './SlotWriter';
import { StorageReader, type ReadFailure } from './StorageReader';
import { removeKeys } from './values';

export interface UnreadableData {
  status: 'unreadable';
  failures: ReadFailure[];
  readableLogbook: Logbook;
}

type LoadResult = { status: 'loaded'; data: StoredData } | UnreadableData;

/** Called inside the queue as soon as the slot has switched, so that no write sees stale memory. */
type SwitchListener = (logbook: Logbook) => void;

const INITIAL_DATA: StoredData = {
  logbook: EMPTY_LOGBOOK,
  preferences: DEFAULT_PREFERENCES,
  liveBout: null,
  liveSession: null,
};

const STORAGE_UNAVAILABLE: UnreadableData = {
  status: 'unreadable',
  failures: [{ subject: 'schemaVersion', key: SCHEMA_VERSION_KEY, cause: 'readFailed' }],
  readableLogbook: EMPTY_LOGBOOK,
};

/** The only owner of storage. Every operation runs in one serial queue. */
export class Repository {
  /** Null until a load has read every key or a slot has been activated. */
  private writer: SlotWriter | null = null;
  private isFirstLaunch = false;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  loadData(): Promise<LoadResult> {
    return this.enqueueTask(() => this.openStorage()).catch(() => STORAGE_UNAVAILABLE);
  }

  /** Runs `task` with exclusive access to the active slot. */
  runWrite(task: (writer: SlotWriter) => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => task(await this.getWriter()));
  }

  /** Atomically replaces every record and drops the live records. Keeps the preferences. */
  replaceLogbook(logbook: Logbook, onSwitch?: SwitchListener): Promise<void> {
    return this.enqueueTask(async () => {
      const writer = await this.switchSlot(logbook, onSwitch);
      await tryClearSlot(this.storage, getOtherSlot(writer.slot));
    });
  }

  /** Rejects if any deleted value remains in storage, even though the slot has switched. */
  deleteAllData(onSwitch?: SwitchListener): Promise<void> {
    return this.enqueueTask(async () => {
      const writer = await this.switchSlot(EMPTY_LOGBOOK, onSwitch);
      const storedKeys = await this.storage.getAllKeys();
      await removeKeys(this.storage, filterUnusedKeys(storedKeys, writer.slot));
      await writer.savePreferences(DEFAULT_PREFERENCES);
    });
  }

  private async openStorage(): Promise<LoadResult> {
    this.writer = null;
    const storedKeys = await this.storage.getAllKeys();
    this.isFirstLaunch = isFirstLaunch(storedKeys);
    if (this.isFirstLaunch) {
      // The app also opens on a full disk. Each write then retries this and reports the error.
      await this.getWriter().catch(() => undefined);
      return { status: 'loaded', data: INITIAL_DATA };
    }

    const { data, failures, writer } = await readStoredData(this.storage, storedKeys);
    if (failures.length > 0) {
      return { status: 'unreadable', failures, readableLogbook: data.logbook };
    }
    this.writer = writer;
    await tryClearSlot(this.storage, getOtherSlot(writer.slot));
    return { status: 'loaded', data };
  }

  private async getWriter(): Promise<SlotWriter> {
    if (this.writer) return this.writer;
    if (!this.isFirstLaunch) throw new Error('Writes are blocked until loadData() succeeds');
    this.writer = await activateSlot(this.storage, FIRST_SLOT, EMPTY_LOGBOOK);
    return this.writer;
  }

  private async switchSlot(logbook: Logbook, onSwitch?: SwitchListener): Promise<SlotWriter> {
    const inactiveSlot = getOtherSlot(await this.findActiveSlot());
    this.writer = await activateSlot(this.storage, inactiveSlot, logbook);
    onSwitch?.(this.writer.getLogbook());
    return this.writer;
  }

  private async findActiveSlot(): Promise<Slot> {
    if (this.writer) return this.writer.slot;
    const storedKeys = await this.storage.getAllKeys();
    const slot = await readActiveSlot(new StorageReader(this.storage, storedKeys), storedKeys);
    return slot ?? inferActiveSlot(this.storage, storedKeys);
  }

  private enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queueTail.then(task);
    // The caller handles a rejection through `result`; later tasks still run.
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
