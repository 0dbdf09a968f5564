import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/training/template';
import { useActions } from '../../hooks/useAppStore';
import { useOpenSessionLog } from '../../hooks/useOpenSessionLog';
import { useSessionStatus } from '../../hooks/useSession';
import { ActionSheet } from '../ui';

interface OpenSessionSheetProps {
  /** The template that the user wants to run instead. */
  template: Template;
  onClose(): void;
}

/** Asks what to do with the open session before another one can start. */
export function OpenSessionSheet({
  template,
  onClose,
}: OpenSessionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendSessionCommand, discardSession } = useActions();
  const openSessionLog = useOpenSessionLog();
  const status = useSessionStatus();
  if (!status) return null;
  const isEnded = status.state === 'ended';

  function handleDiscard(): void {
    discardSession();
    navigation.navigate('SessionRun', { templateId: template.id });
  }

  return (
    <ActionSheet
      title={t('training.conflict.title', { name: status.templateName })}
      message={t('training.conflict.message', { name: template.name })}
      actions={[
        {
          label: t('training.conflict.return'),
          icon: 'return-down-back-outline',
          onPress: () => navigation.navigate('SessionRun'),
        },
        {
          label: t(isEnded ? 'training.conflict.log' : 'training.conflict.finish'),
          icon: 'reader-outline',
          onPress: isEnded ? openSessionLog : () => sendSessionCommand('finish'),
        },
        {
          label: t('training.conflict.discard'),
          detail: t('training.conflict.discardDetail'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: handleDiscard,
        },
      ]}
      onClose={onClose}
    />
  );
}
