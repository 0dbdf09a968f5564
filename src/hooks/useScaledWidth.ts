import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Returns the screen width divided by the system text scale: the room that a line of text has. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / PixelRatio.getFontScale();
}
