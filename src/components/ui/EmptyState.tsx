import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useIsCompactScreen } from './useIsCompactScreen';

/** The size of the glyph or icon passed as `illustration`. */
export const ILLUSTRATION_SIZE = 88;

interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface EmptyStateProps {
  illustration: ReactNode;
  /** Shown between the illustration and the title. */
  decoration?: ReactNode;
  title: string;
  message: string;
  action: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  illustration,
  decoration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const diameter = useIsCompactScreen() ? 156 : 204;
  const circleStyle = [styles.circle, { backgroundColor: colors.primaryContainer }];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.illustration, { width: diameter, height: diameter }]}>
        <View style={[circleStyle, styles.outerCircle]} />
        <View style={[circleStyle, styles.innerCircle]}>{illustration}</View>
      </View>
      {decoration}
      <View style={styles.group}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.group}>
        <Button {...action} />
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  illustration: { alignSelf: 'center' },
  circle: { position: 'absolute', borderRadius: radii.pill },
  outerCircle: { inset: 0, opacity: 0.45 },
  innerCircle: { inset: '9%', alignItems: 'center', justifyContent: 'center' },
  group: { gap: spacing.sm },
});
