import { useNavigation } from '@react-navigation/native';
import { createSessionDraft } from '../domain/training/sessionDraft';
import { getDefaultWeapon } from '../store/stores';
import { useStores } from './useAppStore';

/** Returns a function that opens the Log editor with the result of the ended session. */
export function useOpenSessionLog(): () => void {
  const navigation = useNavigation();
  const stores = useStores();
  return () => {
    const { liveSession } = stores.liveRecords.getState();
    if (!liveSession) return;
    const weapon = getDefaultWeapon(stores);
    navigation.navigate('LogEditor', { draft: createSessionDraft(liveSession, weapon) });
  };
}
