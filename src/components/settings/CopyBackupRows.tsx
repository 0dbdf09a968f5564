import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBackupLarge, serializeBackup } from '../../domain/backup/serializeBackup';
import { toTimestamp } from '../../domain/fields';
import type { Logbook } from '../../domain/logbook';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet, Divider } from '../ui';
import { ActionRow } from './ActionRow';
import { showCopyError } from './showCopyError';
import { useBackupTask } from './useBackupTask';
import { useCompactCopy } from './useCompactCopy';

interface CopyBackupRowsProps {
  title: string;
  logbook: Logbook;
  onCopied?(exportedAt: string): void;
}

/** The row that copies the plain backup, and the compact one if that is large or has failed. */
export function CopyBackupRows({ title, logbook, onCopied }: CopyBackupRowsProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, clock } = useServices();
  const { progressSheet, runTask } = useBackupTask(t('backup.progress.preparing'));
  const { compactSheet, startCompactCopy } = useCompactCopy(logbook, onCopied);
  const isLarge = useMemo(() => isBackupLarge(logbook), [logbook]);
  const [hasCopyFailed, setHasCopyFailed] = useState(false);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  function handleCopyError(error: unknown): void {
    showCopyError(error);
    setHasCopyFailed(true);
    setIsOfferOpen(true);
  }

  function copyPlainBackup(): Promise<void> {
    return runTask({ isLong: isLarge, onError: handleCopyError }, async (onProgress) => {
      await onProgress(0);
      const exportedAt = toTimestamp(clock.getTimeMs());
      const json = serializeBackup(logbook, exportedAt);
      await onProgress(1);
      await clipboard.writeText(json);
      showToast('success', t('backup.copy.copied'), t('backup.copy.pasteNow'));
      onCopied?.(exportedAt);
    });
  }

  function acceptOffer(): Promise<void> {
    setIsOfferOpen(false);
    return startCompactCopy();
  }

  return (
    <>
      <ActionRow
        icon="copy-outline"
        title={title}
        hint={t('backup.copy.hint')}
        onPress={copyPlainBackup}
      />
      {(isLarge || hasCopyFailed) && (
        <>
          <Divider />
          <ActionRow
            icon="archive-outline"
            title={t('backup.compact.action')}
            hint={t('backup.compact.hint')}
            onPress={startCompactCopy}
          />
        </>
      )}
      {isOfferOpen && (
        <ConfirmSheet
          title={t('backup.compact.offerTitle')}
          message={t('backup.compact.offerMessage')}
          confirmLabel={t('backup.compact.action')}
          onConfirm={acceptOffer}
          onClose={() => setIsOfferOpen(false)}
        />
      )}
      {progressSheet}
      {compactSheet}
    </>
  );
}
