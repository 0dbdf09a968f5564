import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line, Scatter, type PointsArray } from 'victory-native';
import type { WeekRatings } from '../../domain/insights/ratingTrend';
import { RATING_NAMES, RATING_RANGE, type RatingName } from '../../domain/log/log';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import { RATING_COLORS } from './ratingColors';

export const AXIS_WIDTH = 16;
const AXIS_VALUES = [5, 4, 3, 2, 1];
/** Fits an axis label at the maximum text scale. */
const AXIS_STEP_HEIGHT = 26;
const POINT_RADIUS = 4;
const LINE_WIDTH = 2;

/** Horizontal offsets, so that equal ratings do not hide one another. */
const SERIES_OFFSETS: Record<RatingName, number> = { footwork: -4, attack: 0, defence: 4 };

/** One line for each rating, with one equal column for each of `weeks` after the y axis. */
export function RatingLines({ weeks }: { weeks: readonly WeekRatings[] }): ReactElement {
  const { colors } = useTheme();

  function renderSeries(name: RatingName, weekPoints: PointsArray): ReactElement {
    const color = colors[RATING_COLORS[name].line];
    const points = weekPoints.map((point) => ({ ...point, x: point.x + SERIES_OFFSETS[name] }));
    return (
      <Fragment key={name}>
        <Line points={points} color={color} strokeWidth={LINE_WIDTH} connectMissingData={false} />
        <Scatter points={points} color={color} radius={POINT_RADIUS} />
        <Scatter points={points} color={colors.surface} radius={POINT_RADIUS - LINE_WIDTH} />
      </Fragment>
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.axis}>
        {AXIS_VALUES.map((value) => (
          <Text key={value} variant="caption" color="onSurfaceVariant">
            {value}
          </Text>
        ))}
      </View>
      <CartesianChart
        data={weeks.map((week, weekIndex) => ({ ...week, weekIndex }))}
        xKey="weekIndex"
        yKeys={[...RATING_NAMES]}
        domain={{ x: [-0.5, weeks.length - 0.5], y: [RATING_RANGE.min, RATING_RANGE.max] }}
        padding={{ top: AXIS_STEP_HEIGHT / 2, bottom: AXIS_STEP_HEIGHT / 2 }}
        yAxis={[{ tickValues: AXIS_VALUES, lineColor: colors.outline, lineWidth: 1 }]}
        // Children are clipped to the domain, which would halve a point at either end of the axis.
        renderOutside={({ points }) => RATING_NAMES.map((name) => renderSeries(name, points[name]))}
      >
        {() => null}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: AXIS_VALUES.length * AXIS_STEP_HEIGHT },
  axis: { justifyContent: 'space-around', width: AXIS_WIDTH },
});
