import type { Log } from '../domain/log/log';
import { sortLogs } from '../domain/log/order';
import type { SlotWriter } from '../services/repository/SlotWriter';
import type { Stores } from './stores';

/** Rewrites existing logs. If a page write fails, the store still reflects the pages before it. */
export async function updateLogs(
  writer: SlotWriter,
  logbook: Stores['logbook'],
  updatedLogs: readonly Log[],
): Promise<void> {
  if (updatedLogs.length === 0) return;
  try {
    await writer.logs.updateRecords(updatedLogs);
  } finally {
    logbook.setState({ logs: sortLogs(writer.logs.getRecords()) });
  }
}
