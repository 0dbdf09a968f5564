import { toTimestamp } from '../fields';
import type { Logbook } from '../logbook';
import { BackupError } from './BackupError';
import { BACKUP_SCHEMA_VERSION, MAX_BACKUP_SIZE, SAFE_CLIPBOARD_LENGTH } from './format';
import { convertGearToBackup } from './gearConversion';

/** No-break space, curly double quotes, and line and paragraph separators. */
const ESCAPED_CHARACTERS = /[\u00A0\u201C-\u201E\u2028\u2029]/g;

/** A lower bound: the field names and timestamps of any log are longer than this. */
const MIN_LOG_JSON_LENGTH = 250;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Returns the plain backup as one line of JSON. The characters that other apps substitute are
 * escaped, so that restore can undo a substitution without changing the user's own text.
 */
export function serializeBackup(logbook: Logbook, exportedAt: string): string {
  const { templates, logs, opponents, gear } = logbook;
  const json = JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    templates,
    logs,
    opponents,
    gear: convertGearToBackup(gear, logs),
  }).replace(ESCAPED_CHARACTERS, escapeCharacter);
  if (json.length > MAX_BACKUP_SIZE) throw new BackupError({ code: 'tooLarge' });
  return json;
}

/** True if the plain backup exceeds `SAFE_CLIPBOARD_LENGTH`. Serializes at most 1,000 logs. */
export function isBackupLarge(logbook: Logbook): boolean {
  if (logbook.logs.length * MIN_LOG_JSON_LENGTH > SAFE_CLIPBOARD_LENGTH) return true;
  return serializeBackup(logbook, toTimestamp(0)).length > SAFE_CLIPBOARD_LENGTH;
}
