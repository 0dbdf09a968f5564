import { z } from 'zod';
import { createIntegerSchema, WEAPONS, type Range } from '../fields';
import { BOUT_FORMATS, FORMAT_RULES } from './format';

export const TARGET_RANGE: Range = { min: 1, max: 15 };
export const LIMIT_MINUTES_RANGE: Range = { min: 1, max: 9 };
export const PERIOD_COUNT_RANGE: Range = { min: 1, max: 3 };

export const boutSetupSchema = z.object({
  weapon: z.enum(WEAPONS),
  format: z.enum(BOUT_FORMATS),
  target: createIntegerSchema(TARGET_RANGE),
  /** The length of one period. */
  limitMinutes: createIntegerSchema(LIMIT_MINUTES_RANGE),
  periodCount: createIntegerSchema(PERIOD_COUNT_RANGE),
});
export type BoutSetup = z.infer<typeof boutSetupSchema>;

export const DEFAULT_BOUT_SETUP: BoutSetup = {
  weapon: 'foil',
  format: 'practice',
  ...FORMAT_RULES.practice.preset,
};
