import { z } from 'zod';
import { createIntegerSchema, WEAPONS, type Range } from '../fields';

export const TARGET_RANGE: Range = { min: 1, max: 15 };
export const LIMIT_MINUTES_RANGE: Range = { min: 1, max: 9 };

export const boutSetupSchema = z.object({
  weapon: z.enum(WEAPONS),
  target: createIntegerSchema(TARGET_RANGE),
  limitMinutes: createIntegerSchema(LIMIT_MINUTES_RANGE),
});
export type BoutSetup = z.infer<typeof boutSetupSchema>;

export const DEFAULT_BOUT_SETUP: BoutSetup = { weapon: 'foil', target: 5, limitMinutes: 3 };
