import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import type { DayActivity } from '../../domain/insights/activity';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

const MAX_BAR_HEIGHT = 90;
const MIN_BAR_HEIGHT = 4;
const BAR_CORNERS = {
  topLeft: radii.marker,
  topRight: radii.marker,
  bottomLeft: radii.marker,
  bottomRight: radii.marker,
};

/** One bar for each of `days`, in equal columns, with its minutes above it. */
export function ActivityBars({ days }: { days: readonly DayActivity[] }): ReactElement {
  const { colors } = useTheme();
  const maxMinutes = Math.max(1, ...days.map((day) => day.minutes));
  // victory-native rounds its y domain outwards. Ratios keep it at [0, 1], so the labels align.
  const bars = days.map(({ minutes }, dayIndex) => ({
    dayIndex,
    minutes,
    heightRatio: Math.max(minutes / maxMinutes, MIN_BAR_HEIGHT / MAX_BAR_HEIGHT),
  }));

  function getBarColor(dayIndex: number): string {
    if (days[dayIndex]?.minutes === 0) return colors.surfaceVariant;
    return dayIndex === days.length - 1 ? colors.primary : colors.accent;
  }

  return (
    <View style={styles.columns}>
      <View style={styles.plot}>
        <CartesianChart
          data={bars}
          xKey="dayIndex"
          yKeys={['heightRatio']}
          domain={{ x: [-0.5, days.length - 0.5], y: [0, 1] }}
          yAxis={[{ lineWidth: 0 }]}
        >
          {({ points, chartBounds }) =>
            points.heightRatio.map((point, dayIndex) => (
              <Bar
                key={dayIndex}
                points={[point]}
                chartBounds={chartBounds}
                barCount={days.length}
                innerPadding={0.2}
                roundedCorners={BAR_CORNERS}
                color={getBarColor(dayIndex)}
              />
            ))
          }
        </CartesianChart>
      </View>
      {bars.map(({ dayIndex, minutes, heightRatio }) => (
        <Text
          key={dayIndex}
          variant="label"
          align="center"
          numberOfLines={1}
          style={[styles.value, { marginBottom: heightRatio * MAX_BAR_HEIGHT + spacing.xs }]}
        >
          {minutes > 0 && minutes}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  plot: { position: 'absolute', left: 0, right: 0, bottom: 0, height: MAX_BAR_HEIGHT },
  value: { flex: 1 },
});
