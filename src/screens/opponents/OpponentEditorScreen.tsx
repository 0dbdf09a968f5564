import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';

export function OpponentEditorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('opponents.title')} />
    </Screen>
  );
}
