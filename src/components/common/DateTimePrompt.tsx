import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { DateTimeRequest, InlinePickerProps, OpenPickerDialog } from '../../services/types';
import { useTheme } from '../../theme';
import { ConfirmSheet } from '../ui';

interface DateTimePromptProps extends DateTimeRequest {
  title: string;
  onChange(value: Date): void;
  /** Called after `onChange`, and on dismissal. */
  onClose(): void;
}

function DialogPrompt({
  open,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePromptProps & { open: OpenPickerDialog }): null {
  const showDialog = useEffectEvent(async () => {
    const selectedValue = await open({ mode, value });
    if (selectedValue) onChange(selectedValue);
    onClose();
  });
  useEffect(() => void showDialog(), []);
  return null;
}

function SheetPrompt({
  Picker,
  title,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePromptProps & { Picker: ComponentType<InlinePickerProps> }): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection(): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={confirmSelection}
      onClose={onClose}
    >
      <Picker mode={mode} value={selectedValue} isDark={isDark} onChange={setSelectedValue} />
    </ConfirmSheet>
  );
}

/** Presents the platform's date or date-time picker while it is mounted. */
export function DateTimePrompt(props: DateTimePromptProps): ReactElement {
  const { dateTimePicker } = useServices();
  if (dateTimePicker.kind === 'dialog')
    return <DialogPrompt {...props} open={dateTimePicker.open} />;
  return <SheetPrompt {...props} Picker={dateTimePicker.Picker} />;
}
