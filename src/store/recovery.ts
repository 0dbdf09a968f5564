import type { Logbook } from '../domain/logbook';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { Repository, UnreadableData } from '../services/repository/Repository';
import { settleWrite, type ActionContext } from './actionContext';
import type { SettingsActions } from './settingsActions';

/** Storage could not be read completely. Only the actions that replace all of it are available. */
export interface Recovery extends UnreadableData {
  actions: Pick<SettingsActions, 'replaceLogbook' | 'deleteAllData'>;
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

  return {
    ...unreadableData,
    actions: {
      replaceLogbook: (logbook) => settleWrite(replaceUnreadableData(logbook), onWriteError),
      deleteAllData: () => settleWrite(repository.deleteAllData(), onWriteError),
    },
  };
}
