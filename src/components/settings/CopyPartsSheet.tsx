import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingPartNumbers } from '../../domain/backup/compactPart';
import { Button, Sheet } from '../ui';
import { PartGrid } from './PartGrid';

interface CopyPartsSheetProps {
  partCount: number;
  copiedNumbers: readonly number[];
  onCopyPart(partNumber: number): Promise<void>;
  onClose(): void;
}

/** A double tap would otherwise replace a part on the clipboard before it is pasted. */
const REPEAT_PRESS_DELAY_MS = 600;

export function CopyPartsSheet({
  partCount,
  copiedNumbers,
  onCopyPart,
  onClose,
}: CopyPartsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [nextNumber] = listMissingPartNumbers(partCount, copiedNumbers);

  async function copyNextPart(partNumber: number): Promise<void> {
    await onCopyPart(partNumber);
    await new Promise((resolve) => setTimeout(resolve, REPEAT_PRESS_DELAY_MS));
  }

  return (
    <Sheet
      title={t('backup.compact.title', { count: partCount })}
      message={t('backup.compact.message')}
      footer={
        nextNumber === undefined ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('backup.compact.copyNext', { partNumber: nextNumber, partCount })}
            icon="copy-outline"
            onPress={() => copyNextPart(nextNumber)}
          />
        )
      }
      onClose={onClose}
    >
      <PartGrid
        partCount={partCount}
        doneNumbers={copiedNumbers}
        getLabel={(partNumber, isDone) =>
          t(isDone ? 'backup.compact.partDone' : 'backup.compact.partPending', { partNumber })
        }
        onPress={onCopyPart}
      />
    </Sheet>
  );
}
