import { z } from 'zod';
import { FENCERS, MAX_TOUCH_COUNT, touchSchema } from '../bout/touch';
import {
  createIntegerSchema,
  createOptionalLineSchema,
  createOptionalNoteSchema,
  idSchema,
  MAX_NAME_LENGTH,
  timestampSchema,
  WEAPONS,
  type Range,
} from '../fields';
import { tagsSchema } from './tags';

export const DURATION_MINUTES_RANGE: Range = { min: 1, max: 600 };
export const SCORE_RANGE: Range = { min: 0, max: 45 };
export const RATING_RANGE: Range = { min: 1, max: 5 };
export const INTENSITY_RANGE: Range = { min: 1, max: 10 };
export const MAX_LOG_NOTES_LENGTH = 4_000;

export const STAGES = ['training_bout', 'pool', 'de', 'final', 'other'] as const;
export type Stage = (typeof STAGES)[number];

export const RATING_NAMES = ['footwork', 'attack', 'defence'] as const;
export type RatingName = (typeof RATING_NAMES)[number];

const ratingSchema = createIntegerSchema(RATING_RANGE).nullable().default(null);
const scoreSchema = createIntegerSchema(SCORE_RANGE).nullable().default(null);

const sharedLogSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  weapon: z.enum(WEAPONS),
  durationMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  location: createOptionalLineSchema(MAX_NAME_LENGTH),
  tags: tagsSchema,
  notes: createOptionalNoteSchema(MAX_LOG_NOTES_LENGTH),
  footwork: ratingSchema,
  attack: ratingSchema,
  defence: ratingSchema,
  gearIds: z.array(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const trainingLogSchema = sharedLogSchema.extend({
  kind: z.literal('training'),
  templateId: idSchema.nullable().default(null),
  segmentsDone: z.int().min(0).nullable().default(null),
  focus: createOptionalLineSchema(MAX_NAME_LENGTH),
  intensity: createIntegerSchema(INTENSITY_RANGE).nullable().default(null),
});

export const boutLogSchema = sharedLogSchema.extend({
  kind: z.literal('bout'),
  opponentId: idSchema.nullable().default(null),
  stage: z.enum(STAGES).nullable().default(null),
  myScore: scoreSchema,
  oppScore: scoreSchema,
  touches: z.array(touchSchema).max(MAX_TOUCH_COUNT),
  /** Set only when the score does not decide the result. */
  winner: z.enum(FENCERS).nullable().default(null),
  winReason: z.enum(['priority', 'withdrawal']).nullable().default(null),
});

export const logSchema = z.discriminatedUnion('kind', [trainingLogSchema, boutLogSchema]);

export type TrainingLog = z.infer<typeof trainingLogSchema>;
export type BoutLog = z.infer<typeof boutLogSchema>;
export type Log = TrainingLog | BoutLog;
