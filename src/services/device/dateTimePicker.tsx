import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CalendarSettings, DateTimePicker, InlinePickerProps } from '../types';

// The default range of Android's dialog. A stored timestamp must have a four-digit year.
const MIN_DATE = new Date(1900, 0, 1);
const MAX_DATE = new Date(2100, 11, 31, 23, 59);

function IosPicker({ mode, value, isDark, onChange }: InlinePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      value={value}
      minimumDate={MIN_DATE}
      maximumDate={MAX_DATE}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  value: Date,
  calendar: CalendarSettings,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: calendar.uses24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

export function createDateTimePicker(calendar: CalendarSettings): DateTimePicker {
  if (Platform.OS === 'ios') return { kind: 'inline', Picker: IosPicker };
  return {
    kind: 'dialog',
    // Android has no combined mode, so the time dialog follows the date dialog.
    async open({ mode, value }) {
      const date = await openAndroidDialog('date', value, calendar);
      return date && mode === 'datetime' ? openAndroidDialog('time', date, calendar) : date;
    },
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
