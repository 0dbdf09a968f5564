import { BackupError, type BackupProblem } from '../../src/domain/backup/BackupError';
import type { CompactPart } from '../../src/domain/backup/compactPart';
import type { Backup } from '../../src/domain/backup/parseBackup';
import { readBackup } from '../../src/domain/backup/readBackup';

/** Reads `texts` as consecutive pastes, which must add up to a complete backup. */
export async function readCompleteBackup(...texts: string[]): Promise<Backup> {
  let parts: CompactPart[] = [];
  for (const text of texts) {
    const result = await readBackup(text, parts);
    if (result.status === 'complete') return result.backup;
    parts = result.parts;
  }
  throw new Error(`The backup is incomplete after ${texts.length} texts`);
}

/** Resolves to the reason that `texts` are refused, and rejects if they are accepted. */
export async function readProblem(...texts: string[]): Promise<BackupProblem> {
  try {
    await readCompleteBackup(...texts);
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
  throw new Error('Expected a BackupError, but the backup was accepted');
}
