import { z } from 'zod';

export const MS_PER_SECOND = 1_000;
export const MS_PER_MINUTE = 60_000;
export const SECONDS_PER_MINUTE = 60;

/** A running timer is stored this often, which bounds the time that a terminated process loses. */
export const CHECKPOINT_INTERVAL_MS = 2_000;

export const timerSchema = z.object({
  accumulatedMs: z.number().min(0),
  /** Wall-clock time of the last start or checkpoint; null while paused. */
  startedAtMs: z.number().nullable(),
});
export type Timer = z.infer<typeof timerSchema>;

export function createPausedTimer(elapsedMs = 0): Timer {
  return { accumulatedMs: elapsedMs, startedAtMs: null };
}

export function isTimerRunning(timer: Timer): boolean {
  return timer.startedAtMs !== null;
}

export function getElapsedMs(timer: Timer, nowMs: number): number {
  if (timer.startedAtMs === null) return timer.accumulatedMs;
  // The delta is negative after the device clock is set backwards.
  return timer.accumulatedMs + Math.max(0, nowMs - timer.startedAtMs);
}

export function startTimer(timer: Timer, nowMs: number): Timer {
  return { accumulatedMs: getElapsedMs(timer, nowMs), startedAtMs: nowMs };
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  return createPausedTimer(getElapsedMs(timer, nowMs));
}

/** Moves the running interval into `accumulatedMs`, the part that a cold start restores. */
export function checkpointTimer(timer: Timer, nowMs: number): Timer {
  return isTimerRunning(timer) ? startTimer(timer, nowMs) : timer;
}

/** Returns a stored timer paused at its last checkpoint. */
export function restoreTimer(timer: Timer): Timer {
  return createPausedTimer(timer.accumulatedMs);
}
