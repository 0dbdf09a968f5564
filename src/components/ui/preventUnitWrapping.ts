/** Joins each number to the word after it with a no-break space, so "3 min" stays on one line. */
export function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00A0');
}
