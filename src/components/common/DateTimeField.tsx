import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatShortDay, formatTime } from '../../i18n/formatDate';
import type { DateTimeRequest } from '../../services/types';
import { Field, Icon, InputFrame, Text, Touchable } from '../ui';
import { DateTimePrompt } from './DateTimePrompt';

interface DateTimeFieldProps {
  label: string;
  mode: DateTimeRequest['mode'];
  /** An ISO timestamp. */
  value: string;
  error?: string;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export function DateTimeField({
  label,
  mode,
  value,
  error,
  onChange,
  style,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = formatShortDay(value, useTodayMs());
  const time = formatTime(value, calendar.uses24HourClock);
  const text = mode === 'date' ? day : t('common.dayAndTime', { day, time });

  return (
    <Field label={label} error={error} style={style}>
      <Touchable
        label={t('common.labelledValue', { label, value: text })}
        onPress={() => setIsPickerOpen(true)}
      >
        <InputFrame>
          <Icon name="calendar-outline" size={20} color="onSurfaceVariant" />
          <Text variant="bodyLarge" style={styles.text}>
            {text}
          </Text>
        </InputFrame>
      </Touchable>
      {isPickerOpen && (
        <DateTimePrompt
          title={label}
          mode={mode}
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
