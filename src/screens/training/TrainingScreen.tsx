import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../components/common/Glyph';
import { Screen, TabHeader } from '../../components/layout';
import { EmptyState, ILLUSTRATION_SIZE } from '../../components/ui';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('training.title')} />
      <EmptyState
        illustration={<Glyph name="weapon" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('training.empty.title')}
        message={t('training.empty.message')}
        action={{
          label: t('training.empty.action'),
          onPress: () => navigation.navigate('TemplateEditor'),
        }}
      />
    </Screen>
  );
}
