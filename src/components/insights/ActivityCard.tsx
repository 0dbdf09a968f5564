import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActivityTotals, DayActivity, RecentActivity } from '../../domain/insights/activity';
import { joinDetails } from '../../i18n/formatList';
import { formatMinutes } from '../../i18n/formatNumber';
import { radii, spacing, tints, useTheme } from '../../theme';
import { Card, CardHeader, Text } from '../ui';
import { ActivityBars } from './ActivityBars';
import { ChartFigure } from './ChartFigure';
import { EmptyCard } from './EmptyCard';
import { Legend } from './Legend';

function DayLabels({ day, isToday }: { day: DayActivity; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = tints[day.sessionCount > 0 ? 'secondary' : 'neutral'];
  return (
    <View style={styles.day}>
      <Text
        variant={isToday ? 'label' : 'caption'}
        color={isToday ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {format(day.dayStartMs, 'EEE')}
      </Text>
      <View style={[styles.sessionCount, { backgroundColor: colors[background] }]}>
        <Text variant="badge" color={foreground} align="center" numberOfLines={1}>
          {day.sessionCount > 0 ? day.sessionCount : t('insights.noValue')}
        </Text>
      </View>
    </View>
  );
}

interface ActivityCardProps {
  activity: RecentActivity;
}

export const ActivityCard = memo(function ActivityCard({ activity }: ActivityCardProps) {
  const { t } = useTranslation();
  const { days } = activity;
  const title = t('insights.activity.title');
  if (activity.sessionCount === 0) {
    return (
      <EmptyCard title={title} icon="calendar-outline" message={t('insights.activity.empty')} />
    );
  }

  function formatTotals({ sessionCount, minutes }: ActivityTotals): string {
    return joinDetails([
      t('insights.activity.sessionCount', { count: sessionCount }),
      minutes > 0 && formatMinutes(minutes),
    ]);
  }

  const daySummaries = days.map((day) =>
    t('common.labelledValue', { label: format(day.dayStartMs, 'EEEE'), value: formatTotals(day) }),
  );
  return (
    <Card>
      <CardHeader title={title} detail={formatTotals(activity)} />
      <ChartFigure
        summary={t('insights.activity.summary', { days: daySummaries.join('. ') })}
        style={styles.figure}
      >
        <ActivityBars days={days} />
        <View style={styles.days}>
          {days.map((day) => (
            <DayLabels key={day.dayStartMs} day={day} isToday={day === days.at(-1)} />
          ))}
        </View>
      </ChartFigure>
      <Legend
        items={[
          { label: t('insights.activity.minutes'), color: 'accent' },
          { label: t('insights.activity.sessions'), color: 'secondary' },
        ]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The negative margin offsets the padding of the outer columns, so the bars align with the title.
  figure: { gap: spacing.xs, marginHorizontal: -spacing.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  sessionCount: { width: '80%', paddingVertical: 3, borderRadius: radii.pill },
});
