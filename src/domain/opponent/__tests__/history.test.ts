import { DRAW, LOSS, NO_SCORE, WIN } from '../../../../test/builders/insights';
import { buildBoutLog, buildOpponent, buildTrainingLog } from '../../../../test/builders/records';
import { getBoutsAgainst, getRecentOpponents, getRecentResults, searchOpponents } from '../history';

const kovacs = buildOpponent({ name: 'Anna Kovács' });
const moreau = buildOpponent({ name: 'Moreau' });
const sorensen = buildOpponent({ name: 'Sørensen' });
const opponents = [kovacs, moreau, sorensen];

describe('getBoutsAgainst', () => {
  it('returns only the bouts that reference the opponent', () => {
    const bout = buildBoutLog({ opponentId: moreau.id });
    const logs = [buildTrainingLog(), bout, buildBoutLog({ opponentId: kovacs.id })];

    expect(getBoutsAgainst(logs, moreau.id)).toEqual([bout]);
  });
});

describe('getRecentResults', () => {
  it('returns the last five results, oldest first', () => {
    const bouts = [WIN, WIN, DRAW, LOSS, LOSS, WIN].map(buildBoutLog);

    expect(getRecentResults(bouts)).toEqual(['loss', 'loss', 'draw', 'win', 'win']);
  });

  it('skips bouts without a result', () => {
    expect(getRecentResults([NO_SCORE, LOSS].map(buildBoutLog))).toEqual(['loss']);
  });
});

describe('searchOpponents', () => {
  it.each([
    ['KOVACS', [kovacs]],
    ['sorensen', [sorensen]],
    [' ore ', [moreau, sorensen]],
    ['', opponents],
    ['.*', []],
  ])('matches the query %p', (query, expected) => {
    expect(searchOpponents(opponents, query)).toEqual(expected);
  });
});

describe('getRecentOpponents', () => {
  const logs = [sorensen, moreau, sorensen].map(({ id }) => buildBoutLog({ opponentId: id }));

  it('orders by latest bout, followed by opponents without bouts', () => {
    expect(getRecentOpponents(logs, opponents, 5)).toEqual([sorensen, moreau, kovacs]);
  });

  it('returns at most limit opponents', () => {
    expect(getRecentOpponents(logs, opponents, 1)).toEqual([sorensen]);
  });
});
