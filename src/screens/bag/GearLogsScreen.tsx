import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';
import { LogList } from '../../components/log/LogList';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../../components/ui';
import { getLogsWithItem } from '../../domain/gear/history';
import { findById } from '../../domain/records';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';

export function GearLogsScreen({ navigation, route }: ScreenProps<'GearLogs'>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { gear, logs } = useFocusedLogbook();
  const itemLogs = useMemo(() => getLogsWithItem(logs, itemId), [logs, itemId]);
  return (
    <Screen>
      <StackHeader title={findById(gear, itemId)?.name ?? t('bag.detail.logs')} />
      {itemLogs.length > 0 ? (
        <LogList logs={itemLogs} />
      ) : (
        <EmptyState
          illustration={<Icon name="reader-outline" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('bag.logs.emptyTitle')}
          message={t('bag.logs.emptyMessage')}
          action={{ label: t('bag.logs.emptyAction'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
