import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GearItem } from '../../domain/gear/gearItem';
import type { Tint } from '../../theme';
import { Badge } from '../ui';

const CONDITION_TINTS: Record<GearItem['condition'], Tint> = {
  good: 'primary',
  worn: 'warning',
  needs_repair: 'error',
  retired: 'neutral',
};

export function ConditionBadge({ condition }: Pick<GearItem, 'condition'>): ReactElement {
  const { t } = useTranslation();
  return <Badge text={t(`bag.conditions.${condition}`)} tint={CONDITION_TINTS[condition]} />;
}
