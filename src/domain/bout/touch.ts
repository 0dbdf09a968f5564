import { z } from 'zod';
import type { Weapon } from '../fields';

export const MAX_TOUCH_COUNT = 200;

export const FENCERS = ['me', 'opp'] as const;
export type Fencer = (typeof FENCERS)[number];

export function getOtherFencer(fencer: Fencer): Fencer {
  return fencer === 'me' ? 'opp' : 'me';
}

export const touchSchema = z.object({
  seq: z.int().min(0),
  side: z.enum([...FENCERS, 'double']),
  /** Fencing time elapsed since the start of the bout. */
  clockMs: z.int().min(0),
  /** The countdown value that the clock showed. */
  remainingMs: z.int().min(0).nullish(),
  /** True for a touch awarded by a red card. */
  isPenalty: z.boolean().nullish(),
});
export type Touch = z.infer<typeof touchSchema>;
export type TouchSide = Touch['side'];

export type Score = Record<Fencer, number>;

const INITIAL_SCORE: Score = { me: 0, opp: 0 };

function addTouchToScore(score: Score, { side }: Touch): Score {
  return {
    me: side === 'opp' ? score.me : score.me + 1,
    opp: side === 'me' ? score.opp : score.opp + 1,
  };
}

export function calculateScore(touches: readonly Touch[]): Score {
  return touches.reduce(addTouchToScore, INITIAL_SCORE);
}

export function isScoreLevel(touches: readonly Touch[]): boolean {
  const score = calculateScore(touches);
  return score.me === score.opp;
}

export function getLeadingScore(touches: readonly Touch[]): number {
  const score = calculateScore(touches);
  return Math.max(score.me, score.opp);
}

export function hasDoubleTouches(weapon: Weapon): boolean {
  return weapon === 'epee';
}

export interface TimelineEntry {
  touch: Touch;
  /** The score after `touch`. */
  score: Score;
}

export function buildTimeline(touches: readonly Touch[]): TimelineEntry[] {
  let score = INITIAL_SCORE;
  return touches.map((touch) => {
    score = addTouchToScore(score, touch);
    return { touch, score };
  });
}
