import { encodeCompactBackup } from '../../src/domain/backup/compactBackup';
import { compressText } from '../../src/domain/backup/gzip';
import { ignoreProgress } from '../../src/domain/backup/progress';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { EMPTY_LOGBOOK, type Logbook } from '../../src/domain/logbook';
import {
  buildBoutLog,
  buildGearItem,
  buildOpponent,
  buildSegment,
  buildTemplate,
  buildTouches,
  buildTrainingLog,
} from './records';

const EXPORTED_AT = '2026-12-28T12:00:00.000Z';

/** Two logs that reference a template, an opponent and a gear item. */
export const LINKED_LOGBOOK: Logbook = {
  templates: [buildTemplate({ id: 'ladder', segments: [buildSegment({ id: 'lunges' })] })],
  logs: [
    buildTrainingLog({ id: 'training', templateId: 'ladder', focus: 'Short steps', footwork: 4 }),
    buildBoutLog({
      id: 'bout',
      opponentId: 'moreau',
      gearIds: ['mask'],
      location: 'Salle Léon',
      tags: ['club night'],
      notes: 'Coach said “keep distance” {twice} 🤺\nThen "attack" :}',
      touches: buildTouches(['me', 'double']),
    }),
  ],
  opponents: [buildOpponent({ id: 'moreau', name: 'Léa Moreau', hand: 'left' })],
  gear: [
    buildGearItem({
      id: 'mask',
      maintenance: [{ id: 'wash', date: EXPORTED_AT, action: 'clean', note: 'Washed the bib' }],
    }),
  ],
};

export function buildBackupText(logbook: Partial<Logbook> = LINKED_LOGBOOK): string {
  return serializeBackup({ ...EMPTY_LOGBOOK, ...logbook }, EXPORTED_AT);
}

/** Returns an empty backup with `fields` applied as they are, valid or not. */
export function buildRawBackupText(fields: Record<string, unknown>): string {
  return JSON.stringify({ schemaVersion: 1, exportedAt: EXPORTED_AT, ...EMPTY_LOGBOOK, ...fields });
}

/** Splits the compact form of `json` into three parts, however short it is. */
export async function buildThreeParts(json = buildBackupText()): Promise<[string, string, string]> {
  const gzipBytes = await compressText(json, ignoreProgress);
  const parts = await encodeCompactBackup(json, ignoreProgress, Math.ceil(gzipBytes.length / 3));
  return parts as [string, string, string];
}
