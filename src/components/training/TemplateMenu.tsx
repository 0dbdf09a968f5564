import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/training/template';
import { showToast } from '../../hooks/showToast';
import { useActions } from '../../hooks/useAppStore';
import { ActionSheet } from '../ui';

interface TemplateMenuProps {
  template: Template;
  onDelete(): void;
  onClose(): void;
}

export function TemplateMenu({ template, onDelete, onClose }: TemplateMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateTemplate } = useActions();

  function handleEdit(): void {
    navigation.navigate('TemplateEditor', { templateId: template.id });
  }

  async function handleDuplicate(): Promise<void> {
    if (await duplicateTemplate(template)) showToast('success', t('training.list.duplicated'));
  }

  return (
    <ActionSheet
      title={template.name}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: handleEdit },
        { label: t('training.duplicate'), icon: 'copy-outline', onPress: handleDuplicate },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
