import { checkpointBout, getClockRemainingMs } from '../../src/domain/bout/clock';
import { applyBoutEvent, type BoutEvent } from '../../src/domain/bout/events';
import { FORMAT_RULES } from '../../src/domain/bout/format';
import { createBout, type LiveBout } from '../../src/domain/bout/liveBout';
import type { BoutSetup } from '../../src/domain/bout/setup';
import type { TouchSide } from '../../src/domain/bout/touch';

const START_TIME_MS = Date.parse('2027-01-09T10:00:00.000Z');

/** An event, a touch for a side, or the passage of wall-clock time. */
export type BoutStep = BoutEvent | TouchSide | { waitMs: number };

/** Returns a running épée bout with the preset of its format. */
export function buildBout(overrides: Partial<BoutSetup> = {}): LiveBout {
  const { format = 'practice' } = overrides;
  const setup: BoutSetup = { weapon: 'epee', format, ...FORMAT_RULES[format].preset, ...overrides };
  return createBout({ logId: 'live-bout-log', setup, opponentName: 'Moreau' }, START_TIME_MS);
}

/** A paused bout does not depend on the wall clock, so any time is valid for it. */
export function getCheckpointTimeMs(bout: LiveBout): number {
  return (bout.breakTimer ?? bout.timer).startedAtMs ?? START_TIME_MS;
}

export function readClockMs(bout: LiveBout): number {
  return getClockRemainingMs(bout, getCheckpointTimeMs(bout));
}

function applyStep(bout: LiveBout, step: BoutStep): LiveBout {
  const nowMs = getCheckpointTimeMs(bout);
  if (typeof step === 'string') return applyBoutEvent(bout, { type: 'touch', side: step }, nowMs);
  if ('waitMs' in step) return checkpointBout(bout, nowMs + step.waitMs);
  return applyBoutEvent(bout, step, nowMs);
}

export function playBout(bout: LiveBout, steps: readonly BoutStep[]): LiveBout {
  return steps.reduce(applyStep, bout);
}

export function repeatTouch(side: TouchSide, touchCount: number): TouchSide[] {
  return Array.from({ length: touchCount }, () => side);
}

/** Returns the steps that start the clock and let `durationMs` pass. */
export function runClock(durationMs: number): BoutStep[] {
  return [{ type: 'startClock' }, { waitMs: durationMs }];
}
