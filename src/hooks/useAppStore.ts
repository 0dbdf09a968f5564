import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import type { Logbook } from '../domain/logbook';
import type { Preferences } from '../domain/preferences';
import type { Actions, AppStore } from '../store/loadAppStore';
import type { LiveRecords, Stores } from '../store/stores';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (!appStore) throw new Error('useAppStore() requires an AppStoreContext provider');
  return appStore;
}

export function useActions(): Actions {
  return useAppStore().actions;
}

/** For reading state in an event handler, without a subscription. */
export function useStores(): Stores {
  return useAppStore().stores;
}

export function useLogbook<T>(selector: (logbook: Logbook) => T): T {
  return useStore(useStores().logbook, selector);
}

export function usePreferences<T>(selector: (preferences: Preferences) => T): T {
  return useStore(useStores().preferences, selector);
}

export function useLiveRecords<T>(selector: (records: LiveRecords) => T): T {
  return useStore(useStores().liveRecords, selector);
}

/**
 * Returns the logbook as it was when the screen last had focus. Screens stay mounted, so without
 * this every save would recompute the lists and statistics of hidden screens.
 */
export function useFocusedLogbook(): Logbook {
  const store = useStores().logbook;
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(store.getState);
  const logbook = useStore(store, (current) => (isFocused ? current : snapshot));
  if (logbook !== snapshot) setSnapshot(logbook);
  return logbook;
}
