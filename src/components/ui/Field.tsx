import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing, useTheme, type ColorName } from '../../theme';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its visible label above and its error below. */
export function Field({ label, error, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

interface InputFrameProps {
  borderColor?: ColorName;
  children: ReactNode;
}

export function InputFrame({
  borderColor = 'outlineStrong',
  children,
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors[borderColor] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
});
