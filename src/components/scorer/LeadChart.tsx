import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { buildTimeline, type Touch } from '../../domain/bout/touch';
import { fencerColors, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

const DEFAULT_HEIGHT = 120;
const LEVEL_BAR_HEIGHT = 4;
/** Keeps the bars of a short bout narrow. */
const MIN_COLUMN_COUNT = 5;

interface LeadChartProps {
  touches: readonly Touch[];
  opponentName: string;
}

/** One bar for the lead after each touch. It fills a parent that has a fixed height. */
export function LeadChart({ touches, opponentName }: LeadChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const leads = buildTimeline(touches).map(({ score }) => score.me - score.opp);
  const myLead = Math.max(0, ...leads);
  const opponentLead = Math.abs(Math.min(0, ...leads));
  const axisMax = Math.max(1, myLead);
  const axisLength = axisMax + Math.max(1, opponentLead);
  const columnWidth: DimensionValue = `${100 / Math.max(MIN_COLUMN_COUNT, leads.length)}%`;

  function scaleToPlot(touchCount: number): DimensionValue {
    return `${(100 * touchCount) / axisLength}%`;
  }

  function getBarStyle(lead: number) {
    const top = scaleToPlot(axisMax - Math.max(0, lead));
    if (lead === 0) return [styles.levelBar, { top, backgroundColor: colors.onSurfaceVariant }];
    const backgroundColor = lead > 0 ? fencerColors.me : fencerColors.opp;
    return { top, height: scaleToPlot(Math.abs(lead)), backgroundColor };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('scorer.leadChart.summary', { myLead, opponentLead, name: opponentName })}
      style={styles.chart}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {t('scorer.leadChart.ahead', { name: t('fencing.fencers.me') })}
      </Text>
      <View style={styles.plot}>
        <View
          style={[
            styles.axis,
            { top: scaleToPlot(axisMax), backgroundColor: colors.outlineStrong },
          ]}
        />
        {leads.map((lead, touchIndex) => (
          <View key={touchIndex} style={{ width: columnWidth }}>
            <View style={[styles.bar, getBarStyle(lead)]} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
        {t('scorer.leadChart.ahead', { name: opponentName })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, height: DEFAULT_HEIGHT },
  plot: { flex: 1, flexDirection: 'row' },
  axis: { position: 'absolute', left: 0, right: 0, height: 1, marginTop: -0.5 },
  bar: { position: 'absolute', left: '7%', right: '7%', borderRadius: 4 },
  levelBar: { height: LEVEL_BAR_HEIGHT, marginTop: -LEVEL_BAR_HEIGHT / 2 },
});
