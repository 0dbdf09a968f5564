import { BackupError } from './BackupError';
import { decodeCompactBackup } from './compactBackup';
import { collateParts, parseParts, type CompactPart } from './compactPart';
import { containsJsonObject } from './extractJson';
import { MAX_BACKUP_SIZE } from './format';
import { parseBackup, type Backup } from './parseBackup';
import { ignoreProgress, scaleProgress, type ProgressCallback } from './progress';

// The overall progress at which each phase of reading a compact backup starts.
const DECOMPRESSION_START = 0.1;
const VALIDATION_START = 0.45;

export interface IncompleteBackup {
  status: 'incomplete';
  partCount: number;
  /** The parts received so far, in order. */
  parts: CompactPart[];
}

export type BackupReadResult = { status: 'complete'; backup: Backup } | IncompleteBackup;

/**
 * Reads a plain backup, or adds the compact parts in `text` to `earlierParts`. Rejects with a
 * `BackupError` if `text` is invalid.
 */
export async function readBackup(
  text: string,
  earlierParts: readonly CompactPart[] = [],
  onProgress: ProgressCallback = ignoreProgress,
): Promise<BackupReadResult> {
  if (text.length > MAX_BACKUP_SIZE) throw new BackupError({ code: 'tooLarge' });
  if (text.trim() === '') throw new BackupError({ code: 'empty' });
  // JSON is tested first, because a note in a plain backup may quote a part's header.
  if (containsJsonObject(text)) {
    return { status: 'complete', backup: await parseBackup(text, onProgress) };
  }

  const newParts = await parseParts(text, scaleProgress(onProgress, 0, DECOMPRESSION_START));
  if (!newParts[0]) throw new BackupError({ code: 'notBackup' });
  const { partCount } = newParts[0];
  const parts = collateParts([...earlierParts, ...newParts]);
  if (parts.length < partCount) return { status: 'incomplete', partCount, parts };

  const json = await decodeCompactBackup(
    parts,
    scaleProgress(onProgress, DECOMPRESSION_START, VALIDATION_START),
  );
  const backup = await parseBackup(json, scaleProgress(onProgress, VALIDATION_START, 1));
  return { status: 'complete', backup };
}
