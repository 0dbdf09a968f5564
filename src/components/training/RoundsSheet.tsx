import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createRoundsFormSchema, toDurationText } from '../../domain/training/segmentForms';
import { MAX_SEGMENT_LABEL_LENGTH, sumSegmentSeconds } from '../../domain/training/template';
import {
  createRoundSegments,
  DEFAULT_SEGMENT_SECONDS,
  type SegmentDraft,
} from '../../domain/training/templateDraft';
import { parseTypedInteger } from '../../domain/typedInteger';
import { formatClock } from '../../i18n/formatNumber';
import { FormSheet, FormTextField } from '../ui';
import { DurationField } from './DurationField';
import { FigureInput, SteppedField } from './SteppedField';

const DEFAULT_ROUND_COUNT = 5;

interface RoundsSheetProps {
  maxRoundCount: number;
  onSubmit(segments: SegmentDraft[]): void;
  /** Also called after `onSubmit`. */
  onClose(): void;
}

export function RoundsSheet({ maxRoundCount, onSubmit, onClose }: RoundsSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = useMemo(() => createRoundsFormSchema(maxRoundCount), [maxRoundCount]);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      roundCount: String(Math.min(DEFAULT_ROUND_COUNT, maxRoundCount)),
      workLabel: t('training.kinds.work'),
      workDuration: toDurationText(DEFAULT_SEGMENT_SECONDS.work),
      restDuration: toDurationText(DEFAULT_SEGMENT_SECONDS.rest),
    },
  });
  const validValues = schema.safeParse(useWatch({ control })).data;

  function createSegments(values: z.output<typeof schema>): SegmentDraft[] {
    return createRoundSegments({
      workLabels: Array.from({ length: values.roundCount }, () => values.workLabel),
      workSeconds: values.workDuration,
      restLabel: t('training.kinds.rest'),
      restSeconds: values.restDuration,
    });
  }

  function describeResult(): string {
    if (!validValues) return t('training.rounds.hint');
    const segments = createSegments(validValues);
    const duration = formatClock(sumSegmentSeconds(segments));
    return t('training.rounds.summary', { segmentCount: segments.length, duration });
  }

  function stepRoundCount(text: string, direction: 1 | -1): string {
    const roundCount = (parseTypedInteger(text) || 0) + direction;
    return String(Math.min(maxRoundCount, Math.max(1, roundCount)));
  }

  const submitForm = handleSubmit((values) => {
    onSubmit(createSegments(values));
    onClose();
  });

  return (
    <FormSheet
      title={t('training.rounds.add')}
      message={describeResult()}
      submitLabel={t('training.add')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="roundCount"
        render={({ field, fieldState }) => (
          <SteppedField
            label={t('training.rounds.count')}
            error={fieldState.error && t('training.rounds.countError', { max: maxRoundCount })}
            value={parseTypedInteger(field.value) || 0}
            range={{ min: 1, max: maxRoundCount }}
            onStep={(direction) => field.onChange(stepRoundCount(field.value, direction))}
          >
            <FigureInput
              ref={field.ref}
              label={t('training.rounds.count')}
              value={field.value}
              isInvalid={fieldState.invalid}
              onChangeText={field.onChange}
            />
          </SteppedField>
        )}
      />
      <DurationField control={control} name="workDuration" label={t('training.kinds.work')} />
      <DurationField control={control} name="restDuration" label={t('training.kinds.rest')} />
      <FormTextField
        control={control}
        name="workLabel"
        label={t('training.rounds.workLabel')}
        errorMessage={t('training.segment.labelError', { max: MAX_SEGMENT_LABEL_LENGTH })}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
