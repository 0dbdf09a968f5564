import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../ui';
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
  const [typedText, setTypedText] = useState('');
  return (
    <ConfirmSheet
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isDestructive
      isConfirmDisabled={typedText.trim() !== t('settings.deleteAll.keyword')}
      onConfirm={onDelete}
      onClose={onClose}
    >
      <TextField
        label={t('settings.deleteAll.prompt')}
        value={typedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
    </ConfirmSheet>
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
