import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../../theme';

const BAR_HEIGHT = 8;

export interface BarSegment {
  count: number;
  color: ColorName;
}

/** A horizontal bar divided in proportion to the counts of `segments`. */
export function ProportionBar({ segments }: { segments: readonly BarSegment[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ count, color }, segmentIndex) => (
          <View
            key={segmentIndex}
            style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: BAR_HEIGHT },
  segment: { minWidth: BAR_HEIGHT / 2, borderRadius: radii.pill },
});
