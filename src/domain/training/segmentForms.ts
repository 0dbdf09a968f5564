import { z } from 'zod';
import { SECONDS_PER_MINUTE } from '../timer';
import { parseTypedInteger } from '../typedInteger';
import { SEGMENT_SECONDS_RANGE, segmentSchema } from './template';

const STEP_SECONDS = { upToOneMinute: 5, aboveOneMinute: 15 };

export interface DurationText {
  minutes: string;
  seconds: string;
}

/** Returns the total seconds. A blank part counts as 0, and any other non-integer gives NaN. */
export function parseDurationText({ minutes, seconds }: DurationText): number {
  return (parseTypedInteger(minutes) ?? 0) * SECONDS_PER_MINUTE + (parseTypedInteger(seconds) ?? 0);
}

export function toDurationText(totalSeconds: number): DurationText {
  return {
    minutes: String(Math.floor(totalSeconds / SECONDS_PER_MINUTE)),
    seconds: String(totalSeconds % SECONDS_PER_MINUTE),
  };
}

/** Returns the nearest valid step above or below `seconds`. NaN steps to the minimum. */
export function stepDuration(seconds: number, direction: 1 | -1): number {
  const { min, max } = SEGMENT_SECONDS_RANGE;
  if (Number.isNaN(seconds)) return min;
  const isAboveOneMinute = seconds + direction > SECONDS_PER_MINUTE;
  const step = isAboveOneMinute ? STEP_SECONDS.aboveOneMinute : STEP_SECONDS.upToOneMinute;
  const roundToStep = direction === 1 ? Math.ceil : Math.floor;
  return Math.min(max, Math.max(min, roundToStep((seconds + direction) / step) * step));
}

const durationTextSchema = z
  .object({ minutes: z.string(), seconds: z.string() })
  .transform(parseDurationText)
  .pipe(segmentSchema.shape.seconds);

export const segmentFormSchema = segmentSchema
  .pick({ kind: true, label: true })
  .extend({ duration: durationTextSchema });

const roundsFormSchema = z.object({
  roundCount: z.string().transform(parseTypedInteger).pipe(z.int().min(1)),
  workLabel: segmentSchema.shape.label,
  workDuration: durationTextSchema,
  restDuration: durationTextSchema,
});

export function createRoundsFormSchema(maxRoundCount: number): typeof roundsFormSchema {
  return roundsFormSchema.refine(({ roundCount }) => roundCount <= maxRoundCount, {
    path: ['roundCount'],
  });
}
