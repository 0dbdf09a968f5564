import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import type { WeekRatings } from '../../domain/insights/ratingTrend';
import { RATING_NAMES, RATING_RANGE, type RatingName } from '../../domain/log/log';
import { MAX_FIGURE_SCALE, spacing, useTheme, type ColorName } from '../../theme';
import { Text } from '../ui';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 16;
const AXIS_VALUES = [5, 4, 3, 2, 1];
const AXIS_STEP_HEIGHT = PLOT_HEIGHT / AXIS_VALUES.length;

interface SeriesStyle {
  color: ColorName;
  textColor: ColorName;
  /** Decreases in drawing order, so that equal ratings show as concentric rings. */
  pointRadius: number;
}

export const RATING_SERIES: Record<RatingName, SeriesStyle> = {
  footwork: { color: 'accent', textColor: 'primary', pointRadius: 5.5 },
  attack: { color: 'secondary', textColor: 'secondary', pointRadius: 4.25 },
  defence: { color: 'tertiary', textColor: 'tertiary', pointRadius: 3 },
};

interface RatingTrendChartProps {
  weeks: readonly WeekRatings[];
}

function Plot({ weeks }: RatingTrendChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <CartesianChart
      data={weeks.map((week, weekIndex) => ({ ...week, weekIndex }))}
      xKey="weekIndex"
      yKeys={[...RATING_NAMES]}
      domain={{ x: [-0.5, weeks.length - 0.5], y: [RATING_RANGE.min, RATING_RANGE.max] }}
      padding={{ top: AXIS_STEP_HEIGHT / 2, bottom: AXIS_STEP_HEIGHT / 2 }}
      yAxis={[{ tickValues: AXIS_VALUES, lineColor: colors.outline, lineWidth: 1 }]}
      // Children are clipped to the domain, which would halve a point at the lowest or top rating.
      renderOutside={({ points }) =>
        RATING_NAMES.map((name) => {
          const { color, pointRadius } = RATING_SERIES[name];
          return (
            <Fragment key={name}>
              <Line
                points={points[name]}
                color={colors[color]}
                strokeWidth={2}
                strokeJoin="round"
              />
              <Scatter points={points[name]} color={colors[color]} radius={pointRadius} />
            </Fragment>
          );
        })
      }
    >
      {() => null}
    </CartesianChart>
  );
}

/** The three rating lines above a table of their values, with one column for each week. */
export function RatingTrendChart({ weeks }: RatingTrendChartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.axis, styles.axisValues]}>
          {AXIS_VALUES.map((value) => (
            <Text key={value} variant="caption" color="onSurfaceVariant">
              {value}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <Plot weeks={weeks} />
        </View>
      </View>
      <View style={[styles.row, styles.dates]}>
        {weeks.map(({ weekStartMs }, weekIndex) => {
          const previousWeek = weeks[weekIndex - 1];
          const isNewMonth = !previousWeek || !isSameMonth(previousWeek.weekStartMs, weekStartMs);
          return (
            <Text
              key={weekStartMs}
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              style={styles.cell}
            >
              {format(weekStartMs, isNewMonth ? 'd\nMMM' : 'd')}
            </Text>
          );
        })}
      </View>
      {RATING_NAMES.map((name) => {
        const { textColor } = RATING_SERIES[name];
        return (
          <View key={name} style={styles.row}>
            <Text variant="badge" color={textColor} style={styles.axis}>
              {t(`insights.ratings.initials.${name}`)}
            </Text>
            {weeks.map((week) => (
              <Text
                key={week.weekStartMs}
                variant="badge"
                color={week[name] === null ? 'onSurfaceVariant' : textColor}
                align="center"
                style={styles.cell}
              >
                {week[name]?.toFixed(1) ?? t('insights.noValue')}
              </Text>
            ))}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  axis: { width: AXIS_WIDTH },
  axisValues: { height: PLOT_HEIGHT, justifyContent: 'space-around' },
  plot: { flex: 1, height: PLOT_HEIGHT },
  dates: { marginLeft: AXIS_WIDTH, marginTop: -spacing.xs, marginBottom: spacing.xs },
  cell: { flex: 1 },
});
