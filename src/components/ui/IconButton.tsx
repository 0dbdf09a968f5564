import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, radii, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_SIZE = 44;

const VARIANTS = {
  plain: { background: null, foreground: 'onSurface' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  tinted: { background: 'primaryContainer', foreground: 'primary' },
  clock: { background: 'clock', foreground: 'onClock' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** The diameter. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = DEFAULT_SIZE,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      hitSlop={Math.max(0, MIN_TOUCH_TARGET - size) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
