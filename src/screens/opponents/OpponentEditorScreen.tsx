import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MissingRecord } from '../../components/common/MissingRecord';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { FormContent, Screen, StackHeader } from '../../components/layout';
import { MergeSheet, type MergeRequest } from '../../components/opponents/MergeSheet';
import {
  buildOptions,
  Button,
  Field,
  FormTextField,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/fields';
import { findNameConflict, HANDS, opponentSchema } from '../../domain/opponent/opponent';
import { findById } from '../../domain/records';
import { useActions, useLogbook } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function OpponentEditorScreen({
  navigation,
  route,
}: ScreenProps<'OpponentEditor'>): ReactElement {
  const { opponentId, focusedField } = route.params;
  const { t } = useTranslation();
  const { saveOpponent } = useActions();
  const opponents = useLogbook((logbook) => logbook.opponents);
  // Read once, because a merge deletes the record before this screen closes.
  const [storedOpponent] = useState(() => findById(opponents, opponentId));
  const [mergeRequest, setMergeRequest] = useState<MergeRequest | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(opponentSchema),
    defaultValues: storedOpponent,
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  if (!storedOpponent) return <MissingRecord kind="opponent" />;

  function returnToDetail(savedOpponentId: string): void {
    // The user can leave during a slow write.
    if (!navigation.isFocused()) return;
    disableGuard();
    navigation.popTo('OpponentDetail', { opponentId: savedOpponentId });
  }

  const submitForm = handleSubmit(async (opponent) => {
    const target = findNameConflict(opponents, opponent);
    if (target) setMergeRequest({ source: { ...opponent, name: storedOpponent.name }, target });
    else if (await saveOpponent(opponent)) returnToDetail(opponent.id);
  });

  const handOptions = buildOptions([null, ...HANDS], (hand) =>
    hand ? t(`opponents.editor.hands.${hand}`) : t('opponents.editor.unknownHand'),
  );
  return (
    <Screen>
      <StackHeader exit="close" title={t('opponents.editor.title')} />
      <FormContent footer={<Button label={t('common.save')} onPress={submitForm} fillsRow />}>
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label={t('opponents.editor.name')}
            errorMessage={t('opponents.editor.nameError', { max: MAX_NAME_LENGTH })}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={focusedField === 'name'}
            isClearable
          />
          <Text variant="caption" color="onSurfaceVariant">
            {t('opponents.editor.mergeHint')}
          </Text>
        </View>
        <Field label={t('opponents.editor.hand')}>
          <Controller
            control={control}
            name="hand"
            render={({ field }) => (
              <SegmentedControl
                label={t('opponents.editor.hand')}
                options={handOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="scoutingNote"
          label={t('opponents.detail.scoutingNote')}
          placeholder={t('opponents.detail.scoutingPrompt')}
          errorMessage={t('common.tooLong', { max: MAX_NOTE_LENGTH })}
          autoFocus={focusedField === 'scoutingNote'}
          multiline
        />
      </FormContent>
      {mergeRequest && (
        <MergeSheet
          {...mergeRequest}
          onMerged={() => returnToDetail(mergeRequest.target.id)}
          onClose={() => setMergeRequest(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameField: { gap: spacing.xs },
});
