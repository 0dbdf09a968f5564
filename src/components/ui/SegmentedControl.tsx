import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../../theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text
              variant="chip"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radii.button },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - TRACK_PADDING,
  },
});
