import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSampleTooSmall, MIN_SAMPLE_SIZE } from '../../domain/insights/sampleSize';
import { Card, CardHeader, Text, type IconName } from '../ui';
import { EmptyCard } from './EmptyCard';
import { WinRateRow, type WinRateRowProps } from './WinRateRow';

interface WinRatesCardProps {
  title: string;
  detail: string;
  rows: readonly WinRateRowProps[];
  /** Shown if no row has a bout. */
  emptyState: { icon: IconName; message: string };
}

/** Compares the win rates of several groups of bouts. */
export function WinRatesCard({ title, detail, rows, emptyState }: WinRatesCardProps): ReactElement {
  const { t } = useTranslation();
  const records = rows.map((row) => row.record).filter((record) => record.boutCount > 0);
  if (records.length === 0) return <EmptyCard title={title} {...emptyState} />;

  return (
    <Card>
      <CardHeader title={title} detail={detail} />
      {rows.map((row) => (
        <WinRateRow key={row.label} {...row} />
      ))}
      {records.some(isSampleTooSmall) && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('insights.sample.tooSmall', { count: MIN_SAMPLE_SIZE })}
        </Text>
      )}
    </Card>
  );
}
