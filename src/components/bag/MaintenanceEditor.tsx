import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GearItem, Maintenance } from '../../domain/gear/gearItem';
import { isRepairOfBrokenItem } from '../../domain/gear/history';
import { findById, removeById, upsertRecord } from '../../domain/records';
import { useActions } from '../../hooks/useAppStore';
import { formatFullDate } from '../../i18n/formatDate';
import { ConfirmSheet } from '../ui';
import { MaintenanceFormSheet } from './MaintenanceFormSheet';

interface MaintenanceEditorProps {
  item: GearItem;
  /** An entry of `item`, or the initial values of a new one. */
  entry: Maintenance;
  onClose(): void;
}

/** The sheets that add, edit or delete one maintenance entry. */
export function MaintenanceEditor({ item, entry, onClose }: MaintenanceEditorProps): ReactElement {
  const { t } = useTranslation();
  const { saveGearItem } = useActions();
  const [step, setStep] = useState<'form' | 'confirmDelete' | 'reviewCondition'>('form');
  const isNewEntry = !findById(item.maintenance, entry.id);

  async function saveEntry(editedEntry: Maintenance): Promise<void> {
    const isSaved = await saveGearItem({
      ...item,
      maintenance: upsertRecord(item.maintenance, editedEntry),
    });
    if (!isSaved) return;
    if (isNewEntry && isRepairOfBrokenItem(item, editedEntry.action)) setStep('reviewCondition');
    else onClose();
  }

  async function updateItemAndClose(changes: Partial<GearItem>): Promise<void> {
    if (await saveGearItem({ ...item, ...changes })) onClose();
  }

  if (step === 'reviewCondition') {
    return (
      <ConfirmSheet
        title={t('bag.maintenance.repairedTitle')}
        message={t('bag.maintenance.repairedMessage', { name: item.name })}
        confirmLabel={t('bag.maintenance.setToGood')}
        cancelLabel={t('bag.maintenance.keepCondition')}
        onConfirm={() => updateItemAndClose({ condition: 'good' })}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <MaintenanceFormSheet
        entry={entry}
        onSave={saveEntry}
        onDelete={isNewEntry ? undefined : () => setStep('confirmDelete')}
        onClose={onClose}
      />
      {step === 'confirmDelete' && (
        <ConfirmSheet
          title={t('bag.maintenance.deleteTitle')}
          message={t('bag.maintenance.deleteMessage', {
            action: t(`bag.maintenance.actions.${entry.action}`),
            date: formatFullDate(entry.date),
          })}
          confirmLabel={t('bag.maintenance.delete')}
          isDestructive
          onConfirm={() =>
            updateItemAndClose({ maintenance: removeById(item.maintenance, entry.id) })
          }
          onClose={() => setStep('form')}
        />
      )}
    </>
  );
}
