import { z } from 'zod';
import { timestampSchema } from '../fields';
import { gearItemSchema } from '../gear/gearItem';
import type { BoutLog, TrainingLog } from '../log/log';
import type { Opponent } from '../opponent/opponent';
import type { Identified } from '../records';
import { truncateText } from '../text';
import {
  MAX_SEGMENT_COUNT,
  MAX_SEGMENT_LABEL_LENGTH,
  segmentSchema,
  templateSchema,
  type Template,
} from '../training/template';
import { DEFAULT_SEGMENT_SECONDS } from '../training/templateDraft';

export const BACKUP_SCHEMA_VERSION = 1;

/** In characters for clipboard text, and in bytes for the JSON inside a compact backup. */
export const MAX_BACKUP_SIZE = 64_000_000;

/** Android's clipboard fails below 1 MB, and it stores two bytes for each character. */
export const SAFE_CLIPBOARD_LENGTH = 250_000;

/** Leaves the elements unchecked, so that the records can be validated in chunks. */
const recordArraySchema = z.custom<unknown[]>(Array.isArray);

export const envelopeSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: timestampSchema,
  templates: recordArraySchema,
  logs: recordArraySchema,
  opponents: recordArraySchema,
  gear: recordArraySchema,
});
export type Envelope = z.infer<typeof envelopeSchema>;

function hasUniqueIds(records: readonly Identified[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

/** A session needs at least one segment. The added one is labelled with the template's name. */
export function addSegmentIfEmpty(template: Template): Template {
  if (template.segments.length > 0) return template;
  const label = truncateText(template.name, MAX_SEGMENT_LABEL_LENGTH);
  const seconds = DEFAULT_SEGMENT_SECONDS.work;
  return { ...template, segments: [{ id: template.id, label, seconds, kind: 'work' }] };
}

export const backupTemplateSchema = templateSchema.extend({
  segments: z.array(segmentSchema).max(MAX_SEGMENT_COUNT).refine(hasUniqueIds),
});

export const backupGearItemSchema = gearItemSchema.omit({ unloggedUsageCount: true }).extend({
  maintenance: gearItemSchema.shape.maintenance.refine(hasUniqueIds),
  usageCount: z.int().min(0),
  lastUsedAt: timestampSchema.nullable().default(null),
  /** `lastUsedAt` alone cannot restore this value once a log references the item. */
  unloggedLastUsedAt: timestampSchema.nullable().default(null),
});
export type BackupGearItem = z.infer<typeof backupGearItemSchema>;

export type BackupField = keyof Envelope;

export type RecordField =
  keyof Template | keyof TrainingLog | keyof BoutLog | keyof Opponent | keyof BackupGearItem;
