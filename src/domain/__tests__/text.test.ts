import { compareText, getMatchKey, getSearchKey, normalizeLine } from '../text';

describe('normalizeLine', () => {
  it.each([
    ['outer and repeated spaces', '  Salle   Verte ', 'Salle Verte'],
    ['a no-break space and a line break', 'Salle\u00A0Verte\r\n', 'Salle Verte'],
    ['a byte order mark and direction marks', '\uFEFF\u202AMoreau\u202C', 'Moreau'],
    ['a zero-width no-break space inside a word', 'Mor\uFEFFeau', 'Moreau'],
    ['a decomposed accent', 'Kova\u0301cs', 'Kovács'],
  ])('normalises %s', (_description, text, expected) => {
    expect(normalizeLine(text)).toBe(expected);
  });

  it('keeps the joiner inside an emoji sequence', () => {
    expect(normalizeLine('\u{1F469}\u200D\u{1F3EB}')).toBe('\u{1F469}\u200D\u{1F3EB}');
  });
});

describe('getMatchKey', () => {
  it.each(['O’Neill', "O'NEILL", 'o`neill', 'OʼNeill'])('maps %s to one key', (name) => {
    expect(getMatchKey(name)).toBe("o'neill");
  });

  it('keeps accents', () => {
    expect(getMatchKey('KOVÁCS')).toBe('kovács');
  });
});

describe('getSearchKey', () => {
  it.each([
    ['Épée', 'epee'],
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Weiß', 'weiss'],
    [' City OPEN ', 'city open'],
    ['City  Open', 'city open'],
    ['O`Neill', "o'neill"],
  ])('maps %s to %s', (text, expected) => {
    expect(getSearchKey(text)).toBe(expected);
  });
});

describe('compareText', () => {
  it('orders numbers by value', () => {
    expect(['Blade 10', 'Blade 2'].sort(compareText)).toEqual(['Blade 2', 'Blade 10']);
  });
});
