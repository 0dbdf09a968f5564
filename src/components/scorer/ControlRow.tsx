import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useScorerLayout } from './useScorerLayout';

export function ControlRow({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { gap } = useScorerLayout();
  return <View style={[styles.row, { gap }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
