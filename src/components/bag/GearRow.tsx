import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GearUsage } from '../../domain/gear/usage';
import { formatRecentDay } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatList';
import { ListRow } from '../ui';
import { ConditionBadge } from './ConditionBadge';
import { GearTile } from './GearTile';

interface GearRowProps {
  usage: GearUsage;
  todayMs: number;
}

export function GearRow({ usage, todayMs }: GearRowProps): ReactElement {
  const { item, usageCount, lastUsedAt } = usage;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usageText = joinDetails([
    usageCount === 0 ? t('bag.unused') : t('bag.usageCount', { count: usageCount }),
    lastUsedAt && t('bag.lastUsed', { day: formatRecentDay(lastUsedAt, todayMs) }),
  ]);
  return (
    <ListRow
      title={item.name}
      subtitle={usageText}
      label={`${item.name}, ${t(`bag.conditions.${item.condition}`)}, ${usageText}`}
      leading={<GearTile item={item} />}
      trailing={<ConditionBadge condition={item.condition} />}
      onPress={() => navigation.navigate('GearDetail', { itemId: item.id })}
    />
  );
}
