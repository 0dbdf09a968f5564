import { z } from 'zod';
import { createIntegerSchema } from '../fields';
import { normalizeLine } from '../text';
import { SEGMENT_SECONDS_RANGE, segmentSchema } from './template';

const SECONDS_PER_MINUTE = 60;
const STEP_SECONDS = { upToOneMinute: 5, aboveOneMinute: 15 };

/** Digits of any width. Blank text outputs 0. */
const integerTextSchema = z
  .string()
  .overwrite((text) => normalizeLine(text).normalize('NFKC'))
  .regex(/^\d*$/)
  .transform(Number);

export interface DurationText {
  minutes: string;
  seconds: string;
}

/** Returns the total seconds, or NaN unless both parts are integers. `seconds` may exceed 59. */
export function parseDurationText({ minutes, seconds }: DurationText): number {
  const parsePart = (text: string): number => integerTextSchema.safeParse(text).data ?? NaN;
  return parsePart(minutes) * SECONDS_PER_MINUTE + parsePart(seconds);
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
  roundCount: integerTextSchema,
  workLabel: segmentSchema.shape.label,
  workDuration: durationTextSchema,
  restDuration: durationTextSchema,
});

type RoundsFormSchema = z.ZodType<
  z.output<typeof roundsFormSchema>,
  z.input<typeof roundsFormSchema>
>;

export function createRoundsFormSchema(maxRoundCount: number): RoundsFormSchema {
  return roundsFormSchema.extend({
    roundCount: integerTextSchema.pipe(createIntegerSchema({ min: 1, max: maxRoundCount })),
  });
}
