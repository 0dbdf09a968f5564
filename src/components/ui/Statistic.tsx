import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
  variant?: 'figure' | 'figureLarge' | 'figureHero';
  align?: 'center';
}

/** A figure above its label. Siblings in a row share its width. */
export function Statistic({
  label,
  value,
  color,
  variant = 'figureLarge',
  align,
}: StatisticProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label, value })}
      style={styles.statistic}
    >
      <Text variant={variant} color={color} align={align} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align={align}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1 },
});
