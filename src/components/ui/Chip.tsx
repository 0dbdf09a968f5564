import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii, SCREEN_MARGIN, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const CHIP_GAP = 6;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps {
  text: string;
  onPress(): void;
  /** The accessible name. Defaults to `text`. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  text,
  onPress,
  label = text,
  role = 'button',
  isSelected = false,
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'onSurface';
  const backgroundColor = isSelected ? colors.onSurface : colors.surface;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={[
        styles.chip,
        trailingIcon && styles.withTrailingIcon,
        { backgroundColor, borderColor: colors.outline },
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={foreground} />}
      <Text variant="chip" color={foreground} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** Lays chips out in one row that scrolls to the screen edges. Its parent has the screen margin. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 240,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  withTrailingIcon: { paddingRight: spacing.sm },
  text: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP, rowGap: spacing.sm },
  // The negative vertical margin keeps the chips' hit slop inside the scroll view's bounds.
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  scrollerContent: {
    gap: CHIP_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: VERTICAL_HIT_SLOP,
  },
});
