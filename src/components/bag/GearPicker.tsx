import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Weapon } from '../../domain/fields';
import {
  findLastGearIds,
  getSelectableGear,
  removeRetiredGearIds,
} from '../../domain/gear/selection';
import { useFocusedLogbook } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/formatList';
import { Button, Chip, ChipGroup, Field, Text } from '../ui';

interface GearPickerProps {
  weapon: Weapon;
  /** The log being edited. */
  logId: string;
  value: string[];
  onChange(gearIds: string[]): void;
}

export function GearPicker({ weapon, logId, value, onChange }: GearPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gear, logs } = useFocusedLogbook();
  const [initialGearIds] = useState(value);
  const items = getSelectableGear(gear, initialGearIds);
  const brokenItems = items.filter((item) => item.condition === 'needs_repair');
  const lastGearIds = useMemo(
    () => removeRetiredGearIds(findLastGearIds(logs, weapon, logId), gear),
    [logs, gear, weapon, logId],
  );

  function toggleItem(itemId: string): void {
    onChange(value.includes(itemId) ? value.filter((id) => id !== itemId) : [...value, itemId]);
  }

  return (
    <Field label={t('bag.picker.label')}>
      <ChipGroup>
        {items.map((item) => {
          const needsRepair = brokenItems.includes(item);
          return (
            <Chip
              key={item.id}
              role="checkbox"
              text={item.name}
              label={
                needsRepair ? t('bag.picker.itemNeedingRepair', { name: item.name }) : item.name
              }
              leadingIcon={needsRepair ? 'construct-outline' : undefined}
              isSelected={value.includes(item.id)}
              onPress={() => toggleItem(item.id)}
            />
          );
        })}
        <Chip
          text={t('bag.addGear')}
          leadingIcon="add"
          onPress={() => navigation.navigate('GearEditor')}
        />
      </ChipGroup>
      {brokenItems.length > 0 && (
        <Text variant="caption" color="warning">
          {t('bag.picker.repairHint', { names: joinDetails(brokenItems.map((item) => item.name)) })}
        </Text>
      )}
      {lastGearIds.length > 0 && (
        <Button
          label={t('bag.picker.sameAsLastTime')}
          icon="repeat"
          variant="secondary"
          size="small"
          onPress={() => onChange(lastGearIds)}
        />
      )}
    </Field>
  );
}
