import { z } from 'zod';
import { normalizeLine } from './text';

export interface Range {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1_000;

export const WEAPONS = ['foil', 'epee', 'sabre'] as const;
export type Weapon = (typeof WEAPONS)[number];

export const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** An offset can move a timestamp into a year that `toISOString` writes with a sign and six digits. */
function hasFourDigitYear(timestamp: string): boolean {
  return timestamp.length === 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
}

/** Outputs UTC with milliseconds, so stored timestamps sort and compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => toTimestamp(Date.parse(timestamp)))
  .refine(hasFourDigitYear);

export function createIntegerSchema({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).min(1).max(maxLength);
}

type OptionalTextSchema = z.ZodType<string | null, string | null | undefined>;

function convertBlankToNull(schema: z.ZodString): OptionalTextSchema {
  return schema.nullish().transform((text) => text || null);
}

/** One line of text. Absent or blank input outputs null. */
export function createOptionalLineSchema(maxLength: number): OptionalTextSchema {
  return convertBlankToNull(z.string().overwrite(normalizeLine).max(maxLength));
}

/** Text that keeps its line breaks. Absent or blank input outputs null. */
export function createOptionalNoteSchema(maxLength: number): OptionalTextSchema {
  return convertBlankToNull(z.string().trim().max(maxLength));
}
