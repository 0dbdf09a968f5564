import { parseTypedInteger } from '../typedInteger';

describe('parseTypedInteger', () => {
  it.each([
    ['plain digits', '12'],
    ['outer spaces', ' 12 '],
    ['a leading zero', '012'],
    ['full-width digits', '１２'],
    ['Arabic-Indic digits', '١٢'],
    ['Persian digits', '۱۲'],
    ['a pasted direction mark', '\u200E12'],
  ])('reads 12 written with %s', (_description, text) => {
    expect(parseTypedInteger(text)).toBe(12);
  });

  it.each(['', '  '])('returns null for the blank text %j', (text) => {
    expect(parseTypedInteger(text)).toBeNull();
  });

  it.each(['1.5', '1,5', 'abc', '-3', '1e2', '0x10', '1 2', '2²'])('returns NaN for %j', (text) => {
    expect(parseTypedInteger(text)).toBeNaN();
  });
});
