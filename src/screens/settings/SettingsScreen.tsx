import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent, StackHeader } from '../../components/layout';
import { AboutSection } from '../../components/settings/AboutSection';
import { BackupSection } from '../../components/settings/BackupSection';
import { DeleteAllDataRow } from '../../components/settings/DeleteAllDataRow';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { RowGroup, SectionHeader } from '../../components/ui';
import { showToast } from '../../hooks/showToast';
import { useActions } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();

  async function deleteAllData(): Promise<void> {
    if (!(await actions.deleteAllData())) return;
    // New routes also discard the state of the tabs, such as filters and typed names.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast('success', t('settings.deleteAll.done'));
  }

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <BackupSection />
        <PreferencesSection />
        <SectionHeader title={t('settings.data')} />
        <RowGroup>
          <DeleteAllDataRow onDelete={deleteAllData} />
        </RowGroup>
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
