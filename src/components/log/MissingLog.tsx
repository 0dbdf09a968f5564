import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../layout';
import { EmptyState, Icon, ILLUSTRATION_SIZE } from '../ui';

/** Replaces a screen whose log was deleted from another screen above it. */
export function MissingLog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t('log.title')} />
      <EmptyState
        illustration={<Icon name="trash-outline" size={ILLUSTRATION_SIZE} color="primary" />}
        title={t('log.detail.missing.title')}
        message={t('log.detail.missing.message')}
        action={{ label: t('log.detail.missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
