import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/layout';
import { DeleteTemplateSheet } from '../../components/training/DeleteTemplateSheet';
import { NoTemplates } from '../../components/training/NoTemplates';
import { OpenSessionSheet } from '../../components/training/OpenSessionSheet';
import { SessionBanner } from '../../components/training/SessionBanner';
import { TemplateList } from '../../components/training/TemplateList';
import { TemplateMenu } from '../../components/training/TemplateMenu';
import type { Template } from '../../domain/training/template';
import { useFocusedLogbook, useStores } from '../../hooks/useAppStore';

interface OpenSheet {
  name: 'menu' | 'delete' | 'openSession';
  template: Template;
}

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templates, logs } = useFocusedLogbook();
  const { liveRecords } = useStores();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasTemplates = templates.length > 0;
  const addAction = {
    label: t('training.newTemplate'),
    onPress: () => navigation.navigate('TemplateEditor'),
  };

  function openTemplate(template: Template): void {
    const { liveSession } = liveRecords.getState();
    if (!liveSession) {
      navigation.navigate('SessionRun', { templateId: template.id });
    } else if (liveSession.templateId === template.id && !liveSession.isEnded) {
      navigation.navigate('SessionRun');
    } else {
      setSheet({ name: 'openSession', template });
    }
  }

  return (
    <Screen>
      <TabHeader title={t('training.title')} addAction={hasTemplates ? addAction : undefined} />
      <SessionBanner />
      {hasTemplates ? (
        <TemplateList
          templates={templates}
          logs={logs}
          onOpen={openTemplate}
          onOpenMenu={(template) => setSheet({ name: 'menu', template })}
        />
      ) : (
        <NoTemplates action={addAction} />
      )}
      {sheet?.name === 'menu' && (
        <TemplateMenu
          template={sheet.template}
          onDelete={() => setSheet({ ...sheet, name: 'delete' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'delete' && (
        <DeleteTemplateSheet
          template={sheet.template}
          onDeleted={closeSheet}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'openSession' && (
        <OpenSessionSheet template={sheet.template} onClose={closeSheet} />
      )}
    </Screen>
  );
}
