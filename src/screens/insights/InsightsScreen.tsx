import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InsightsContent } from '../../components/insights/InsightsContent';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, Icon, IconButton, ILLUSTRATION_SIZE } from '../../components/ui';
import { useFocusedLogbook } from '../../hooks/useAppStore';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logs, opponents } = useFocusedLogbook();
  return (
    <Screen>
      <TabHeader title={t('insights.title')}>
        {opponents.length > 0 && (
          <IconButton
            icon="people-outline"
            label={t('opponents.title')}
            onPress={() => navigation.navigate('Opponents')}
          />
        )}
      </TabHeader>
      {logs.length > 0 ? (
        <InsightsContent logs={logs} opponents={opponents} />
      ) : (
        <EmptyState
          illustration={
            <Icon name="stats-chart-outline" size={ILLUSTRATION_SIZE} color="primary" />
          }
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
          action={{
            label: t('insights.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Scorer' }),
          }}
        />
      )}
    </Screen>
  );
}
