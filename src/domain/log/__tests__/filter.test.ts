import {
  buildBoutLog,
  buildOpponent,
  buildTemplate,
  buildTrainingLog,
} from '../../../../test/builders/records';
import type { Logbook } from '../../logbook';
import { EMPTY_LOG_FILTER, filterLogs, type LogFilter } from '../filter';

const LOGBOOK: Logbook = {
  gear: [],
  templates: [buildTemplate({ id: '1', name: 'Ladder' })],
  opponents: [
    buildOpponent({ id: '1', name: 'Kovács' }),
    buildOpponent({ id: '2', name: 'Søren O’Neill' }),
  ],
  logs: [
    buildBoutLog({ id: 'epeeBout', opponentId: '1', location: 'City Open', tags: ['Tempo'] }),
    buildBoutLog({
      id: 'foilBout',
      opponentId: '2',
      weapon: 'foil',
      notes: 'Late parry (six).\nGood flèche.',
    }),
    buildTrainingLog({ id: 'epeeTraining', templateId: '1', tags: ['tempo change'] }),
    buildTrainingLog({
      id: 'foilTraining',
      weapon: 'foil',
      focus: 'Small steps',
      tags: ['lesson', 'tempo'],
    }),
  ],
};

function findLogIds(filter: Partial<LogFilter>, logbook = LOGBOOK) {
  return filterLogs(logbook, { ...EMPTY_LOG_FILTER, ...filter }).map((log) => log.id);
}

describe('filters', () => {
  it('returns the same array for a blank filter', () => {
    expect(filterLogs(LOGBOOK, { ...EMPTY_LOG_FILTER, query: ' ' })).toBe(LOGBOOK.logs);
  });

  it('filters by kind', () => {
    expect(findLogIds({ kind: 'bout' })).toEqual(['epeeBout', 'foilBout']);
  });

  it('filters by weapon', () => {
    expect(findLogIds({ weapon: 'foil' })).toEqual(['foilBout', 'foilTraining']);
  });

  it('filters by a whole tag in any case', () => {
    expect(findLogIds({ tag: 'tempo' })).toEqual(['epeeBout', 'foilTraining']);
  });

  it('combines filters', () => {
    expect(findLogIds({ kind: 'training', weapon: 'foil', tag: 'tempo' })).toEqual([
      'foilTraining',
    ]);
  });

  it('combines a filter with the query', () => {
    expect(findLogIds({ kind: 'bout', query: 'tempo' })).toEqual(['epeeBout']);
  });
});

describe('search', () => {
  it.each([
    ['opponent', 'Kovács', 'epeeBout'],
    ['location', 'City', 'epeeBout'],
    ['notes', 'parry', 'foilBout'],
    ['template', 'Ladder', 'epeeTraining'],
    ['focus', 'steps', 'foilTraining'],
    ['tags', 'less', 'foilTraining'],
  ])('covers the %s', (_fieldName, query, expectedId) => {
    expect(findLogIds({ query })).toEqual([expectedId]);
  });

  it.each(['FLECHE', 'fle\u0300che', 'párry', "soren o'neill", '  late   parry '])(
    'matches the spelling %j',
    (query) => {
      expect(findLogIds({ query })).toEqual(['foilBout']);
    },
  );

  it('requires every word, in any field and order', () => {
    expect(findLogIds({ query: 'tempo kovacs' })).toEqual(['epeeBout']);
  });

  it('treats punctuation as text', () => {
    expect(findLogIds({ query: '(six' })).toEqual(['foilBout']);
  });

  it.each(['null', 'undefined'])('does not match an absent field as %j', (query) => {
    expect(findLogIds({ query })).toEqual([]);
  });

  it('finds an opponent renamed since the previous search', () => {
    findLogIds({ query: 'kovacs' });
    const logbook = { ...LOGBOOK, opponents: [buildOpponent({ id: '1', name: 'Varga' })] };

    expect(findLogIds({ query: 'varga' }, logbook)).toEqual(['epeeBout']);
  });

  it('finds a log edited since the previous search', () => {
    findLogIds({ query: 'kovacs' });
    const logbook = { ...LOGBOOK, logs: [buildBoutLog({ id: 'epeeBout', notes: 'Remise' })] };

    expect(findLogIds({ query: 'remise' }, logbook)).toEqual(['epeeBout']);
  });
});
