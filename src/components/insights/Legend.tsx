import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type ColorName } from '../../theme';
import { Dot, Text } from '../ui';

interface LegendProps {
  items: readonly { label: string; color: ColorName }[];
}

export function Legend({ items }: LegendProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <Dot color={colors[color]} />
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
