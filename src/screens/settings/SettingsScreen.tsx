import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
    </Screen>
  );
}
