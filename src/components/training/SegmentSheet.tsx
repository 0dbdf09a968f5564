import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { segmentFormSchema, toDurationText } from '../../domain/training/segmentForms';
import {
  MAX_SEGMENT_LABEL_LENGTH,
  SEGMENT_KINDS,
  type SegmentKind,
} from '../../domain/training/template';
import type { SegmentDraft } from '../../domain/training/templateDraft';
import { buildOptions, FormSheet, FormTextField, SegmentedControl } from '../ui';
import { DurationField } from './DurationField';

interface SegmentSheetProps {
  title: string;
  submitLabel: string;
  segment: SegmentDraft;
  onSubmit(segment: SegmentDraft): void;
  /** Also called after `onSubmit`. */
  onClose(): void;
}

export function SegmentSheet({
  segment,
  onSubmit,
  ...sheetProps
}: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(segmentFormSchema),
    defaultValues: {
      kind: segment.kind,
      label: segment.label,
      duration: toDurationText(segment.seconds),
    },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const getKindName = (kind: SegmentKind): string => t(`training.kinds.${kind}`);

  function changeKind(kind: SegmentKind): void {
    const hasDefaultLabel = getValues('label') === getKindName(kindField.value);
    if (hasDefaultLabel) setValue('label', getKindName(kind));
    kindField.onChange(kind);
  }

  const submitForm = handleSubmit(({ kind, label, duration }) => {
    onSubmit({ kind, label, seconds: duration });
    sheetProps.onClose();
  });

  return (
    <FormSheet {...sheetProps} hasUnsavedChanges={formState.isDirty} onSubmit={submitForm}>
      <SegmentedControl
        label={t('training.segment.kind')}
        options={buildOptions(SEGMENT_KINDS, getKindName)}
        value={kindField.value}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('training.segment.label')}
        errorMessage={t('training.segment.labelError', { max: MAX_SEGMENT_LABEL_LENGTH })}
        selectTextOnFocus={segment.label === getKindName(segment.kind)}
      />
      <DurationField control={control} name="duration" label={t('training.segment.duration')} />
    </FormSheet>
  );
}
