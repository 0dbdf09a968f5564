import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
