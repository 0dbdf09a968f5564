import { dropDanglingReferences } from '../domain/backup/references';
import type { Logbook } from '../domain/logbook';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { Repository, UnreadableData } from '../services/repository/Repository';
import { settleWrite, type ActionContext } from './actionContext';
import type { SettingsActions } from './settingsActions';

interface RecoveryActions extends Pick<SettingsActions, 'replaceLogbook' | 'deleteAllData'> {
  /** Replaces the stored data with `readableLogbook`. */
  keepReadableData(): Promise<boolean>;
}

/** Storage could not be read completely. Only the actions that replace all of it are available. */
export interface Recovery extends UnreadableData {
  isFromNewerVersion: boolean;
  actions: RecoveryActions;
}

export function createRecovery(
  repository: Repository,
  unreadableData: UnreadableData,
  onWriteError: ActionContext['onWriteError'],
): Recovery {
  async function replaceUnreadableData(logbook: Logbook): Promise<void> {
    await repository.replaceLogbook(logbook);
    // The preferences are outside the slots, so a slot switch does not repair them.
    if (unreadableData.failures.some((failure) => failure.subject === 'preferences')) {
      await repository.runWrite((writer) => writer.savePreferences(DEFAULT_PREFERENCES));
    }
  }

  function replaceLogbook(logbook: Logbook): Promise<boolean> {
    return settleWrite(replaceUnreadableData(logbook), onWriteError);
  }

  return {
    ...unreadableData,
    isFromNewerVersion: unreadableData.failures.some((failure) => failure.cause === 'newerVersion'),
    actions: {
      replaceLogbook,
      keepReadableData() {
        const { readableLogbook } = unreadableData;
        return replaceLogbook({
          ...readableLogbook,
          logs: dropDanglingReferences(readableLogbook).logs,
        });
      },
      deleteAllData: () => settleWrite(repository.deleteAllData(), onWriteError),
    },
  };
}
