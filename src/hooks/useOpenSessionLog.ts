import { useNavigation } from '@react-navigation/native';
import { createSessionDraft } from '../domain/training/sessionDraft';
import { useStores } from './useAppStore';

/** Returns a function that opens the Log editor with the result of the ended session. */
export function useOpenSessionLog(): () => void {
  const navigation = useNavigation();
  const { liveRecords, logbook, preferences } = useStores();
  return () => {
    const { liveSession } = liveRecords.getState();
    if (!liveSession) return;
    const [newestLog] = logbook.getState().logs;
    const weapon = newestLog?.weapon ?? preferences.getState().boutSetup.weapon;
    navigation.navigate('LogEditor', { draft: createSessionDraft(liveSession, weapon) });
  };
}
