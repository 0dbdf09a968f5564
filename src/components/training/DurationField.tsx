import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  parseDurationText,
  stepDuration,
  toDurationText,
  type DurationText,
} from '../../domain/training/segmentForms';
import { SEGMENT_SECONDS_RANGE } from '../../domain/training/template';
import { FigureInput, SteppedField } from './SteppedField';

interface DurationFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, DurationText>;
  label: string;
}

/** A segment's duration. Minutes and seconds are separate inputs: a number pad has no colon. */
export function DurationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: DurationFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const text: DurationText = value;
  const totalSeconds = parseDurationText(text);

  return (
    <SteppedField
      label={label}
      error={fieldState.invalid ? t('training.duration.error') : undefined}
      value={totalSeconds}
      range={SEGMENT_SECONDS_RANGE}
      onStep={(direction) => onChange(toDurationText(stepDuration(totalSeconds, direction)))}
    >
      <FigureInput
        label={t('training.duration.minutesInput', { label })}
        unit={t('training.duration.minutesUnit')}
        value={text.minutes}
        isInvalid={fieldState.invalid}
        onChangeText={(minutes) => onChange({ ...text, minutes })}
      />
      <FigureInput
        ref={ref}
        label={t('training.duration.secondsInput', { label })}
        unit={t('training.duration.secondsUnit')}
        value={text.seconds}
        isInvalid={fieldState.invalid}
        onChangeText={(seconds) => onChange({ ...text, seconds })}
      />
    </SteppedField>
  );
}
