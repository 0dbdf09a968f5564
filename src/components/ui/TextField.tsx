import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { ClearButton } from './ClearButton';
import { Field, InputFrame } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  icon?: IconName;
  /** A unit after the value, such as "min". */
  suffix?: string;
  isClearable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown between the label and the input. */
  children?: ReactNode;
}

function getBorderColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) return 'error';
  return isFocused ? 'primary' : 'outlineStrong';
}

export function TextField({
  error,
  icon,
  suffix,
  isClearable = false,
  style,
  children,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { label, value, multiline, onChangeText } = inputProps;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} style={style}>
      {children}
      <InputFrame borderColor={getBorderColor(Boolean(error), isFocused)}>
        {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
        <TextInput
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multilineInput]}
        />
        {suffix ? (
          <Text variant="caption" color="onSurfaceVariant">
            {suffix}
          </Text>
        ) : null}
        {isClearable && value !== '' && (
          <ClearButton inputLabel={label} onPress={() => onChangeText('')} />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multilineInput: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
