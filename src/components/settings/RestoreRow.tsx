import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '../../domain/backup/BackupError';
import type { Backup } from '../../domain/backup/parseBackup';
import { readBackup, type BackupReadResult } from '../../domain/backup/readBackup';
import type { Logbook } from '../../domain/logbook';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import { formatBackupProblem } from '../../i18n/formatBackup';
import { ActionRow } from './ActionRow';
import { AddPartsSheet } from './AddPartsSheet';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import { useBackupTask } from './useBackupTask';

/** Shorter text holds a few hundred logs at most, even in the compact form. */
const LONG_TEXT_LENGTH = 50_000;

interface RestoreRowProps {
  /** The logbook that a restore replaces. */
  logbook: Logbook;
  /** Shown in the preview. */
  warning?: string;
  /** Resolves to whether the backup was stored. */
  onRestore(backup: Backup): Promise<boolean>;
}

/** Reads the clipboard, collects the parts of a compact backup and confirms the restore. */
export function RestoreRow({ logbook, warning, onRestore }: RestoreRowProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { progressSheet, runTask } = useBackupTask(t('backup.progress.checking'));
  const [result, setResult] = useState<BackupReadResult | null>(null);

  function showReadError(error: unknown): void {
    const cause = error instanceof BackupError ? formatBackupProblem(error.problem) : undefined;
    showToast('error', t('backup.invalid'), cause);
  }

  async function readClipboard(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    const earlierParts = result?.status === 'incomplete' ? result.parts : [];
    const isLong = text.length > LONG_TEXT_LENGTH || earlierParts.length > 0;
    await runTask({ isLong, onError: showReadError }, async (onProgress) => {
      const nextResult = await readBackup(text, earlierParts, onProgress);
      if (nextResult.status === 'incomplete' && nextResult.parts.length === earlierParts.length) {
        showToast('info', t('backup.parts.alreadyAdded'));
      }
      setResult(nextResult);
    });
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    if (await onRestore(backup)) setResult(null);
  }

  return (
    <>
      <ActionRow
        icon="clipboard-outline"
        title={t('backup.restore.action')}
        hint={t('backup.restore.hint')}
        onPress={readClipboard}
      />
      {result?.status === 'incomplete' && !progressSheet && (
        <AddPartsSheet backup={result} onAddPart={readClipboard} onClose={() => setResult(null)} />
      )}
      {result?.status === 'complete' && (
        <RestorePreviewSheet
          backup={result.backup}
          currentLogbook={logbook}
          warning={warning}
          onConfirm={() => confirmRestore(result.backup)}
          onClose={() => setResult(null)}
        />
      )}
      {progressSheet}
    </>
  );
}
