import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type HostInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_TEXT_SCALE, textVariants, useTheme } from '../../theme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<TextInputHandle>;
}

export function getFocusedInput(): HostInstance | null {
  return NativeTextInput.State.currentlyFocusedInput();
}

/** A themed input without a frame. Forms use `TextField`. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      returnKeyType={props.multiline ? 'default' : 'done'}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const { fontFamily, fontSize } = textVariants.bodyLarge;

const styles = StyleSheet.create({
  // No line height: on iOS it misaligns single-line inputs. The frame draws the focus outline.
  input: { fontFamily, fontSize, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
