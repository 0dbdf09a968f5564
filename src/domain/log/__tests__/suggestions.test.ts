import { buildBoutLog } from '../../../../test/builders/records';
import { getAllTags, getRecentLocations, getRecentTags, selectSuggestions } from '../suggestions';

const LOGS = [
  buildBoutLog({ location: 'Salle Verte', tags: ['tempo'] }),
  buildBoutLog({ location: null, tags: ['TEMPO', 'Nerves'] }),
  buildBoutLog({ location: 'City Open', tags: ['épée'] }),
  buildBoutLog({ location: 'salle verte' }),
];

const LOGS_WITH_OLD_TAG = [
  ...Array.from({ length: 1_200 }, () => buildBoutLog()),
  buildBoutLog({ tags: ['old'] }),
];

describe('getRecentLocations', () => {
  it('lists each location once, most recent first', () => {
    expect(getRecentLocations(LOGS)).toEqual(['Salle Verte', 'City Open']);
  });
});

describe('getRecentTags', () => {
  it('lists each tag once, most recent first', () => {
    expect(getRecentTags(LOGS)).toEqual(['tempo', 'Nerves', 'épée']);
  });

  it('reads only the newest 1,200 logs', () => {
    expect(getRecentTags(LOGS_WITH_OLD_TAG)).toEqual([]);
  });
});

describe('getAllTags', () => {
  it('lists each tag once, alphabetically', () => {
    expect(getAllTags(LOGS)).toEqual(['épée', 'Nerves', 'tempo']);
  });

  it('reads every log', () => {
    expect(getAllTags(LOGS_WITH_OLD_TAG)).toEqual(['old']);
  });
});

describe('selectSuggestions', () => {
  it('matches the typed text ignoring case and accents', () => {
    expect(selectSuggestions(['tempo', 'flèche'], 'LECH', [])).toEqual(['flèche']);
  });

  it('omits excluded texts in any case', () => {
    expect(selectSuggestions(['tempo', 'flèche'], '', ['Tempo'])).toEqual(['flèche']);
  });

  it('returns at most eight suggestions', () => {
    expect(selectSuggestions([...'abcdefghi'], '', [])).toEqual([...'abcdefgh']);
  });
});
