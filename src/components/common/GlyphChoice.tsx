import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { Text, Touchable, type ChoiceProps } from '../ui';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphPaths';

/** A single choice between weapons or gear categories, as cards in rows of three. */
export function GlyphChoice<T extends GlyphName>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'onSurface';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected ? selectedStyle : unselectedStyle]}
          >
            <Glyph name={option.value} size={38} color={color} />
            <Text variant="chip" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
