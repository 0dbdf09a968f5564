import { buildOpponent } from '../../../../test/builders/records';
import { createOpponent, findNameConflict, findOpponentByName, opponentSchema } from '../opponent';

describe('findOpponentByName', () => {
  const opponent = buildOpponent({ name: "Zoé O'Neill" });

  it.each([
    ['letter case', "ZOÉ o'neill"],
    ['outer spaces', "  Zoé O'Neill\n"],
    ['repeated spaces', "Zoé   O'Neill"],
    ['a no-break space', "Zoé\u00A0O'Neill"],
    ['Unicode form', "Zoe\u0301 O'Neill"],
    ['a typographic apostrophe', 'Zoé O\u2019Neill'],
    ['a backtick for the apostrophe', 'Zoé O`Neill'],
    ['direction marks', "\u202AZoé O'Neill\u202C"],
  ])('ignores %s', (_difference, name) => {
    expect(findOpponentByName([opponent], name)).toBe(opponent);
  });

  it.each(["Zoe O'Neill", 'Zoé ONeill', 'Zoé', ''])('does not match %p', (name) => {
    expect(findOpponentByName([opponent], name)).toBeUndefined();
  });
});

describe('findNameConflict', () => {
  const moreau = buildOpponent({ name: 'Moreau' });
  const tanaka = buildOpponent({ name: 'Tanaka' });

  it('returns the other opponent that has the name', () => {
    expect(findNameConflict([moreau, tanaka], { ...moreau, name: 'TANAKA' })).toBe(tanaka);
  });

  it('allows an opponent to change the letter case of its own name', () => {
    expect(findNameConflict([moreau, tanaka], { ...moreau, name: 'MOREAU' })).toBeUndefined();
  });
});

describe('createOpponent', () => {
  it('normalises the spacing of the name and keeps its letter case', () => {
    const opponent = createOpponent('id', '  de   la TOUR ', '2027-01-09T09:00:00.000Z');

    expect(opponent.name).toBe('de la TOUR');
  });
});

describe('opponentSchema', () => {
  it.each([
    ['a blank name', { name: ' \u200B ' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }],
    ['a scouting note of 1,001 characters', { scoutingNote: 'a'.repeat(1_001) }],
  ])('rejects %s', (_description, overrides) => {
    expect(opponentSchema.safeParse(buildOpponent(overrides)).success).toBe(false);
  });

  it('converts a blank scouting note to null', () => {
    expect(opponentSchema.parse(buildOpponent({ scoutingNote: ' \n' })).scoutingNote).toBeNull();
  });
});
