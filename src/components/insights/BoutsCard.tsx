import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutTotals } from '../../domain/log/result';
import { formatSigned } from '../../i18n/formatNumber';
import { formatWinRate } from '../../i18n/formatPercentage';
import { spacing } from '../../theme';
import { getDifferentialColor } from '../common/resultColors';
import { Card, CardHeader, Statistic } from '../ui';
import { EmptyCard } from './EmptyCard';
import { Legend } from './Legend';
import { ProportionBar } from './ProportionBar';

const RESULT_SERIES = [
  { countName: 'winCount', color: 'accent' },
  { countName: 'drawCount', color: 'onSurfaceVariant' },
  { countName: 'lossCount', color: 'error' },
] as const;

export function BoutsCard({ totals }: { totals: BoutTotals }): ReactElement {
  const { t } = useTranslation();
  const title = t('insights.bouts.title');
  if (totals.boutCount === 0) {
    return <EmptyCard title={title} icon="trophy-outline" message={t('insights.bouts.empty')} />;
  }

  const series = RESULT_SERIES.map(({ countName, color }) => {
    const count = totals[countName];
    return { count, color, label: t(`fencing.${countName}`, { count }) };
  }).filter(({ count }) => count > 0);
  return (
    <Card>
      <CardHeader title={title} detail={t('insights.bouts.detail', { count: totals.boutCount })} />
      <View style={styles.statistics}>
        <Statistic
          variant="figureHero"
          label={t('insights.bouts.winRate')}
          value={formatWinRate(totals)}
        />
        <Statistic
          variant="figureHero"
          label={t('insights.bouts.differential')}
          value={formatSigned(totals.differential)}
          color={getDifferentialColor(totals.differential)}
        />
      </View>
      <ProportionBar segments={series} />
      <Legend items={series} />
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: -spacing.sm },
});
