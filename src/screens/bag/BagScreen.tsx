import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';

export function BagScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('bag.title')} />
      <EmptyState
        illustration={<Glyph name="mask" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('bag.empty.title')}
        message={t('bag.empty.message')}
        action={{ label: t('bag.empty.action'), onPress: () => navigation.navigate('GearEditor') }}
      />
    </Screen>
  );
}
