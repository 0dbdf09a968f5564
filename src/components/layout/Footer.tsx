import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SCREEN_MARGIN, spacing, useTheme } from '../../theme';
import { useBottomInset } from './useBottomInset';

/** A row of main actions pinned to the bottom of a screen. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View
      {...props}
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.background, borderColor: colors.outline },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
  },
});
