import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeekRatings } from '../../domain/insights/ratingTrend';
import { RATING_NAMES, type RatingName } from '../../domain/log/log';
import { MAX_FIGURE_SCALE } from '../../theme';
import { Text } from '../ui';
import { RATING_COLORS } from './ratingColors';
import { AXIS_WIDTH } from './RatingLines';

interface RatingTableProps {
  weeks: readonly WeekRatings[];
}

function RatingRow({ name, weeks }: RatingTableProps & { name: RatingName }): ReactElement {
  const { t } = useTranslation();
  const color = RATING_COLORS[name].text;
  return (
    <View style={styles.row}>
      <Text variant="badge" color={color} style={styles.rowHeader}>
        {t(`insights.ratings.initials.${name}`)}
      </Text>
      {weeks.map((week) => (
        <Text
          key={week.weekStartMs}
          variant="badge"
          color={week[name] === null ? 'onSurfaceVariant' : color}
          align="center"
          style={styles.cell}
        >
          {week[name]?.toFixed(1) ?? t('insights.noValue')}
        </Text>
      ))}
    </View>
  );
}

/** The week labels and the values of `RatingLines`, in the same columns. */
export function RatingTable({ weeks }: RatingTableProps): ReactElement {
  const labelledWeeks = weeks.filter((_, weekIndex) => weekIndex % 2 === 0);
  const halfColumnPercentage = 50 / weeks.length;
  return (
    <View style={styles.table}>
      <View style={styles.header}>
        {/* A label spans two columns. The offset centres it on the first of them. */}
        <View style={[styles.row, { right: `${halfColumnPercentage}%` }]}>
          {labelledWeeks.map(({ weekStartMs }) => (
            <Text
              key={weekStartMs}
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              style={styles.cell}
            >
              {format(weekStartMs, 'd MMM')}
            </Text>
          ))}
        </View>
      </View>
      {RATING_NAMES.map((name) => (
        <RatingRow key={name} name={name} weeks={weeks} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 2 },
  header: { marginLeft: AXIS_WIDTH, marginBottom: 2 },
  row: { flexDirection: 'row' },
  rowHeader: { width: AXIS_WIDTH },
  cell: { flex: 1 },
});
