import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

interface TabHeaderProps {
  title: string;
  addAction?: { label: string; onPress(): void };
  /** Controls between the title and the settings button. */
  children?: ReactNode;
}

export function TabHeader({ title, addAction, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
      <SettingsButton />
      {addAction && <IconButton icon="add" variant="primary" {...addAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
