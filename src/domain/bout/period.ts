import { createPausedTimer, getElapsedMs, MS_PER_MINUTE } from '../timer';
import type { LiveBout } from './liveBout';
import { getLeadingScore } from './touch';

const EXTRA_TIME_MS = MS_PER_MINUTE;

/** Counts from 1. A break belongs to the period before it. */
export function getPeriodNumber(bout: Pick<LiveBout, 'completedPeriodsMs'>): number {
  return bout.completedPeriodsMs.length + 1;
}

export function getPeriodLimitMs(bout: LiveBout): number {
  return bout.priority === null ? bout.limitMs : EXTRA_TIME_MS;
}

export function getPeriodRemainingMs(bout: LiveBout, nowMs: number): number {
  return Math.max(0, getPeriodLimitMs(bout) - getElapsedMs(bout.timer, nowMs));
}

export function isPeriodExpired(bout: LiveBout): boolean {
  return bout.timer.accumulatedMs >= getPeriodLimitMs(bout);
}

/** Returns the fencing time of all periods up to the last checkpoint. Breaks are excluded. */
export function getFencedMs({ completedPeriodsMs, timer }: LiveBout): number {
  return completedPeriodsMs.reduce((sum, periodMs) => sum + periodMs, timer.accumulatedMs);
}

/** Returns the score that ends the first period in sabre (t.39, t.42), or null if none does. */
export function getBreakScore({
  weapon,
  target,
  periodCount,
}: Pick<LiveBout, 'weapon' | 'target' | 'periodCount'>): number | null {
  return weapon === 'sabre' && periodCount > 1 ? Math.ceil(target / 2) : null;
}

export function hasReachedBreakScore(bout: LiveBout): boolean {
  const breakScore = getBreakScore(bout);
  return breakScore !== null && getLeadingScore(bout.touches) >= breakScore;
}

export function isBreakDue(bout: LiveBout): boolean {
  const periodNumber = getPeriodNumber(bout);
  if (periodNumber >= bout.periodCount) return false;
  return isPeriodExpired(bout) || (periodNumber === 1 && hasReachedBreakScore(bout));
}

/** Completes the current period. The next one starts paused. */
export function openNextPeriod(bout: LiveBout): LiveBout {
  return {
    ...bout,
    completedPeriodsMs: [...bout.completedPeriodsMs, bout.timer.accumulatedMs],
    timer: createPausedTimer(),
    breakTimer: null,
  };
}

/** Returns to the time at which the completed period at `periodIndex` ended. */
export function reopenPeriod(bout: LiveBout, periodIndex: number): LiveBout {
  return {
    ...bout,
    completedPeriodsMs: bout.completedPeriodsMs.slice(0, periodIndex),
    timer: createPausedTimer(bout.completedPeriodsMs[periodIndex]),
    breakTimer: null,
    priority: null,
  };
}
