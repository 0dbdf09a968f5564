import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetired } from '../../domain/gear/bag';
import type { GearHistory } from '../../domain/gear/history';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatFullDate, formatShortDay } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatList';
import { formatCount } from '../../i18n/formatNumber';
import { spacing } from '../../theme';
import { NameHeading } from '../common/NameHeading';
import { Card, Divider, Notice, Statistic, Text } from '../ui';
import { ConditionButton } from './ConditionButton';
import { GearTile } from './GearTile';

function LifetimeNotice({ history }: { history: GearHistory }): ReactElement {
  const { usageCount, firstUsedAt, lastUsedAt } = history;
  const { t } = useTranslation();
  const uses = t('bag.usageCount', { count: usageCount });
  if (!firstUsedAt || !lastUsedAt || isSameDay(firstUsedAt, lastUsedAt)) {
    return (
      <Notice tint="neutral" icon="hourglass-outline" title={t('bag.detail.lasted', { uses })} />
    );
  }
  const period = formatDistanceStrict(lastUsedAt, firstUsedAt);
  const dates = { first: formatFullDate(firstUsedAt), last: formatFullDate(lastUsedAt) };
  return (
    <Notice
      tint="neutral"
      icon="hourglass-outline"
      title={t('bag.detail.lastedOver', { uses, period })}
      detail={t('bag.detail.usedBetween', dates)}
    />
  );
}

export function GearOverview({ history }: { history: GearHistory }): ReactElement {
  const { item, usageCount, usageCountSinceMaintenance, lastUsedAt } = history;
  const { t } = useTranslation();
  const todayMs = useTodayMs();
  return (
    <Card>
      <View style={styles.identity}>
        <GearTile item={item} isLarge />
        <View style={styles.names}>
          <NameHeading name={item.name} />
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails([
              t(`bag.categories.${item.category}`),
              item.weapon && t(`fencing.weapons.${item.weapon}`),
            ])}
          </Text>
          <ConditionButton item={item} />
        </View>
      </View>
      <Divider />
      <View style={styles.statistics}>
        <Statistic label={t('bag.detail.uses')} value={formatCount(usageCount)} />
        <Statistic
          label={t('bag.detail.sinceMaintenance')}
          value={formatCount(usageCountSinceMaintenance)}
        />
        <Statistic
          label={t('bag.detail.lastUsed')}
          value={lastUsedAt ? formatShortDay(lastUsedAt, todayMs) : t('bag.detail.never')}
        />
      </View>
      {isRetired(item) && usageCount > 0 && <LifetimeNotice history={history} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  names: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
