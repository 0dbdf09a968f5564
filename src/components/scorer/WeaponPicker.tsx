import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEAPONS, type Weapon } from '../../domain/fields';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { Glyph } from '../common/Glyph';
import { Text, Touchable } from '../ui';
import { useScorerLayout } from './useScorerLayout';

interface WeaponPickerProps {
  value: Weapon;
  onChange(weapon: Weapon): void;
}

export function WeaponPicker({ value, onChange }: WeaponPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const glyphSize = useScorerLayout().isCompact ? 26 : 38;
  const idleStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={t('fencing.weapon')} style={styles.group}>
      {WEAPONS.map((weapon) => {
        const isSelected = weapon === value;
        const color = isSelected ? 'primary' : 'onSurface';
        const label = t(`fencing.weapons.${weapon}`);
        return (
          <Touchable
            key={weapon}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(weapon)}
            style={[styles.option, isSelected ? selectedStyle : idleStyle]}
          >
            <Glyph name={weapon} size={glyphSize} color={color} />
            <Text variant="bodyStrong" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
