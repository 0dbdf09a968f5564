import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { Touchable } from '../ui';

/** A secondary button whose children include coloured markers, which `Button` cannot show. */
export function MarkerButton(props: Omit<ComponentProps<typeof Touchable>, 'style'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: colors.surfaceVariant }]} />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
});
