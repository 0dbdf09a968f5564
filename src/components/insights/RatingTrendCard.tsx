import { format } from 'date-fns/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRatings, type WeekRatings } from '../../domain/insights/ratingTrend';
import { RATING_NAMES } from '../../domain/log/log';
import { Card, CardHeader } from '../ui';
import { ChartFigure } from './ChartFigure';
import { EmptyCard } from './EmptyCard';
import { Legend } from './Legend';
import { RATING_COLORS } from './ratingColors';
import { RatingLines } from './RatingLines';
import { RatingTable } from './RatingTable';

interface RatingTrendCardProps {
  weeks: readonly WeekRatings[];
}

export const RatingTrendCard = memo(function RatingTrendCard({ weeks }: RatingTrendCardProps) {
  const { t } = useTranslation();
  const title = t('insights.ratings.title');
  if (!weeks.some(hasRatings)) {
    return (
      <EmptyCard title={title} icon="analytics-outline" message={t('insights.ratings.empty')} />
    );
  }

  function formatWeek(week: WeekRatings): string {
    const ratings = RATING_NAMES.flatMap((name) => {
      const mean = week[name];
      return mean === null ? [] : `${t(`fencing.ratings.${name}`)} ${mean.toFixed(1)}`;
    });
    return t('insights.ratings.week', {
      date: format(week.weekStartMs, 'd MMMM'),
      ratings: ratings.join(', ') || t('insights.ratings.notRated'),
    });
  }

  return (
    <Card>
      <CardHeader title={title} detail={t('insights.ratings.detail')} />
      <ChartFigure
        summary={t('insights.ratings.summary', { weeks: weeks.map(formatWeek).join('. ') })}
      >
        <RatingLines weeks={weeks} />
        <RatingTable weeks={weeks} />
      </ChartFigure>
      <Legend
        items={RATING_NAMES.map((name) => ({
          label: t(`fencing.ratings.${name}`),
          color: RATING_COLORS[name].line,
        }))}
      />
    </Card>
  );
});
