import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { calculateRecentActivity } from '../../domain/insights/activity';
import { EMPTY_INSIGHTS_FILTER } from '../../domain/insights/filter';
import { calculateFilteredInsights } from '../../domain/insights/filteredInsights';
import { calculateRatingTrend } from '../../domain/insights/ratingTrend';
import { buildSituationIndex } from '../../domain/insights/situations';
import type { Logbook } from '../../domain/logbook';
import { useServices } from '../../hooks/useServices';
import { useTodayMs } from '../../hooks/useTodayMs';
import { spacing } from '../../theme';
import { CONTENT_STYLE } from '../layout/ScrollContent';
import { Button, SectionHeader } from '../ui';
import { ActivityCard } from './ActivityCard';
import { EmptyCard } from './EmptyCard';
import { FilteredCards } from './FilteredCards';
import { InsightsFilterBar } from './InsightsFilterBar';
import { RatingTrendCard } from './RatingTrendCard';

const FILTER_BAR_INDEX = 1;

/** The pinned filter bar applies to the Results section. The other two cards ignore it. */
export function InsightsContent({
  logs,
  opponents,
}: Pick<Logbook, 'logs' | 'opponents'>): ReactElement {
  const { t } = useTranslation();
  const { weekStartsOn } = useServices().calendar;
  const todayMs = useTodayMs();
  const [filter, setFilter] = useState(EMPTY_INSIGHTS_FILTER);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const activity = useMemo(() => calculateRecentActivity(logs, todayMs), [logs, todayMs]);
  const weeks = useMemo(
    () => calculateRatingTrend(logs, todayMs, weekStartsOn),
    [logs, todayMs, weekStartsOn],
  );
  const situationIndex = useMemo(() => buildSituationIndex(logs), [logs]);
  const insights = useMemo(
    () => calculateFilteredInsights({ logs, opponents, situationIndex }, filter, todayMs),
    [logs, opponents, situationIndex, filter, todayMs],
  );

  // Without bouts most result cards are empty, so the self-ratings precede them.
  const hasBouts = logs.some((log) => log.kind === 'bout');
  const logCountText = t('insights.logCount', { count: logs.length });
  const matchCountText = t('insights.filters.matchCount', {
    matchCount: insights.logCount,
    logs: logCountText,
  });
  return (
    <ScrollView ref={scrollRef} stickyHeaderIndices={[FILTER_BAR_INDEX]}>
      <View style={[CONTENT_STYLE, styles.aboveFilterBar]}>
        <ActivityCard activity={activity} />
        {!hasBouts && <RatingTrendCard weeks={weeks} />}
        <SectionHeader
          title={t('insights.filters.title')}
          detail={insights.logCount < logs.length ? matchCountText : logCountText}
        />
      </View>
      <InsightsFilterBar filter={filter} onChange={setFilter} />
      <View style={CONTENT_STYLE}>
        {insights.logCount > 0 ? (
          <FilteredCards insights={insights} />
        ) : (
          <EmptyCard
            title={t('insights.filters.noMatch.title')}
            icon="funnel-outline"
            message={t('insights.filters.noMatch.message')}
          >
            <Button
              label={t('insights.filters.noMatch.action')}
              variant="secondary"
              size="small"
              onPress={() => setFilter(EMPTY_INSIGHTS_FILTER)}
            />
          </EmptyCard>
        )}
        {hasBouts && (
          <>
            <SectionHeader
              title={t('insights.ratings.period')}
              detail={t('insights.ratings.unfiltered')}
            />
            <RatingTrendCard weeks={weeks} />
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  aboveFilterBar: { paddingBottom: spacing.xs },
});
