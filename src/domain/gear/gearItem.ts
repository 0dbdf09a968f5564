import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import {
  createLineSchema,
  createOptionalNoteSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  timestampSchema,
  WEAPONS,
} from '../fields';

export const GEAR_CATEGORIES = ['weapon', 'blade', 'mask', 'bodycord', 'lame', 'glove'] as const;
export const GEAR_CONDITIONS = ['good', 'worn', 'needs_repair', 'retired'] as const;
export const MAINTENANCE_ACTIONS = ['repair', 'replace_part', 'clean', 'inspect', 'other'] as const;

/** A date without a time becomes local noon, which stays on that day in nearby time zones. */
const dateOnlySchema = z.iso.date().transform((date) => parseISO(`${date}T12:00`).toISOString());

export const maintenanceSchema = z.object({
  id: idSchema,
  date: z.union([timestampSchema, dateOnlySchema]),
  action: z.enum(MAINTENANCE_ACTIONS),
  note: createOptionalNoteSchema(MAX_NOTE_LENGTH),
});
export type Maintenance = z.infer<typeof maintenanceSchema>;

/** `usageCount` and `lastUsedAt` are not stored: `calculateGearUsage` derives them. */
export const gearItemSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_NAME_LENGTH),
  category: z.enum(GEAR_CATEGORIES),
  weapon: z.enum(WEAPONS).nullable().default(null),
  condition: z.enum(GEAR_CONDITIONS),
  maintenance: z.array(maintenanceSchema),
  notes: createOptionalNoteSchema(MAX_NOTE_LENGTH),
  /** Uses in a restored backup that its logs do not account for. */
  unloggedUsageCount: z.int().min(0),
  /** `lastUsedAt` of a restored item that no log in its backup references. */
  unloggedLastUsedAt: timestampSchema.nullable(),
});
export type GearItem = z.infer<typeof gearItemSchema>;

/** Returns the initial values of the item editor. The empty name is not yet valid. */
export function createGearItem(id: string): GearItem {
  return {
    id,
    name: '',
    category: 'weapon',
    weapon: null,
    condition: 'good',
    maintenance: [],
    notes: null,
    unloggedUsageCount: 0,
    unloggedLastUsedAt: null,
  };
}
