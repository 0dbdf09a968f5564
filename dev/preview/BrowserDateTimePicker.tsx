import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { InlinePickerProps } from '../../src/services/types';
import { fontFamilies, radii, spacing } from '../../src/theme';

export function BrowserDateTimePicker({
  mode,
  value,
  isDark,
  onChange,
}: InlinePickerProps): ReactElement {
  const isDateOnly = mode === 'date';

  function handleInput(text: string): void {
    // The native pickers keep the time of day in date mode.
    const date = parseISO(isDateOnly ? `${text}T${format(value, 'HH:mm:ss')}` : text);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      aria-label="Date picker"
      type={isDateOnly ? 'date' : 'datetime-local'}
      defaultValue={format(value, isDateOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        padding: spacing.md,
        border: '1px solid GrayText',
        borderRadius: radii.input,
        font: `17px ${fontFamilies.regular}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
