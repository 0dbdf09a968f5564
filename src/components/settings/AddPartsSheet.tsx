import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingPartNumbers } from '../../domain/backup/compactPart';
import type { IncompleteBackup } from '../../domain/backup/readBackup';
import { formatMissingParts } from '../../i18n/formatBackup';
import { ConfirmSheet, Notice } from '../ui';
import { PartGrid } from './PartGrid';

interface AddPartsSheetProps {
  backup: IncompleteBackup;
  onAddPart(): Promise<void>;
  onClose(): void;
}

export function AddPartsSheet({ backup, onAddPart, onClose }: AddPartsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { partCount, parts } = backup;
  const addedNumbers = parts.map((part) => part.partNumber);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function requestClose(): void {
    if (parts.length > 1) setIsConfirmingStop(true);
    else onClose();
  }

  if (isConfirmingStop) {
    return (
      <ConfirmSheet
        title={t('backup.parts.stop.title')}
        message={t('backup.parts.stop.message')}
        confirmLabel={t('backup.parts.stop.confirm')}
        cancelLabel={t('backup.parts.stop.cancel')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingStop(false)}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('backup.parts.title', { addedCount: parts.length, partCount })}
      message={t('backup.parts.message')}
      confirmLabel={t('backup.parts.add')}
      onConfirm={onAddPart}
      onClose={requestClose}
    >
      <PartGrid
        partCount={partCount}
        doneNumbers={addedNumbers}
        getLabel={(partNumber, isDone) =>
          t(isDone ? 'backup.parts.partDone' : 'backup.parts.partPending', { partNumber })
        }
      />
      <Notice
        title={formatMissingParts(listMissingPartNumbers(partCount, addedNumbers))}
        tint="secondary"
      />
    </ConfirmSheet>
  );
}
