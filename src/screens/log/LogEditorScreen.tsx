import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { get, useController, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MissingRecord } from '../../components/common/MissingRecord';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { FormContent, Screen, StackHeader } from '../../components/layout';
import { LogFields, TEXT_INPUT_NAMES } from '../../components/log/editor/LogFields';
import { TemplateSummary } from '../../components/log/TemplateSummary';
import { buildOptions, Button, SegmentedControl } from '../../components/ui';
import { DEFAULT_DURATION_MINUTES, type LogDraft } from '../../domain/log/draft';
import { createLogFormValues, logFormSchema, type LogFormValues } from '../../domain/log/form';
import type { Log } from '../../domain/log/log';
import { useActions } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { useInitialDraft } from './useInitialDraft';

const LOG_KINDS: Log['kind'][] = ['training', 'bout'];

interface LogEditorProps extends ScreenProps<'LogEditor'> {
  initialDraft: LogDraft;
}

function LogEditor({ navigation, route: { params }, initialDraft }: LogEditorProps): ReactElement {
  const { t } = useTranslation();
  const { saveLog } = useActions();
  const isBlankLog = params === undefined;
  const isStoredLog = !isBlankLog && 'logId' in params;

  const { control, formState, handleSubmit, resetField, setFocus } = useForm<
    LogFormValues,
    unknown,
    LogDraft
  >({
    resolver: zodResolver(logFormSchema),
    defaultValues: createLogFormValues(initialDraft),
    // The built-in focus follows mounting order, which is not screen order after a kind switch.
    shouldFocusError: false,
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const changedFieldNames = Object.keys(formState.dirtyFields).filter((name) => name !== 'kind');
  const { discardSheet, disableGuard } = useDiscardGuard(changedFieldNames.length > 0);

  function changeKind(newKind: Log['kind']): void {
    setKind(newKind);
    if (changedFieldNames.includes('durationMin')) return;
    resetField('durationMin', { defaultValue: String(DEFAULT_DURATION_MINUTES[newKind]) });
  }

  async function saveAndClose(draft: LogDraft): Promise<void> {
    const isSaved = await saveLog(draft);
    if (!isSaved || !navigation.isFocused()) return;
    disableGuard();
    if (isStoredLog) navigation.goBack();
    else navigation.replace('LogDetail', { logId: draft.log.id });
  }

  function focusFirstError(errors: FieldErrors<LogFormValues>): void {
    const inputName = TEXT_INPUT_NAMES.find((name) => get(errors, name));
    if (inputName) setFocus(inputName);
  }

  function submitForm(): Promise<void> {
    // An invalid input scrolls into view when it gains focus, so it must not have focus already.
    Keyboard.dismiss();
    return handleSubmit(saveAndClose, focusFirstError)();
  }

  return (
    <Screen>
      <StackHeader
        exit="close"
        title={t(`log.editor.${isStoredLog ? 'editTitles' : 'newTitles'}.${kind}`)}
      />
      <FormContent
        footer={
          <>
            <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
            <Button label={t('common.save')} onPress={submitForm} fillsRow />
          </>
        }
      >
        {isBlankLog && (
          <SegmentedControl
            label={t('log.editor.kind')}
            options={buildOptions(LOG_KINDS, (value) => t(`log.kinds.${value}`))}
            value={kind}
            onChange={changeKind}
          />
        )}
        {initialDraft.log.kind === 'training' && <TemplateSummary log={initialDraft.log} />}
        <LogFields control={control} />
      </FormContent>
      {discardSheet}
    </Screen>
  );
}

export function LogEditorScreen(props: ScreenProps<'LogEditor'>): ReactElement {
  const initialDraft = useInitialDraft(props.route.params);
  return initialDraft ? (
    <LogEditor {...props} initialDraft={initialDraft} />
  ) : (
    <MissingRecord kind="log" />
  );
}
