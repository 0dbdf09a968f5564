import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../../components/ui';
import type { Recovery } from '../../store/recovery';

interface RecoveryScreenProps {
  recovery: Recovery;
  onReload(): Promise<void>;
}

export function RecoveryScreen({ onReload }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration={<Icon name="medkit-outline" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('settings.recovery.title')}
        message={t('settings.recovery.message')}
        action={{ label: t('settings.recovery.retry'), onPress: onReload }}
      />
    </Screen>
  );
}
