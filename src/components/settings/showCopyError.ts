import { BackupError } from '../../domain/backup/BackupError';
import { showToast } from '../../hooks/showToast';
import { i18n } from '../../i18n';
import { formatBackupProblem } from '../../i18n/formatBackup';

export function showCopyError(error: unknown): void {
  const cause =
    error instanceof BackupError
      ? formatBackupProblem(error.problem)
      : i18n.t('backup.copy.clipboardRefused');
  showToast('error', i18n.t('backup.copy.failed'), cause);
}
