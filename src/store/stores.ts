import { createStore, type StoreApi } from 'zustand/vanilla';
import { restoreBout, type LiveBout } from '../domain/bout/liveBout';
import type { Weapon } from '../domain/fields';
import type { Logbook } from '../domain/logbook';
import type { Preferences } from '../domain/preferences';
import { restoreSession, type LiveSession } from '../domain/training/liveSession';
import type { StoredData } from '../services/repository/readStoredData';

export interface LiveRecords {
  liveBout: LiveBout | null;
  liveSession: LiveSession | null;
}

export interface Stores {
  logbook: StoreApi<Logbook>;
  preferences: StoreApi<Preferences>;
  liveRecords: StoreApi<LiveRecords>;
}

export function createStores({ logbook, preferences, liveBout, liveSession }: StoredData): Stores {
  return {
    logbook: createStore(() => logbook),
    preferences: createStore(() => preferences),
    liveRecords: createStore(() => ({
      liveBout: liveBout && restoreBout(liveBout),
      liveSession: liveSession && restoreSession(liveSession),
    })),
  };
}

/** A new log starts with the weapon of the newest log, or else that of the last scorer setup. */
export function getDefaultWeapon({ logbook, preferences }: Stores): Weapon {
  return logbook.getState().logs[0]?.weapon ?? preferences.getState().boutSetup.weapon;
}
