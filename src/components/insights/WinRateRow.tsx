import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSampleTooSmall, MIN_SAMPLE_SIZE } from '../../domain/insights/sampleSize';
import type { WinRecord } from '../../domain/log/result';
import { formatWinRate } from '../../i18n/formatPercentage';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { ProportionBar, type BarSegment } from './ProportionBar';

/** A small sample gets one segment for each bout, and an empty one for each bout that it lacks. */
function buildSegments(record: WinRecord): BarSegment[] {
  const { winCount, boutCount } = record;
  if (!isSampleTooSmall(record)) {
    return [
      { count: winCount, color: 'accent' },
      { count: boutCount - winCount, color: 'surfaceVariant' },
    ];
  }
  return Array.from({ length: MIN_SAMPLE_SIZE }, (_, boutIndex) => {
    if (boutIndex < winCount) return { count: 1, color: 'accent' };
    return { count: 1, color: boutIndex < boutCount ? 'outlineStrong' : 'surfaceVariant' };
  });
}

export interface WinRateRowProps {
  label: string;
  record: WinRecord;
}

export function WinRateRow({ label, record }: WinRateRowProps): ReactElement {
  const { t } = useTranslation();
  const { winCount, boutCount } = record;
  const winRateText = isSampleTooSmall(record) ? null : formatWinRate(record);
  const sampleText =
    boutCount === 0
      ? t('insights.sample.none')
      : t('insights.sample.size', { winCount, boutCount });
  const value = winRateText ? `${winRateText}, ${sampleText}` : sampleText;
  return (
    <View accessible aria-label={t('common.labelledValue', { label, value })} style={styles.row}>
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {sampleText}
        </Text>
        {winRateText && <Text variant="figureSmall">{winRateText}</Text>}
      </View>
      <ProportionBar segments={buildSegments(record)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
