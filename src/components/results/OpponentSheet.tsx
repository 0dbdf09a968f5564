import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { opponentSchema } from '../../domain/opponent/opponent';
import { normalizeLine } from '../../domain/text';
import { OpponentField } from '../common/OpponentField';
import { Button, Sheet } from '../ui';

interface OpponentSheetProps {
  onSubmit(name: string): void;
  onClose(): void;
}

/** Finds an opponent by name, or takes a new name. */
export function OpponentSheet({ onSubmit, onClose }: OpponentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { typedName: '' } });
  const typedName = useWatch({ control, name: 'typedName' });
  const { data: name } = opponentSchema.shape.name.safeParse(typedName);
  const isTooLong = name === undefined && normalizeLine(typedName) !== '';

  function submitName(): void {
    if (name) onSubmit(name);
  }

  return (
    <Sheet
      title={t('results.findOrAddTitle')}
      footer={<Button label={t('common.done')} isDisabled={!name} onPress={submitName} />}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="typedName"
        render={({ field }) => (
          <OpponentField
            label={t('fencing.fencers.opp')}
            value={field.value}
            isTooLong={isTooLong}
            autoFocus
            onChangeText={field.onChange}
            onSelectSuggestion={onSubmit}
            onSubmitEditing={submitName}
          />
        )}
      />
    </Sheet>
  );
}
