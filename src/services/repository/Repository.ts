import { EMPTY_LOGBOOK, type Logbook } from '../../domain/logbook';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import type { KeyValueStorage } from '../types';
import { getOtherSlot, SCHEMA_VERSION_KEY, type Slot } from './keys';
import { readStoredData, type StoredData } from './readStoredData';
import { activateSlot, clearSlot, FIRST_SLOT, isFirstLaunch, readActiveSlot } from './slots';
import type { SlotWriter } from './SlotWriter';
import { StorageReader, type ReadFailure } from './StorageReader';

export interface UnreadableData {
  status: 'unreadable';
  failures: ReadFailure[];
  readableLogbook: Logbook;
}

type LoadResult = { status: 'loaded'; data: StoredData } | UnreadableData;

/** Called inside the queue as soon as the slot has switched, so that no write sees stale memory. */
type SwitchListener = (logbook: Logbook) => void;

const STORAGE_UNAVAILABLE: UnreadableData = {
  status: 'unreadable',
  failures: [{ subject: 'schemaVersion', key: SCHEMA_VERSION_KEY, cause: 'readFailed' }],
  readableLogbook: EMPTY_LOGBOOK,
};

/** The only owner of storage. Every operation runs in one serial queue. */
export class Repository {
  /** Null, which blocks writes, until a load has read every key. */
  private writer: SlotWriter | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  loadData(): Promise<LoadResult> {
    return this.enqueueTask(() => this.openStorage()).catch(() => STORAGE_UNAVAILABLE);
  }

  /** Runs `task` with exclusive access to the active slot. */
  runWrite(task: (writer: SlotWriter) => Promise<void>): Promise<void> {
    return this.enqueueTask(() => {
      if (!this.writer) throw new Error('Writes are blocked until loadData() succeeds');
      return task(this.writer);
    });
  }

  /** Atomically replaces every record and drops the live records. Keeps the preferences. */
  replaceLogbook(logbook: Logbook, onSwitch?: SwitchListener): Promise<void> {
    return this.enqueueTask(async () => {
      const writer = await this.switchSlot(logbook, onSwitch);
      await this.tryClearSlot(getOtherSlot(writer.slot));
    });
  }

  /** Rejects if any deleted value remains in storage, even though the slot has switched. */
  deleteAllData(onSwitch?: SwitchListener): Promise<void> {
    return this.enqueueTask(async () => {
      const writer = await this.switchSlot(EMPTY_LOGBOOK, onSwitch);
      await writer.savePreferences(DEFAULT_PREFERENCES);
      await clearSlot(this.storage, getOtherSlot(writer.slot));
    });
  }

  private async openStorage(): Promise<LoadResult> {
    this.writer = null;
    if (isFirstLaunch(await this.storage.getAllKeys())) {
      await activateSlot(this.storage, FIRST_SLOT, EMPTY_LOGBOOK);
    }
    const storedKeys = await this.storage.getAllKeys();
    const { data, failures, writer } = await readStoredData(this.storage, storedKeys);
    if (failures.length > 0) {
      return { status: 'unreadable', failures, readableLogbook: data.logbook };
    }
    this.writer = writer;
    await this.tryClearSlot(getOtherSlot(writer.slot));
    return { status: 'loaded', data };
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
    return readActiveSlot(new StorageReader(this.storage, storedKeys), storedKeys);
  }

  private async tryClearSlot(inactiveSlot: Slot): Promise<void> {
    try {
      await clearSlot(this.storage, inactiveSlot);
    } catch {
      // Nothing reads the inactive slot, and the next launch or slot switch clears it again.
    }
  }

  private enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queueTail.then(task);
    // The caller handles a rejection through `result`; later tasks still run.
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
