import { calculateScore, type Touch } from '../../src/domain/bout/touch';
import type { BoutLog } from '../../src/domain/log/log';
import { buildBoutLog, buildTouches } from './records';

export const WIN = { myScore: 5, oppScore: 3 };
export const LOSS = { myScore: 4, oppScore: 5 };
export const DRAW = { myScore: 2, oppScore: 2 };
export const NO_SCORE = { myScore: null, oppScore: null };

/** Converts a date and time in the test file's time zone to a stored timestamp. */
export function toUtcTimestamp(localDateTime: string): string {
  return new Date(localDateTime).toISOString();
}

/** Builds a bout whose score is the sum of its touches. */
export function buildBoutWithTouches(
  sides: Touch['side'][],
  overrides: Partial<BoutLog> = {},
): BoutLog {
  const touches = buildTouches(sides);
  const score = calculateScore(touches);
  return buildBoutLog({ touches, myScore: score.me, oppScore: score.opp, ...overrides });
}
