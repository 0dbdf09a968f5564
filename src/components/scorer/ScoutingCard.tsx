import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStanding } from '../../domain/bout/standing';
import { calculateBoutTotals } from '../../domain/log/result';
import { getRecentResults } from '../../domain/opponent/history';
import { formatScore } from '../../i18n/formatNumber';
import { spacing } from '../../theme';
import { RecentResults } from '../common/RecentResults';
import { Card, CardHeader, Text } from '../ui';
import { useOpponentHistory } from './useOpponentHistory';

/** The record, last results and scouting note of a known opponent. */
export function ScoutingCard({ opponentName }: { opponentName: string }): ReactElement | null {
  const { t } = useTranslation();
  const history = useOpponentHistory(opponentName);
  if (!history) return null;

  const { opponent, bouts } = history;
  const totals = calculateBoutTotals(bouts);
  const hasResults = totals.boutCount > 0;
  const standing = hasResults ? getStanding(totals) : 'none';
  const record = formatScore(totals.winCount, totals.lossCount);
  return (
    <Card style={styles.card}>
      <CardHeader title={t(`scorer.headToHead.${standing}`, { record })}>
        {hasResults && <RecentResults results={getRecentResults(bouts)} />}
      </CardHeader>
      {opponent.scoutingNote ? <Text color="onSurfaceVariant">{opponent.scoutingNote}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
