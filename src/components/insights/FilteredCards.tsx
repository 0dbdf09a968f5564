import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilteredInsights } from '../../domain/insights/filteredInsights';
import { SITUATIONS } from '../../domain/insights/situations';
import { STAGE_GROUPS } from '../../domain/insights/splits';
import { HANDS } from '../../domain/opponent/opponent';
import { BoutsCard } from './BoutsCard';
import { HeadToHeadCard } from './HeadToHeadCard';
import { WeaponsCard } from './WeaponsCard';
import { WinRatesCard } from './WinRatesCard';

interface FilteredCardsProps {
  insights: FilteredInsights;
}

/** The cards that the period, weapon and stage filters apply to. */
export const FilteredCards = memo(function FilteredCards({ insights }: FilteredCardsProps) {
  const { t } = useTranslation();
  return (
    <>
      <BoutsCard totals={insights.totals} />
      <WeaponsCard shares={insights.weaponShares} logCount={insights.logCount} />
      <HeadToHeadCard headToHeads={insights.headToHeads} />
      <WinRatesCard
        title={t('insights.situations.title')}
        detail={t('insights.situations.detail', { count: insights.sequenceCount })}
        rows={SITUATIONS.map((situation) => ({
          label: t(`insights.situations.${situation}`),
          record: insights.recordBySituation[situation],
        }))}
        emptyState={{ icon: 'flash-outline', message: t('insights.situations.empty') }}
      />
      <WinRatesCard
        title={t('insights.stageGroups.title')}
        detail={t('insights.bouts.winRate')}
        rows={STAGE_GROUPS.map((group) => ({
          label: t(`insights.stageGroups.${group}`),
          record: insights.recordByStageGroup[group],
        }))}
        emptyState={{ icon: 'podium-outline', message: t('insights.stageGroups.empty') }}
      />
      <WinRatesCard
        title={t('insights.hands.title')}
        detail={t('insights.bouts.winRate')}
        rows={HANDS.map((hand) => ({
          label: t(`insights.hands.${hand}`),
          record: insights.recordByHand[hand],
        }))}
        emptyState={{ icon: 'hand-left-outline', message: t('insights.hands.empty') }}
      />
    </>
  );
});
