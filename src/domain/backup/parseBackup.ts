import { z } from 'zod';
import { logSchema } from '../log/log';
import { sortLogs } from '../log/order';
import type { CollectionName, Logbook } from '../logbook';
import { opponentSchema } from '../opponent/opponent';
import type { Identified } from '../records';
import { BackupError } from './BackupError';
import { extractJson } from './extractJson';
import {
  addSegmentIfEmpty,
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
  /** The number of templates that had no segment and were given one. */
  emptyTemplateCount: number;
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
  const progress = {
    json: scaleProgress(onProgress, 0, 0.1),
    templates: scaleProgress(onProgress, 0.1, 0.12),
    logs: scaleProgress(onProgress, 0.12, 0.95),
    opponents: scaleProgress(onProgress, 0.95, 0.98),
    gear: scaleProgress(onProgress, 0.98, 1),
  };
  // Lets the caller render before `JSON.parse`, which cannot yield.
  await onProgress(0);
  const envelope = validateEnvelope(await extractJson(text, progress.json));

  function validateCollection<T extends Identified>(
    name: CollectionName,
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    return validateRecords(envelope, name, schema, progress[name]);
  }

  const templates = await validateCollection('templates', backupTemplateSchema);
  const backupLogs = await validateCollection('logs', logSchema);
  const backupOpponents = await validateCollection('opponents', opponentSchema);
  const gear = await validateCollection('gear', backupGearItemSchema);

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
      templates: templates.map(addSegmentIfEmpty),
      logs: sortLogs(logs),
      opponents,
      gear: convertGearFromBackup(gear, logs),
    },
    unlinkedLogCount,
    mergedOpponentCount: backupOpponents.length - opponents.length,
    emptyTemplateCount: templates.filter(({ segments }) => segments.length === 0).length,
  };
}
