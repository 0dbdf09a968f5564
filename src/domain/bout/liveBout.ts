import { z } from 'zod';
import {
  createOptionalLineSchema,
  idSchema,
  MAX_NAME_LENGTH,
  timestampSchema,
  toTimestamp,
} from '../fields';
import {
  createPausedTimer,
  MS_PER_MINUTE,
  restoreTimer,
  startTimer,
  timerSchema,
  type Timer,
} from '../timer';
import { penaltyCardSchema } from './card';
import { FORMAT_RULES } from './format';
import { boutSetupSchema, type BoutSetup } from './setup';
import { FENCERS, MAX_TOUCH_COUNT, touchSchema } from './touch';

/** The score and the state are not stored: `calculateScore` and `getBoutState` derive them. */
export const liveBoutSchema = boutSetupSchema.omit({ limitMinutes: true }).extend({
  logId: idSchema,
  startedAt: timestampSchema,
  opponentName: createOptionalLineSchema(MAX_NAME_LENGTH),
  /** The length of one period. */
  limitMs: z.int().positive(),
  /** The fencing time of each period before the current one. */
  completedPeriodsMs: z.array(z.number().min(0)),
  /** The fencing time of the current period or of the extra minute. */
  timer: timerSchema,
  /** Set during the break after the current period. */
  breakTimer: timerSchema.nullable(),
  touches: z.array(touchSchema).max(MAX_TOUCH_COUNT),
  cards: z.array(penaltyCardSchema),
  /** Set from the start of the extra minute. */
  priority: z.enum(FENCERS).nullable(),
  /** True from an annulled double touch until the next event. */
  isDoubleAnnulled: z.boolean(),
  /** Set if the user ended the bout before the rules did. */
  manualEnd: z.object({ withdrawnFencer: z.enum(FENCERS).nullable() }).nullable(),
});
export type LiveBout = z.infer<typeof liveBoutSchema>;

interface NewBout {
  logId: string;
  setup: BoutSetup;
  opponentName: string | null;
}

/** Returns a bout whose clock starts at `nowMs`. */
export function createBout({ logId, setup, opponentName }: NewBout, nowMs: number): LiveBout {
  const { weapon, format, target, limitMinutes, periodCount } = setup;
  return {
    logId,
    startedAt: toTimestamp(nowMs),
    opponentName,
    weapon,
    format,
    target,
    limitMs: limitMinutes * MS_PER_MINUTE,
    periodCount: FORMAT_RULES[format].hasPeriods ? periodCount : 1,
    completedPeriodsMs: [],
    timer: startTimer(createPausedTimer(), nowMs),
    breakTimer: null,
    touches: [],
    cards: [],
    priority: null,
    isDoubleAnnulled: false,
    manualEnd: null,
  };
}

/** Returns a stored bout paused at its last checkpoint. */
export function restoreBout(bout: LiveBout): LiveBout {
  return mapTimers(bout, restoreTimer);
}

export function mapTimers(bout: LiveBout, transform: (timer: Timer) => Timer): LiveBout {
  const { timer, breakTimer } = bout;
  return { ...bout, timer: transform(timer), breakTimer: breakTimer && transform(breakTimer) };
}
