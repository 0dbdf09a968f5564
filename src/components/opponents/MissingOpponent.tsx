import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../layout';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../ui';

/** Replaces a screen whose opponent was deleted or merged from another screen above it. */
export function MissingOpponent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t('opponents.detail.title')} />
      <EmptyState
        illustration={<Icon name="person-outline" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('opponents.missing.title')}
        message={t('opponents.missing.message')}
        action={{ label: t('opponents.missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
