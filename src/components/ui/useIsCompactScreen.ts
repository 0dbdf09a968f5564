import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COMPACT_SCREEN_HEIGHT } from '../../theme';

export function useIsCompactScreen(): boolean {
  return useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
}
