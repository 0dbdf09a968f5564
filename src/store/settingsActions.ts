import type { Backup } from '../domain/backup/parseBackup';
import { toTimestamp } from '../domain/fields';
import type { Logbook } from '../domain/logbook';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { runAction, settleWrite, type ActionContext } from './actionContext';
import { setLiveRecord } from './liveRecords';
import type { LiveRecords, Stores } from './stores';

/** Everything that a restore changes. */
export interface RestorePoint {
  logbook: Logbook;
  liveRecords: LiveRecords;
  lastBackupAt: string | null;
}

export function createRestorePoint(stores: Stores): RestorePoint {
  return {
    logbook: stores.logbook.getState(),
    liveRecords: stores.liveRecords.getState(),
    lastBackupAt: stores.preferences.getState().lastBackupAt,
  };
}

export interface SettingsActions {
  updatePreferences(changes: Partial<Preferences>): Promise<boolean>;
  /** Atomically replaces every record, and clears the live bout and session. */
  replaceLogbook(logbook: Logbook): Promise<boolean>;
  /** Replaces the logbook, and counts `backup` as the last backup unless a later one was copied. */
  restoreBackup(backup: Backup): Promise<boolean>;
  undoRestore(restorePoint: RestorePoint): Promise<boolean>;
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

  function updatePreferences(changes: Partial<Preferences>): Promise<boolean> {
    return runAction(context, async (writer) => {
      await writer.savePreferences({ ...stores.preferences.getState(), ...changes });
      stores.preferences.setState(changes);
    });
  }

  function replaceLogbook(logbook: Logbook): Promise<boolean> {
    return settleWrite(repository.replaceLogbook(logbook, replaceRecords), onWriteError);
  }

  return {
    updatePreferences,
    replaceLogbook,

    async restoreBackup({ logbook, exportedAt }) {
      if (!(await replaceLogbook(logbook))) return false;
      const { lastBackupAt } = stores.preferences.getState();
      const isLatest = lastBackupAt === null || exportedAt > lastBackupAt;
      // A future timestamp would suppress the backup reminder.
      const isPast = exportedAt <= toTimestamp(context.clock.getTimeMs());
      if (isLatest && isPast) await updatePreferences({ lastBackupAt: exportedAt });
      return true;
    },

    async undoRestore({ logbook, liveRecords, lastBackupAt }) {
      if (!(await replaceLogbook(logbook))) return false;
      setLiveRecord(context, 'liveBout', liveRecords.liveBout);
      setLiveRecord(context, 'liveSession', liveRecords.liveSession);
      await updatePreferences({ lastBackupAt });
      return true;
    },

    deleteAllData: () => settleWrite(repository.deleteAllData(resetStores), onWriteError),
  };
}
