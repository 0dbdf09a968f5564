import { z } from 'zod';
import { boutSetupSchema, DEFAULT_BOUT_SETUP } from './bout/setup';
import { timestampSchema } from './fields';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).default('system'),
  isSoundEnabled: z.boolean().default(true),
  isVibrationEnabled: z.boolean().default(true),
  boutSetup: boutSetupSchema.default(DEFAULT_BOUT_SETUP),
  /** `exportedAt` of the last backup that was copied or restored. */
  lastBackupAt: timestampSchema.nullable().default(null),
  backupReminderDismissedAt: timestampSchema.nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
