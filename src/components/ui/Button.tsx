import { useRef, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'error', foreground: 'onError' },
  inverse: { background: 'onSurface', foreground: 'background' },
  clock: { background: 'clock', foreground: 'onClock' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const SIZES = {
  small: { minHeight: MIN_TOUCH_TARGET, textVariant: 'bodyStrong', iconSize: 18 },
  medium: { minHeight: 52, textVariant: 'subheading', iconSize: 22 },
  large: { minHeight: 60, textVariant: 'buttonLarge', iconSize: 24 },
} satisfies Record<string, { minHeight: number; textVariant: TextVariant; iconSize: number }>;

interface ButtonProps {
  label: string;
  /** If this returns a promise, the button ignores presses until it settles. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  fillsRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  fillsRow = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight, backgroundColor: colors[background] },
        fillsRow && styles.fill,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text variant={textVariant} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
