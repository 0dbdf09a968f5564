import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('log.title')} />
      <EmptyState
        illustration={<Glyph name="epee" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('log.empty.title')}
        message={t('log.empty.message')}
        action={{
          label: t('log.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Scorer' }),
        }}
      />
    </Screen>
  );
}
