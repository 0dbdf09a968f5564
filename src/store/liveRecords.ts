import { findById } from '../domain/records';
import { runAction, type ActionContext } from './actionContext';
import type { LiveRecords } from './stores';

/** Updates memory at once and queues the write, so that a live event never waits for storage. */
export function setLiveRecord<Name extends keyof LiveRecords>(
  context: ActionContext,
  name: Name,
  record: LiveRecords[Name],
): void {
  const { liveRecords } = context.stores;
  if (liveRecords.getState()[name] === record) return;
  liveRecords.setState({ [name]: record });
  // The task reads the store again, because a restore earlier in the queue clears the record.
  void runAction(context, (writer) => writer.saveLiveRecord(name, liveRecords.getState()[name]));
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
