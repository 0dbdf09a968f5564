import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  /** Shown while the field is invalid. */
  errorMessage: string;
}

/** A `TextField` bound to react-hook-form, which focuses the first invalid field on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.invalid ? errorMessage : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
