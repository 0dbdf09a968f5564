import {
  checkpointTimer,
  createPausedTimer,
  getElapsedMs,
  isTimerRunning,
  MS_PER_MINUTE,
  pauseTimer,
  startTimer,
  type Timer,
} from '../timer';
import { mapTimers, type LiveBout } from './liveBout';
import { getPeriodLimitMs, getPeriodRemainingMs, isBreakDue, openNextPeriod } from './period';
import { getBoutState } from './state';

const BREAK_MS = MS_PER_MINUTE;

/** The clock shows the break timer during a break, and otherwise the period timer. */
export function isClockRunning(bout: LiveBout): boolean {
  return isTimerRunning(bout.breakTimer ?? bout.timer);
}

export function getClockRemainingMs(bout: LiveBout, nowMs: number): number {
  if (!bout.breakTimer) return getPeriodRemainingMs(bout, nowMs);
  return Math.max(0, BREAK_MS - getElapsedMs(bout.breakTimer, nowMs));
}

export function startClock(bout: LiveBout, nowMs: number): LiveBout {
  if (bout.breakTimer) return { ...bout, breakTimer: startTimer(bout.breakTimer, nowMs) };
  return { ...bout, timer: startTimer(bout.timer, nowMs) };
}

export function pauseClock(bout: LiveBout, nowMs: number): LiveBout {
  return mapTimers(bout, (timer) => pauseTimer(timer, nowMs));
}

/** Pauses the current period at `remainingMs`, clamped to the length of the period. */
export function correctClock(bout: LiveBout, remainingMs: number): LiveBout {
  const limitMs = getPeriodLimitMs(bout);
  const elapsedMs = Math.min(limitMs, Math.max(0, limitMs - remainingMs));
  return { ...bout, timer: createPausedTimer(elapsedMs) };
}

function resolveBreakTimer(bout: LiveBout, nowMs: number): Timer | null {
  if (!isBreakDue(bout)) return null;
  return bout.breakTimer ?? startTimer(createPausedTimer(), nowMs);
}

/** Starts or cancels the break, and pauses an ended bout. Call after any change to `bout`. */
export function reconcileTimers(bout: LiveBout, nowMs: number): LiveBout {
  const nextBout = { ...bout, breakTimer: resolveBreakTimer(bout, nowMs) };
  return getBoutState(nextBout) === 'ended' ? pauseClock(nextBout, nowMs) : nextBout;
}

function expirePeriod(bout: LiveBout, nowMs: number): LiveBout {
  const limitMs = getPeriodLimitMs(bout);
  const overrunMs = getElapsedMs(bout.timer, nowMs) - limitMs;
  if (!isTimerRunning(bout.timer) || overrunMs < 0) return bout;
  // A break starts at the expiry, which can be long before `nowMs` on a locked phone.
  return reconcileTimers({ ...bout, timer: createPausedTimer(limitMs) }, nowMs - overrunMs);
}

function expireBreak(bout: LiveBout, nowMs: number): LiveBout {
  const isExpired = bout.breakTimer !== null && getClockRemainingMs(bout, nowMs) === 0;
  return isExpired ? openNextPeriod(bout) : bout;
}

/** Applies each expiry up to `nowMs`. Returns `bout` itself if there is none. */
export function advanceBout(bout: LiveBout, nowMs: number): LiveBout {
  return expireBreak(expirePeriod(bout, nowMs), nowMs);
}

/** Advances the bout and records its elapsed time at `nowMs` for a cold start. */
export function checkpointBout(bout: LiveBout, nowMs: number): LiveBout {
  return mapTimers(advanceBout(bout, nowMs), (timer) => checkpointTimer(timer, nowMs));
}
