import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';
import { OpponentBrowser } from '../../components/opponents/OpponentBrowser';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../../components/ui';
import { calculateHeadToHeads } from '../../domain/opponent/headToHead';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';

export function OpponentsScreen({ navigation }: ScreenProps<'Opponents'>): ReactElement {
  const { t } = useTranslation();
  const { logs, opponents } = useFocusedLogbook();
  const headToHeads = useMemo(() => calculateHeadToHeads(logs, opponents), [logs, opponents]);
  return (
    <Screen>
      <StackHeader title={t('opponents.title')} />
      {headToHeads.length > 0 ? (
        <OpponentBrowser headToHeads={headToHeads} />
      ) : (
        <EmptyState
          illustration={<Icon name="people-outline" size={ILLUSTRATION_SIZE} color="primary" />}
          title={t('opponents.empty.title')}
          message={t('opponents.empty.message')}
          action={{
            label: t('opponents.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Scorer' }),
          }}
        />
      )}
    </Screen>
  );
}
