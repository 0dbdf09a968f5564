import { findById } from '../domain/records';
import type { ActionContext } from './actionContext';
import type { LiveRecords } from './stores';

async function writeLiveRecord(context: ActionContext, name: keyof LiveRecords): Promise<void> {
  const { repository, stores, unsavedLiveRecordNames } = context;
  try {
    // The task reads the store when it runs, because a restore before it clears the record.
    await repository.runWrite((writer) =>
      writer.saveLiveRecord(name, stores.liveRecords.getState()[name]),
    );
    unsavedLiveRecordNames.delete(name);
  } catch (error) {
    // A checkpoint fails every two seconds on a full disk. Only the first failure is reported.
    if (!unsavedLiveRecordNames.has(name)) context.onWriteError(error);
    unsavedLiveRecordNames.add(name);
  }
}

/** Updates memory at once and queues the write, so that a live event never waits for storage. */
export function setLiveRecord<Name extends keyof LiveRecords>(
  context: ActionContext,
  name: Name,
  record: LiveRecords[Name],
): void {
  const { liveRecords } = context.stores;
  if (liveRecords.getState()[name] === record) return;
  liveRecords.setState({ [name]: record });
  void writeLiveRecord(context, name);
}

/** Clears each live record whose log is among `storedLogs`. */
export function clearLoggedLiveRecords(
  context: ActionContext,
  storedLogs: readonly { id: string }[],
): void {
  for (const name of ['liveBout', 'liveSession'] as const) {
    const record = context.stores.liveRecords.getState()[name];
    if (record && findById(storedLogs, record.logId)) setLiveRecord(context, name, null);
  }
}
