import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STAGES } from '../../../domain/log/log';
import { OpponentField } from '../../common/OpponentField';
import { Chip, ChipGroup, Field } from '../../ui';
import type { LogFormProps } from './logForm';
import { ScoreCard } from './ScoreCard';

export function BoutFields({ control }: LogFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScoreCard control={control} />
      <Controller
        control={control}
        name="opponentName"
        render={({ field, fieldState }) => (
          <OpponentField
            ref={field.ref}
            label={t('log.editor.opponent')}
            value={field.value ?? ''}
            isTooLong={fieldState.invalid}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <Field label={t('fencing.stage')}>
            <ChipGroup>
              {STAGES.map((stage) => (
                <Chip
                  key={stage}
                  role="radio"
                  label={t(`fencing.stages.${stage}`)}
                  text={t(stage === 'de' ? 'results.shortStages.de' : `fencing.stages.${stage}`)}
                  isSelected={field.value === stage}
                  onPress={() => field.onChange(field.value === stage ? null : stage)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
    </>
  );
}
