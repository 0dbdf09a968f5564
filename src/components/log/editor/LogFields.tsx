import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../domain/fields';
import { FormTextField } from '../../ui';
import { BoutFields } from './BoutFields';
import { GearField } from './GearField';
import { LocationField } from './LocationField';
import type { LogFormProps } from './logForm';
import { RequiredFields } from './RequiredFields';
import { ReviewFields } from './ReviewFields';
import { TagsField } from './TagsField';

/** The inputs that can be invalid, from top to bottom. */
export const TEXT_INPUT_NAMES = [
  'score.me',
  'score.opp',
  'opponentName',
  'focus',
  'durationMin',
  'notes',
  'location',
  'tags',
] as const;

/** Every editable field of the form's current kind of log. */
export function LogFields({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const isBout = useWatch({ control, name: 'kind' }) === 'bout';
  return (
    <>
      {isBout ? (
        <BoutFields control={control} />
      ) : (
        <FormTextField
          control={control}
          name="focus"
          label={t('log.focus')}
          placeholder={t('log.editor.focusPlaceholder')}
          errorMessage={t('common.tooLong', { max: MAX_NAME_LENGTH })}
        />
      )}
      <RequiredFields control={control} />
      <ReviewFields control={control} hasIntensity={!isBout} />
      <LocationField control={control} />
      <TagsField control={control} />
      <GearField control={control} />
    </>
  );
}
