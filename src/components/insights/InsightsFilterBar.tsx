import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEAPONS } from '../../domain/fields';
import { PERIODS, type InsightsFilter } from '../../domain/insights/filter';
import { STAGES } from '../../domain/log/log';
import { SCREEN_MARGIN, spacing, useTheme } from '../../theme';
import { buildOptions, ChipScroller, MenuChip } from '../ui';

interface InsightsFilterBarProps {
  filter: InsightsFilter;
  onChange(filter: InsightsFilter): void;
}

export function InsightsFilterBar({ filter, onChange }: InsightsFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.background }]}>
      <ChipScroller>
        <MenuChip
          label={t('insights.filters.period')}
          options={[
            { value: null, label: t('insights.filters.allTime') },
            ...buildOptions(PERIODS, (period) => t(`insights.filters.periods.${period}`)),
          ]}
          value={filter.period}
          isSelected={filter.period !== null}
          onChange={(period) => onChange({ ...filter, period })}
        />
        <MenuChip
          label={t('fencing.weapon')}
          options={[
            { value: null, label: t('insights.filters.allWeapons') },
            ...buildOptions(WEAPONS, (weapon) => t(`fencing.weapons.${weapon}`)),
          ]}
          value={filter.weapon}
          isSelected={filter.weapon !== null}
          onChange={(weapon) => onChange({ ...filter, weapon })}
        />
        <MenuChip
          label={t('fencing.stage')}
          options={[
            { value: null, label: t('insights.filters.allStages') },
            ...buildOptions(STAGES, (stage) => t(`fencing.stages.${stage}`)),
          ]}
          value={filter.stage}
          isSelected={filter.stage !== null}
          onChange={(stage) => onChange({ ...filter, stage })}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
