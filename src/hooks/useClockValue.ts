import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';
import { subscribeToTicks } from './useTicker';

/**
 * Derives a value from the current time every `intervalMs`, or only on render if that is null.
 * The component re-renders only when the value changes, so `selector` rounds to what it displays.
 */
export function useClockValue<T extends string | number | boolean>(
  selector: (nowMs: number) => T,
  intervalMs: number | null,
): T {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => (intervalMs === null ? () => {} : subscribeToTicks(intervalMs, onTick)),
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selector(clock.getTimeMs()));
}
