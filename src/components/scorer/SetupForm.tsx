import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FORMAT_RULES } from '../../domain/bout/format';
import { liveBoutSchema } from '../../domain/bout/liveBout';
import { boutSetupSchema } from '../../domain/bout/setup';
import { useActions, usePreferences } from '../../hooks/useAppStore';
import { OpponentField } from '../common/OpponentField';
import { FormContent } from '../layout';
import { Button } from '../ui';
import { ScoutingCard } from './ScoutingCard';
import { SetupFields } from './SetupFields';
import { useScorerLayout } from './useScorerLayout';

const formSchema = z.object({
  setup: boutSetupSchema,
  opponentName: liveBoutSchema.shape.opponentName,
});
type FormValues = z.output<typeof formSchema>;

export function SetupForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const { mainButtonSize } = useScorerLayout();
  const lastSetup = usePreferences((preferences) => preferences.boutSetup);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    values: { setup: lastSetup, opponentName: '' },
  });

  function startBout({ setup, opponentName }: FormValues): void {
    actions.startBout(setup, opponentName);
    void actions.updatePreferences({ boutSetup: setup });
  }

  function openResultEntry({ setup, opponentName }: FormValues): void {
    navigation.navigate('ResultEntry', {
      weapon: setup.weapon,
      stage: FORMAT_RULES[setup.format].stage,
      target: setup.target,
      opponentName: opponentName ?? '',
    });
  }

  return (
    <FormContent
      footer={
        <>
          <Button
            label={t('scorer.setup.enterResult')}
            variant="secondary"
            onPress={handleSubmit(openResultEntry)}
          />
          <Button
            label={t('scorer.setup.start')}
            size={mainButtonSize}
            onPress={handleSubmit(startBout)}
            fillsRow
          />
        </>
      }
    >
      <Controller
        control={control}
        name="setup"
        render={({ field }) => <SetupFields setup={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="opponentName"
        render={({ field, fieldState }) => (
          <>
            <OpponentField
              ref={field.ref}
              label={t('scorer.setup.opponent')}
              value={field.value ?? ''}
              isTooLong={fieldState.invalid}
              onChangeText={field.onChange}
            />
            <ScoutingCard opponentName={field.value ?? ''} />
          </>
        )}
      />
    </FormContent>
  );
}
