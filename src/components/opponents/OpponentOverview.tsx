import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoutLog } from '../../domain/log/log';
import { summarizeBouts } from '../../domain/opponent/headToHead';
import { getRecentResults } from '../../domain/opponent/history';
import type { Opponent } from '../../domain/opponent/opponent';
import { formatOpponentDetails } from '../../i18n/formatHeadToHead';
import { formatScore, formatSigned } from '../../i18n/formatNumber';
import { formatWinRate } from '../../i18n/formatPercentage';
import { spacing } from '../../theme';
import { NameHeading } from '../common/NameHeading';
import { RecentResults } from '../common/RecentResults';
import { getDifferentialColor } from '../common/resultColors';
import { Card, Divider, preventUnitWrapping, Statistic, Text } from '../ui';
import { Avatar } from './Avatar';

interface OpponentOverviewProps {
  opponent: Opponent;
  /** Sorted newest first. */
  bouts: readonly BoutLog[];
}

export function OpponentOverview({ opponent, bouts }: OpponentOverviewProps): ReactElement {
  const { t } = useTranslation();
  const headToHead = summarizeBouts(opponent, bouts);
  const { totals } = headToHead;
  const hasResults = totals.boutCount > 0;
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={opponent.name} isLarge />
        <View style={styles.nameAndResults}>
          <View style={styles.texts}>
            <NameHeading name={opponent.name} />
            <Text variant="caption" color="onSurfaceVariant">
              {preventUnitWrapping(formatOpponentDetails(headToHead))}
            </Text>
          </View>
          {hasResults && <RecentResults results={getRecentResults(bouts)} />}
        </View>
      </View>
      {hasResults && (
        <>
          <Divider />
          <View style={styles.statistics}>
            <Statistic
              label={t('opponents.detail.record')}
              value={formatScore(totals.winCount, totals.lossCount)}
            />
            <Statistic label={t('opponents.detail.winRate')} value={formatWinRate(totals)} />
            <Statistic
              label={t('opponents.detail.differential')}
              value={formatSigned(totals.differential)}
              color={getDifferentialColor(totals.differential)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameAndResults: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
