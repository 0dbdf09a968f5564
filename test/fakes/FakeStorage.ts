import type { KeyValueStorage } from '../../src/services/types';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;
const ANDROID_DATABASE_BYTES = 256 * 1024 * 1024;
const IOS_INLINE_VALUE_LENGTH = 1_024;

/**
 * In-memory AsyncStorage with the limits of both platforms and injectable faults. A call runs as
 * one or more mutations, each of which is atomic; a fault can occur between any two.
 */
export class FakeStorage implements KeyValueStorage {
  /** Null marks an iOS key that the manifest lists although its file has been deleted. */
  readonly values: Map<string, string | null>;
  readonly unreadableKeys = new Set<string>();
  /** Every successful `setItem` call, in order. */
  readonly writes: { key: string; value: string }[] = [];
  mutationCount = 0;
  capacityBytes = ANDROID_DATABASE_BYTES;

  private shouldFail: (mutationIndex: number) => boolean = () => false;
  private writeBarrier: Promise<void> = Promise.resolve();

  constructor(entries: Iterable<[string, string | null]> = []) {
    this.values = new Map(entries);
  }

  /** Returns the stored values as a new process would find them, with no fault injected. */
  clone(): FakeStorage {
    return new FakeStorage(this.values);
  }

  rejectWrites(): void {
    this.shouldFail = () => true;
  }

  acceptWrites(): void {
    this.shouldFail = () => false;
  }

  /** Applies `mutationCount` more mutations, rejects one, then accepts the rest. */
  rejectOnceAfter(mutationCount: number): void {
    const failingIndex = this.mutationCount + mutationCount;
    this.shouldFail = (mutationIndex) => mutationIndex === failingIndex;
  }

  /** Applies `mutationCount` more mutations and none after them, as if the process had ended. */
  terminateAfter(mutationCount: number): void {
    const firstFailingIndex = this.mutationCount + mutationCount;
    this.shouldFail = (mutationIndex) => mutationIndex >= firstFailingIndex;
  }

  /** Keeps writes pending until the returned function is called. */
  suspendWrites(): () => void {
    let resumeWrites = (): void => {};
    this.writeBarrier = new Promise((resolve) => (resumeWrites = resolve));
    return resumeWrites;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Failed to read key "${key}"`);
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.writeBarrier;
    if (this.countBytesExcept(key) + Buffer.byteLength(value) > this.capacityBytes) {
      throw new Error('database or disk is full');
    }
    const isStoredInFile = (this.values.get(key)?.length ?? 0) > IOS_INLINE_VALUE_LENGTH;
    if (isStoredInFile && value.length <= IOS_INLINE_VALUE_LENGTH) this.deleteFile(key);
    this.applyMutation(() => this.values.set(key, value));
    this.writes.push({ key, value });
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.writeBarrier;
    if (keys.length === 0) throw new Error('multiRemove requires at least one key');
    keys.filter((key) => this.values.has(key)).forEach((key) => this.deleteFile(key));
    this.applyMutation(() => keys.forEach((key) => this.values.delete(key)));
  }

  private deleteFile(key: string): void {
    this.applyMutation(() => this.values.set(key, null));
  }

  private applyMutation(mutate: () => void): void {
    const mutationIndex = this.mutationCount++;
    if (this.shouldFail(mutationIndex)) {
      throw new Error(`Injected fault at mutation ${mutationIndex}`);
    }
    mutate();
  }

  private countBytesExcept(excludedKey: string): number {
    let byteCount = 0;
    for (const [key, value] of this.values) {
      if (key !== excludedKey) byteCount += Buffer.byteLength(value ?? '');
    }
    return byteCount;
  }
}
