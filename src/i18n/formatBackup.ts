import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { BackupProblem, RecordLocation } from '../domain/backup/BackupError';
import { i18n } from './index';

/** "Never copied", "Last copied today" or "Last copied 12 days ago" */
export function formatLastBackup(lastBackupAt: string | null, todayMs: number): string {
  if (lastBackupAt === null) return i18n.t('backup.lastCopied.never');
  const ageInDays = differenceInCalendarDays(todayMs, lastBackupAt);
  if (ageInDays <= 0) return i18n.t('backup.lastCopied.today');
  return i18n.t('backup.lastCopied.days', { count: ageInDays });
}

/** "Part 2 is missing" or "Parts 1, 3 and 4 are missing" */
export function formatMissingParts(missingNumbers: readonly number[]): string {
  const start = missingNumbers.slice(0, -1).join(', ');
  const last = missingNumbers.slice(-1).join();
  const partNumbers = start === '' ? last : i18n.t('backup.parts.listEnd', { start, last });
  return i18n.t('backup.parts.missing', { count: missingNumbers.length, partNumbers });
}

/** "Log 12" */
function formatRecordLocation({ collection, recordNumber }: RecordLocation): string {
  return i18n.t(`backup.records.${collection}`, { recordNumber });
}

export function formatBackupProblem(problem: BackupProblem): string {
  switch (problem.code) {
    case 'invalidBackupField':
      return i18n.t('backup.problems.invalidBackupField', {
        field: i18n.t(`backup.fields.${problem.field}`),
      });
    case 'invalidRecordField':
      return i18n.t('backup.problems.invalidRecordField', {
        record: formatRecordLocation(problem),
        field: i18n.t(`backup.fields.${problem.field}`),
      });
    case 'invalidRecord':
    case 'duplicateId':
      return i18n.t(`backup.problems.${problem.code}`, { record: formatRecordLocation(problem) });
    case 'truncatedPart':
    case 'corruptPart':
    case 'foreignPart':
      return i18n.t(`backup.problems.${problem.code}`, { partNumber: problem.partNumber });
    default:
      return i18n.t(`backup.problems.${problem.code}`);
  }
}
