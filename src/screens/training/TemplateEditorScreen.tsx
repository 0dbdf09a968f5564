import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { FormContent, Screen, StackHeader } from '../../components/layout';
import { DeleteTemplateSheet } from '../../components/training/DeleteTemplateSheet';
import { SegmentsField } from '../../components/training/SegmentsField';
import {
  buildOptions,
  Button,
  ChoiceChips,
  Field,
  FormTextField,
  IconButton,
} from '../../components/ui';
import { toTimestamp } from '../../domain/fields';
import { findById } from '../../domain/records';
import { MAX_TEMPLATE_NAME_LENGTH, TEMPLATE_TYPES } from '../../domain/training/template';
import {
  createTemplate,
  createTemplateDraft,
  templateDraftSchema,
  type TemplateDraft,
} from '../../domain/training/templateDraft';
import { showToast } from '../../hooks/showToast';
import { useActions, useStores } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

export function TemplateEditorScreen({
  navigation,
  route,
}: ScreenProps<'TemplateEditor'>): ReactElement {
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const { logbook } = useStores();
  const { saveTemplate } = useActions();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [storedTemplate] = useState(() =>
    findById(logbook.getState().templates, route.params?.templateId),
  );
  const [templateId] = useState(() => storedTemplate?.id ?? generateId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(templateDraftSchema),
    defaultValues: createTemplateDraft(storedTemplate),
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    disableGuard();
    // The user can leave during a slow write.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveDraft(draft: TemplateDraft): Promise<void> {
    const updatedAt = toTimestamp(clock.getTimeMs());
    const metadata = {
      id: templateId,
      createdAt: storedTemplate?.createdAt ?? updatedAt,
      updatedAt,
    };
    if (!(await saveTemplate(createTemplate(draft, metadata, generateId)))) return;
    showToast('success', t('training.editor.saved'));
    closeEditor();
  }

  const submitForm = handleSubmit(saveDraft, (errors) => {
    // The keyboard would cover the error of the segment list.
    if (!errors.name) Keyboard.dismiss();
  });

  function applyDrill(drill: TemplateDraft): void {
    const name = getValues('name').trim() || drill.name;
    reset({ ...drill, name }, { keepDefaultValues: true });
  }

  return (
    <Screen>
      <StackHeader
        title={t(storedTemplate ? 'training.editor.editTitle' : 'training.newTemplate')}
        exit="close"
      >
        {storedTemplate && (
          <IconButton
            icon="trash-outline"
            label={t('training.deleteTemplate.confirm')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </StackHeader>
      <FormContent
        scrollRef={scrollRef}
        footer={<Button label={t('common.save')} onPress={submitForm} fillsRow />}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('training.editor.name')}
          placeholder={t('training.editor.namePlaceholder')}
          errorMessage={t('training.editor.nameError', { max: MAX_TEMPLATE_NAME_LENGTH })}
        />
        <Field label={t('training.editor.type')}>
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <ChoiceChips
                label={t('training.editor.type')}
                options={buildOptions(TEMPLATE_TYPES, (type) => t(`training.types.${type}`))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <SegmentsField
          control={control}
          hasError={formState.errors.segments !== undefined}
          scrollRef={scrollRef}
          onSelectDrill={applyDrill}
        />
      </FormContent>
      {storedTemplate && isConfirmingDelete && (
        <DeleteTemplateSheet
          template={storedTemplate}
          onDeleted={closeEditor}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
