import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...props}
    />
  );
}

interface CardHeaderProps {
  title: string;
  detail?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function CardHeader({ title, detail, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
