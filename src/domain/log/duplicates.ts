import { getMatchKey } from '../text';

/** Keeps the first spelling of the texts that share a match key. */
export function removeDuplicateTexts(texts: readonly string[]): string[] {
  const textsByMatchKey = new Map<string, string>();
  for (const text of new Set(texts)) {
    const matchKey = getMatchKey(text);
    if (!textsByMatchKey.has(matchKey)) textsByMatchKey.set(matchKey, text);
  }
  return [...textsByMatchKey.values()];
}
