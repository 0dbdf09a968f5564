import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ChartFigureProps {
  /** Every value of the chart as text. A screen reader announces it instead of `children`. */
  summary: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A chart and its labels as one image. Touches pass through it to the scroll view. */
export function ChartFigure({ summary, style, children }: ChartFigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={summary} style={[styles.figure, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { pointerEvents: 'box-only' },
});
