import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GlyphChoice } from '../../components/common/GlyphChoice';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { FormContent, Screen, StackHeader } from '../../components/layout';
import {
  buildOptions,
  Button,
  ChoiceChips,
  Field,
  FormTextField,
  SegmentedControl,
} from '../../components/ui';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, WEAPONS } from '../../domain/fields';
import {
  createGearItem,
  GEAR_CATEGORIES,
  GEAR_CONDITIONS,
  gearItemSchema,
  type GearItem,
} from '../../domain/gear/gearItem';
import { findById } from '../../domain/records';
import { useActions, useLogbook } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

export function GearEditorScreen({ navigation, route }: ScreenProps<'GearEditor'>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { saveGearItem } = useActions();
  const storedItem = useLogbook(({ gear }) => findById(gear, route.params?.itemId));
  const [defaultValues] = useState(() => storedItem ?? createGearItem(generateId()));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gearItemSchema),
    defaultValues,
  });
  const category = useWatch({ control, name: 'category' });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  const categoryOptions = buildOptions(GEAR_CATEGORIES, (value) => t(`bag.categories.${value}`));
  const conditionOptions = buildOptions(GEAR_CONDITIONS, (value) => t(`bag.conditions.${value}`));
  const weaponOptions = buildOptions([null, ...WEAPONS], (value) =>
    value ? t(`fencing.weapons.${value}`) : t('bag.editor.anyWeapon'),
  );

  async function saveItem(item: GearItem): Promise<void> {
    const isSaved = await saveGearItem(item);
    if (!isSaved || !navigation.isFocused()) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        exit="close"
        title={t(storedItem ? 'bag.editor.editTitle' : 'bag.editor.newTitle')}
      />
      <FormContent
        footer={<Button label={t('common.save')} onPress={handleSubmit(saveItem)} fillsRow />}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('bag.editor.name')}
          placeholder={t(`bag.editor.namePlaceholders.${category}`)}
          errorMessage={t('bag.editor.nameError', { max: MAX_NAME_LENGTH })}
        />
        <Field label={t('bag.editor.category')}>
          <Controller
            control={control}
            name="category"
            render={({ field }) => (
              <GlyphChoice
                label={t('bag.editor.category')}
                options={categoryOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <Field label={t('bag.editor.weapon')}>
          <Controller
            control={control}
            name="weapon"
            render={({ field }) => (
              <SegmentedControl
                label={t('fencing.weapon')}
                options={weaponOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <Field label={t('bag.editor.condition')}>
          <Controller
            control={control}
            name="condition"
            render={({ field }) => (
              <ChoiceChips
                label={t('bag.editor.condition')}
                options={conditionOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="notes"
          label={t('bag.editor.notes')}
          placeholder={t('bag.editor.notesPlaceholder')}
          errorMessage={t('common.tooLong', { max: MAX_NOTE_LENGTH })}
          multiline
        />
      </FormContent>
      {discardSheet}
    </Screen>
  );
}
