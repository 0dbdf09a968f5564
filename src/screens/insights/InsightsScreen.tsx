import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('insights.title')} />
      <EmptyState
        illustration={<Glyph name="foil" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('insights.empty.title')}
        message={t('insights.empty.message')}
        action={{
          label: t('insights.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Scorer' }),
        }}
      />
    </Screen>
  );
}
