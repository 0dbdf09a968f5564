import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onTick` every `intervalMs` and on each app state change, because JavaScript timers stop
 * in the background. Returns the function that unsubscribes.
 */
export function subscribeToTicks(intervalMs: number, onTick: () => void): () => void {
  const intervalId = setInterval(onTick, intervalMs);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Subscribes `onTick` to ticks unless `intervalMs` is null. */
export function useTicker(onTick: () => void, intervalMs: number | null): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (intervalMs !== null) return subscribeToTicks(intervalMs, () => handleTick());
  }, [intervalMs]);
}
