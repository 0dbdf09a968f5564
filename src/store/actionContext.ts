import type { Repository } from '../services/repository/Repository';
import type { SlotWriter } from '../services/repository/SlotWriter';
import type { Clock } from '../services/types';
import type { LiveRecords, Stores } from './stores';

/** The dependencies of every action. */
export interface ActionContext {
  stores: Stores;
  repository: Repository;
  /** The live records whose most recent write failed. */
  unsavedLiveRecordNames: Set<keyof LiveRecords>;
  clock: Clock;
  generateId(): string;
  onWriteError(error: unknown): void;
}

/** Resolves to true if `write` succeeds. Otherwise calls `onWriteError` and resolves to false. */
export async function settleWrite(
  write: Promise<void>,
  onWriteError: ActionContext['onWriteError'],
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    onWriteError(error);
    return false;
  }
}

/**
 * Runs `task` in the write queue and resolves to whether it succeeded. A task reads the stores,
 * awaits its writes and then updates the stores, so concurrent actions never see stale state.
 */
export function runAction(
  { repository, onWriteError }: ActionContext,
  task: (writer: SlotWriter) => Promise<void>,
): Promise<boolean> {
  return settleWrite(repository.runWrite(task), onWriteError);
}
