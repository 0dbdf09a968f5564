import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useScorerLayout } from './useScorerLayout';

export function ControlRow({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { gap } = useScorerLayout();
  return <View style={[rowStyles.row, { gap }, style]}>{children}</View>;
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
