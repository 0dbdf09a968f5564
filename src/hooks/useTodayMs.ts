import { startOfDay } from 'date-fns/startOfDay';
import { MS_PER_SECOND } from '../domain/timer';
import { useClockValue } from './useClockValue';

/** Returns the start of the local day, and re-renders when the day changes. */
export function useTodayMs(): number {
  return useClockValue((nowMs) => startOfDay(nowMs).getTime(), MS_PER_SECOND);
}
