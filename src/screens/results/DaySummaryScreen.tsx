import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';

export function DaySummaryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('results.title')} />
    </Screen>
  );
}
