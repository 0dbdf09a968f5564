import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Button, IconButton, Text } from '../ui';

interface SessionHeaderProps {
  title: string;
  subtitle: string;
  onFinish?(): void;
}

export function SessionHeader({ title, subtitle, onFinish }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        variant="secondary"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {onFinish && (
        <Button
          label={t('training.session.finish')}
          variant="secondary"
          size="small"
          onPress={onFinish}
          style={styles.finishButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
  finishButton: { borderRadius: radii.pill },
});
