import { useMemo } from 'react';
import type { Cues } from '../services/types';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

/** Returns the device's cues, muted according to the sound and vibration preferences. */
export function useCues(): Cues {
  const { cues } = useServices();
  const { preferences } = useStores();
  return useMemo(
    () => ({
      playHaptic() {
        if (preferences.getState().isVibrationEnabled) cues.playHaptic();
      },
      vibrate(pulseCount) {
        if (preferences.getState().isVibrationEnabled) cues.vibrate(pulseCount);
      },
      playTone(name) {
        if (preferences.getState().isSoundEnabled) cues.playTone(name);
      },
    }),
    [cues, preferences],
  );
}
