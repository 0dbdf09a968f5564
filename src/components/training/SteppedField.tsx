import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../../domain/fields';
import { MAX_FIGURE_SCALE, spacing, textVariants } from '../../theme';
import { Field, IconButton, InputFrame, Text, TextInput, type TextInputProps } from '../ui';

interface FigureInputProps extends Pick<
  TextInputProps,
  'label' | 'value' | 'onChangeText' | 'ref'
> {
  unit?: string;
  isInvalid: boolean;
}

export function FigureInput({ unit, isInvalid, ...inputProps }: FigureInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outlineStrong';
  return (
    <View style={styles.inputFrame}>
      <InputFrame borderColor={isInvalid ? 'error' : validBorderColor}>
        <TextInput
          {...inputProps}
          inputMode="numeric"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {unit ? (
          <Text
            aria-hidden
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          >
            {unit}
          </Text>
        ) : null}
      </InputFrame>
    </View>
  );
}

interface SteppedFieldProps {
  label: string;
  error: string | undefined;
  /** NaN while the typed text is not a number. */
  value: number;
  range: Range;
  onStep(direction: 1 | -1): void;
  /** One or more `FigureInput`s. */
  children: ReactNode;
}

/** A number that can be typed, between the buttons that step it. */
export function SteppedField({
  label,
  error,
  value,
  range,
  onStep,
  children,
}: SteppedFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          variant="secondary"
          label={t('common.decrease', { label })}
          isDisabled={value <= range.min}
          onPress={() => onStep(-1)}
        />
        {children}
        <IconButton
          icon="add"
          variant="secondary"
          label={t('common.increase', { label })}
          isDisabled={value >= range.max}
          onPress={() => onStep(1)}
        />
      </View>
    </Field>
  );
}

const { fontFamily, fontSize } = textVariants.figure;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputFrame: { flex: 1 },
  // The negative margin extends the touch target over the frame's padding.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    marginHorizontal: -spacing.sm,
    fontFamily,
    fontSize,
    textAlign: 'center',
  },
});
