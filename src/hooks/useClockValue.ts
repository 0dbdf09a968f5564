import { useReducer } from 'react';
import { useServices } from './useServices';
import { useTicker } from './useTicker';

/**
 * Derives a value from the current time every `intervalMs`, or only on render if that is null.
 * A tick re-renders only if the value has changed, so `selector` rounds to what it displays.
 */
export function useClockValue<T extends string | number | boolean>(
  selector: (nowMs: number) => T,
  intervalMs: number | null,
): T {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = selector(clock.getTimeMs());
  useTicker(() => {
    if (selector(clock.getTimeMs()) !== value) requestRender();
  }, intervalMs);
  return value;
}
