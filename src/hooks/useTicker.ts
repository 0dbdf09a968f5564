import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onTick` every `intervalMs` and on each app state change, because JavaScript timers stop
 * in the background. Does nothing while `intervalMs` is null.
 */
export function useTicker(onTick: () => void, intervalMs: number | null): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (intervalMs === null) return;
    const intervalId = setInterval(() => handleTick(), intervalMs);
    const subscription = AppState.addEventListener('change', () => handleTick());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);
}
