import { normalizeLine } from './text';

/** Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16. */
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Returns null if `text` is blank, and NaN if it is anything other than digits. */
export function parseTypedInteger(text: string): number | null {
  const digits = normalizeLine(text).replace(NON_LATIN_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
