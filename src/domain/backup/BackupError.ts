import type { CollectionName } from '../logbook';
import type { BackupField, RecordField } from './format';

export interface RecordLocation {
  collection: CollectionName;
  /** The record's index in its array, plus 1. */
  recordNumber: number;
}

type TextProblemCode =
  | 'empty'
  | 'notBackup'
  | 'truncated'
  | 'malformed'
  | 'ambiguousLineBreaks'
  | 'multipleBackups'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooDeep';

export type BackupProblem =
  | { code: TextProblemCode }
  | { code: 'invalidBackupField'; field: BackupField }
  | ({ code: 'invalidRecord' | 'duplicateId' } & RecordLocation)
  | ({ code: 'invalidRecordField'; field: RecordField } & RecordLocation)
  | { code: 'truncatedPart' | 'corruptPart' | 'foreignPart'; partNumber: number };

/** A refusal to read or write a backup. `problem` holds what the message to the user needs. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Backup refused: ${JSON.stringify(problem)}`);
  }
}
