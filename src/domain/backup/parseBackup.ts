import { z } from 'zod';
import { logSchema } from '../log/log';
import { sortLogs } from '../log/order';
import type { Logbook } from '../logbook';
import { opponentSchema } from '../opponent/opponent';
import { BackupError } from './BackupError';
import { extractJson } from './extractJson';
import {
  BACKUP_SCHEMA_VERSION,
  backupGearItemSchema,
  backupTemplateSchema,
  envelopeSchema,
  type BackupField,
  type Envelope,
} from './format';
import { convertGearFromBackup } from './gearConversion';
import { mergeMatchingOpponents } from './matchingOpponents';
import { ignoreProgress, scaleProgress, type ProgressCallback } from './progress';
import { dropDanglingReferences } from './references';
import { checkNestingDepth, validateRecords } from './validateRecords';

export interface Backup {
  exportedAt: string;
  logbook: Logbook;
  /** The number of logs that lost a reference to a missing record. */
  unlinkedLogCount: number;
  /** The number of opponents that were merged into another with a matching name. */
  mergedOpponentCount: number;
}

const versionedSchema = z.looseObject({ schemaVersion: z.unknown().nonoptional() });

function validateEnvelope(value: unknown): Envelope {
  const versioned = versionedSchema.safeParse(value);
  if (!versioned.success) throw new BackupError({ code: 'notBackup' });
  const { schemaVersion, templates, logs, opponents, gear, ...otherFields } = versioned.data;
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError({ code: 'newerVersion' });
  }
  checkNestingDepth(otherFields);

  const result = envelopeSchema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0] as BackupField;
  throw new BackupError({ code: 'invalidBackupField', field });
}

/** Validates the plain backup in `text`. Rejects with a `BackupError` if any part is invalid. */
export async function parseBackup(
  text: string,
  onProgress: ProgressCallback = ignoreProgress,
): Promise<Backup> {
  // Parsing the JSON is one step that cannot yield.
  await onProgress(0);
  const envelope = validateEnvelope(extractJson(text));
  const templates = await validateRecords(
    envelope,
    'templates',
    backupTemplateSchema,
    scaleProgress(onProgress, 0, 0.05),
  );
  const backupLogs = await validateRecords(
    envelope,
    'logs',
    logSchema,
    scaleProgress(onProgress, 0.05, 0.9),
  );
  const backupOpponents = await validateRecords(
    envelope,
    'opponents',
    opponentSchema,
    scaleProgress(onProgress, 0.9, 0.95),
  );
  const gear = await validateRecords(
    envelope,
    'gear',
    backupGearItemSchema,
    scaleProgress(onProgress, 0.95, 1),
  );

  const { opponents, logs: mergedLogs } = mergeMatchingOpponents(backupOpponents, backupLogs);
  const { logs, unlinkedLogCount } = dropDanglingReferences({
    templates,
    logs: mergedLogs,
    opponents,
    gear,
  });
  return {
    exportedAt: envelope.exportedAt,
    logbook: {
      templates,
      logs: sortLogs(logs),
      opponents,
      gear: convertGearFromBackup(gear, logs),
    },
    unlinkedLogCount,
    mergedOpponentCount: backupOpponents.length - opponents.length,
  };
}
