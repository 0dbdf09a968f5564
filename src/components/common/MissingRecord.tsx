import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../layout';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../ui';

/** Replaces a screen whose record was deleted from another screen above it. */
export function MissingRecord({ kind }: { kind: 'log' | 'opponent' | 'gear' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t(`common.missing.${kind}.header`)} />
      <EmptyState
        illustration={<Icon name="trash-outline" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t(`common.missing.${kind}.title`)}
        message={t(`common.missing.${kind}.message`)}
        action={{ label: t('common.missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
