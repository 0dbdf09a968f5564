import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_TEXT_SCALE } from '../theme';

/** Returns the screen width divided by the text scale, for layouts that depend on text fitting. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
}
