import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton, Text } from '../ui';

interface StackHeaderProps {
  title: string;
  /** Editors show a close icon; other screens show a back arrow. */
  exit?: 'back' | 'close';
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, exit = 'back', children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${exit}`)}
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
