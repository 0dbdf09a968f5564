import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FormSheet, TextField, useIsCompactScreen } from '../ui';
import { ActionRow } from './ActionRow';

interface DeleteAllDataProps {
  /** On success the caller leaves the screen. On failure the sheet stays open. */
  onDelete(): Promise<unknown>;
}

function DeleteAllDataSheet({
  onDelete,
  onClose,
}: DeleteAllDataProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { typedText: '' } });
  const typedText = useWatch({ control, name: 'typedText' });
  const isCompactScreen = useIsCompactScreen();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasRoomForMessage = !(isCompactScreen && isKeyboardVisible);
  return (
    <FormSheet
      title={t('settings.deleteAll.title')}
      message={hasRoomForMessage ? t('settings.deleteAll.message') : undefined}
      submitLabel={t('settings.deleteAll.confirm')}
      isDestructive
      hasUnsavedChanges={false}
      isSubmitDisabled={typedText.trim() !== t('settings.deleteAll.keyword')}
      onSubmit={onDelete}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="typedText"
        render={({ field }) => (
          <TextField
            label={t('settings.deleteAll.prompt')}
            value={field.value}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}

export function DeleteAllDataRow({ onDelete }: DeleteAllDataProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon="trash-outline"
        title={t('settings.deleteAll.action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllDataSheet onDelete={onDelete} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
