import { memoizeFunction } from './memoize';

// Soft hyphen, zero-width spaces, direction marks and word joiner: invisible in pasted text.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const APOSTROPHES = /[\u2018\u2019\u02BC\u2032`\u00B4]/g;
/** Anything except printable ASCII with single spaces and no backtick. */
const NEEDS_NORMALIZATION = /[^ -_a-~]| {2}/;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const collator = new Intl.Collator('en', { numeric: true });

/** Returns `text` as one trimmed NFC line with single spaces. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the schemas' length limits do. `text.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Keeps at most `maxLength` code points, without trailing white space. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

function foldText(text: string): string {
  return normalizeLine(text).replace(APOSTROPHES, "'").toLowerCase();
}

/**
 * Names and tags with equal keys differ only in case, spacing, Unicode form or apostrophes. Keys are
 * cached, because each keystroke in a name field compares the name with every opponent.
 */
export const getMatchKey = memoizeFunction(foldText, new Map());

/** The match key without accents, for substring search. */
export function getSearchKey(text: string): string {
  // Most notes are plain ASCII, and Unicode normalisation is slow on Hermes.
  if (!NEEDS_NORMALIZATION.test(text)) return text.trim().toLowerCase();
  return foldText(text)
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** For short text that recurs, such as names, locations and tags. */
export const getCachedSearchKey = memoizeFunction(getSearchKey, new Map());

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
