import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GEAR_CONDITIONS, type GearItem } from '../../domain/gear/gearItem';
import { useActions } from '../../hooks/useAppStore';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { buildOptions, ChoiceSheet, Icon, Touchable } from '../ui';
import { ConditionBadge } from './ConditionBadge';

/** The condition badge of `item`. It opens a sheet that stores another condition. */
export function ConditionButton({ item }: { item: GearItem }): ReactElement {
  const { t } = useTranslation();
  const { saveGearItem } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('bag.editor.condition');
  return (
    <>
      <Touchable
        label={t('common.labelledValue', { label, value: t(`bag.conditions.${item.condition}`) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <ConditionBadge condition={item.condition} />
        <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label={label}
          options={buildOptions(GEAR_CONDITIONS, (value) => t(`bag.conditions.${value}`))}
          value={item.condition}
          onChange={(condition) => void saveGearItem({ ...item, condition })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target the layout height of the badge.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.md,
  },
});
