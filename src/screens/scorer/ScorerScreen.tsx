import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';

export function ScorerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('scorer.title')} />
      <EmptyState
        illustration={<Glyph name="weapon" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('scorer.empty.title')}
        message={t('scorer.empty.message')}
        action={{
          label: t('scorer.empty.action'),
          onPress: () => navigation.navigate('ResultEntry'),
        }}
      />
    </Screen>
  );
}
