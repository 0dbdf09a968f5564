import type { Logbook } from '../domain/logbook';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { runAction, settleWrite, type ActionContext } from './actionContext';

export interface SettingsActions {
  updatePreferences(changes: Partial<Preferences>): Promise<boolean>;
  /** Atomically replaces every record, and clears the live bout and session. */
  replaceLogbook(logbook: Logbook): Promise<boolean>;
  deleteAllData(): Promise<boolean>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { stores, repository, onWriteError } = context;

  function replaceRecords(logbook: Logbook): void {
    stores.logbook.setState(logbook);
    stores.liveRecords.setState({ liveBout: null, liveSession: null });
  }

  function resetStores(emptyLogbook: Logbook): void {
    replaceRecords(emptyLogbook);
    stores.preferences.setState(DEFAULT_PREFERENCES);
  }

  return {
    updatePreferences: (changes) =>
      runAction(context, async (writer) => {
        await writer.savePreferences({ ...stores.preferences.getState(), ...changes });
        stores.preferences.setState(changes);
      }),

    replaceLogbook: (logbook) =>
      settleWrite(repository.replaceLogbook(logbook, replaceRecords), onWriteError),

    deleteAllData: () => settleWrite(repository.deleteAllData(resetStores), onWriteError),
  };
}
