import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateRestoreLosses } from '../../domain/backup/comparison';
import type { Backup } from '../../domain/backup/parseBackup';
import type { Logbook } from '../../domain/logbook';
import { formatFullDate } from '../../i18n/formatDate';
import { Button, Notice, Sheet } from '../ui';
import { CountTable } from './CountTable';

interface RestorePreviewSheetProps {
  backup: Backup;
  currentLogbook: Logbook;
  /** A loss that the counts do not show. */
  warning?: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function RestorePreviewSheet({
  backup,
  currentLogbook,
  warning,
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const { logbook, exportedAt, unlinkedLogCount, mergedOpponentCount, emptyTemplateCount } = backup;
  const { missingLogCount, editedLogCount } = useMemo(
    () => calculateRestoreLosses(currentLogbook.logs, logbook.logs),
    [currentLogbook, logbook],
  );

  const losses = [
    missingLogCount > 0 && t('backup.restore.missingLogs', { count: missingLogCount }),
    editedLogCount > 0 && t('backup.restore.editedLogs', { count: editedLogCount }),
    warning,
  ].filter(Boolean);
  const repairs = [
    unlinkedLogCount > 0 && t('backup.restore.unlinkedLogs', { count: unlinkedLogCount }),
    mergedOpponentCount > 0 && t('backup.restore.mergedOpponents', { count: mergedOpponentCount }),
    emptyTemplateCount > 0 && t('backup.restore.emptyTemplates', { count: emptyTemplateCount }),
  ].filter(Boolean);

  async function replaceData(): Promise<void> {
    setIsReplacing(true);
    await onConfirm();
    setIsReplacing(false);
  }

  // A replacement cannot be cancelled once it has started.
  function requestClose(): void {
    if (!isReplacing) onClose();
  }

  return (
    <Sheet
      title={t('backup.restore.title')}
      message={t('backup.restore.message', { date: formatFullDate(exportedAt) })}
      footer={
        <>
          <Button
            label={t(isReplacing ? 'backup.restore.replacing' : 'backup.restore.confirm')}
            variant="destructive"
            isDisabled={isReplacing}
            onPress={replaceData}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isDisabled={isReplacing}
            onPress={onClose}
          />
        </>
      }
      onClose={requestClose}
    >
      <CountTable
        columns={[
          { title: t('backup.restore.onPhone'), logbook: currentLogbook },
          { title: t('backup.restore.inBackup'), logbook },
        ]}
      />
      {losses.length > 0 && <Notice title={losses.join(' ')} />}
      {repairs.length > 0 && <Notice title={repairs.join(' ')} tint="secondary" />}
    </Sheet>
  );
}
