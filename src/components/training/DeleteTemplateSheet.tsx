import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/training/template';
import { showToast } from '../../hooks/showToast';
import { useActions } from '../../hooks/useAppStore';
import { ConfirmSheet } from '../ui';

interface DeleteTemplateSheetProps {
  template: Template;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteTemplateSheet({
  template,
  onDeleted,
  onClose,
}: DeleteTemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deleteTemplate } = useActions();

  async function handleConfirm(): Promise<void> {
    if (!(await deleteTemplate(template.id))) return;
    showToast('success', t('training.deleteTemplate.done'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('training.deleteTemplate.title', { name: template.name })}
      message={t('training.deleteTemplate.message')}
      confirmLabel={t('training.deleteTemplate.confirm')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
