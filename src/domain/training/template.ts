import { z } from 'zod';
import {
  createIntegerSchema,
  createLineSchema,
  idSchema,
  timestampSchema,
  type Range,
} from '../fields';

export const MAX_TEMPLATE_NAME_LENGTH = 40;
export const MAX_SEGMENT_LABEL_LENGTH = 30;
export const MAX_SEGMENT_COUNT = 200;
export const SEGMENT_SECONDS_RANGE: Range = { min: 5, max: 3_600 };

export const TEMPLATE_TYPES = ['footwork', 'technique', 'specialised', 'conditioning'] as const;
export type TemplateType = (typeof TEMPLATE_TYPES)[number];

export const SEGMENT_KINDS = ['work', 'rest'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export const segmentSchema = z.object({
  id: idSchema,
  label: createLineSchema(MAX_SEGMENT_LABEL_LENGTH),
  seconds: createIntegerSchema(SEGMENT_SECONDS_RANGE),
  kind: z.enum(SEGMENT_KINDS),
});
export type Segment = z.infer<typeof segmentSchema>;

export const templateSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_TEMPLATE_NAME_LENGTH),
  type: z.enum(TEMPLATE_TYPES),
  segments: z.array(segmentSchema).min(1).max(MAX_SEGMENT_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Template = z.infer<typeof templateSchema>;

export function sumSegmentSeconds(segments: readonly Pick<Segment, 'seconds'>[]): number {
  return segments.reduce((totalSeconds, segment) => totalSeconds + segment.seconds, 0);
}
