/** @timezone America/Los_Angeles */
import { buildRawBackupText } from '../../../../test/builders/backup';
import {
  buildBoutLog,
  buildOpponent,
  buildSegment,
  buildTemplate,
  buildTrainingLog,
} from '../../../../test/builders/records';
import { readProblem } from '../../../../test/support/backup';
import { parseBackup } from '../parseBackup';

const TIMESTAMP = '2026-11-02T18:00:00.000Z';
const MASK = {
  id: 'mask',
  name: 'Club mask',
  category: 'mask',
  condition: 'good',
  usageCount: 0,
  maintenance: [],
};
const CLEANING = { id: 'wash', date: TIMESTAMP, action: 'clean' };

function parseFields(fields: Record<string, unknown>) {
  return parseBackup(buildRawBackupText(fields));
}

function omitNullFields(record: object) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));
}

describe('tolerated records', () => {
  const training = buildTrainingLog({ id: '1', startedAt: TIMESTAMP });
  const bout = buildBoutLog({ id: '2', startedAt: TIMESTAMP });

  it.each([
    ['a training log without its optional fields', omitNullFields(training), training],
    ['a bout without its optional fields', omitNullFields(bout), bout],
    ['unknown fields', { ...bout, referee: { name: 'Smith' } }, bout],
    ['the fields of the other kind', { ...training, myScore: null, touches: [] }, training],
    ['a timestamp with an offset', { ...bout, startedAt: '2026-11-03T07:00:00.000+13:00' }, bout],
    ['a timestamp without milliseconds', { ...bout, startedAt: '2026-11-02T18:00:00Z' }, bout],
    ['one score without the other', { ...bout, oppScore: undefined }, { ...bout, oppScore: null }],
  ])('restores %s', async (_input, log, expectedLog) => {
    const { logbook } = await parseFields({ logs: [log] });

    expect(logbook.logs).toEqual([expectedLog]);
  });

  it('ignores unknown top-level fields', async () => {
    const { logbook } = await parseFields({ clubs: [{ name: 'Salle Léon' }] });

    expect(logbook).toEqual({ templates: [], logs: [], opponents: [], gear: [] });
  });

  it('sorts logs newest first', async () => {
    const logs = [bout, buildBoutLog({ id: 'newer', startedAt: '2026-12-01T18:00:00.000Z' })];

    const { logbook } = await parseFields({ logs });

    expect(logbook.logs.map((log) => log.id)).toEqual(['newer', '2']);
  });

  it('gives a template without segments one that has its name', async () => {
    const name = 'Advance, retreat, lunge and recovery';

    const { logbook } = await parseFields({ templates: [buildTemplate({ name, segments: [] })] });

    expect(logbook.templates[0]?.segments).toMatchObject([
      { label: 'Advance, retreat, lunge and re', seconds: 30, kind: 'work' },
    ]);
  });

  it('reads a date-only maintenance date as local noon', async () => {
    const gear = [{ ...MASK, maintenance: [{ ...CLEANING, date: '2026-12-01' }] }];

    const { logbook } = await parseFields({ gear });

    expect(logbook.gear[0]?.maintenance[0]?.date).toBe('2026-12-01T20:00:00.000Z');
  });
});

describe('references', () => {
  it.each([
    ['gear item', buildBoutLog({ gearIds: ['lost', 'mask'] }), { gearIds: ['mask'] }],
    ['opponent', buildBoutLog({ opponentId: 'lost' }), { opponentId: null }],
    ['template', buildTrainingLog({ templateId: 'lost' }), { templateId: null }],
  ])('drops and counts a reference to a missing %s', async (_target, log, expectedFields) => {
    const backup = await parseFields({ logs: [log], gear: [MASK] });

    expect(backup).toMatchObject({ unlinkedLogCount: 1, logbook: { logs: [expectedFields] } });
  });

  it('keeps a repeated gear id once', async () => {
    const logs = [buildBoutLog({ gearIds: ['mask', 'mask'] })];

    const backup = await parseFields({ logs, gear: [MASK] });

    expect(backup).toMatchObject({
      unlinkedLogCount: 0,
      logbook: { logs: [{ gearIds: ['mask'] }] },
    });
  });
});

describe('gear usage', () => {
  const logs = [buildBoutLog({ gearIds: ['mask'] }), buildBoutLog({ gearIds: ['mask'] })];

  it.each([
    [30, 28],
    [2, 0],
    [0, 0],
  ])(
    'converts a usageCount of %i with two logs to %i unlogged uses',
    async (usageCount, expected) => {
      const { logbook } = await parseFields({ logs, gear: [{ ...MASK, usageCount }] });

      expect(logbook.gear[0]?.unloggedUsageCount).toBe(expected);
    },
  );

  it('keeps lastUsedAt if no log references the item', async () => {
    const { logbook } = await parseFields({ gear: [{ ...MASK, lastUsedAt: TIMESTAMP }] });

    expect(logbook.gear[0]?.unloggedLastUsedAt).toBe(TIMESTAMP);
  });

  it('leaves lastUsedAt to the logs that reference the item', async () => {
    const { logbook } = await parseFields({ logs, gear: [{ ...MASK, lastUsedAt: TIMESTAMP }] });

    expect(logbook.gear[0]?.unloggedLastUsedAt).toBeNull();
  });
});

describe('opponents with matching names', () => {
  const opponents = [
    buildOpponent({ id: 'first', name: "O'Neill", scoutingNote: 'Low line' }),
    buildOpponent({ id: 'second', name: 'o’neill', hand: 'left', scoutingNote: 'Counters' }),
  ];

  it('merges their profiles into the first', async () => {
    expect(await parseFields({ opponents })).toMatchObject({
      mergedOpponentCount: 1,
      logbook: {
        opponents: [
          { id: 'first', name: "O'Neill", hand: 'left', scoutingNote: 'Low line\n\nCounters' },
        ],
      },
    });
  });

  it('refuses them if their scouting notes together exceed the length limit', async () => {
    const opponentsWithLongNotes = ['a', 'b'].map((letter) =>
      buildOpponent({ scoutingNote: letter.repeat(600) }),
    );

    expect(
      await readProblem(buildRawBackupText({ opponents: opponentsWithLongNotes })),
    ).toMatchObject({ recordNumber: 2, field: 'scoutingNote' });
  });

  it('moves their bouts to the first', async () => {
    const backup = await parseFields({ opponents, logs: [buildBoutLog({ opponentId: 'second' })] });

    expect(backup).toMatchObject({
      unlinkedLogCount: 0,
      logbook: { logs: [{ opponentId: 'first' }] },
    });
  });
});

describe('refused backups', () => {
  it('refuses a newer schemaVersion before it checks any other field', async () => {
    expect(await readProblem('{"schemaVersion":2}')).toEqual({ code: 'newerVersion' });
  });

  it.each([
    ['schemaVersion', 0],
    ['schemaVersion', '1'],
    ['exportedAt', 'yesterday'],
    ['templates', undefined],
    ['logs', null],
    ['opponents', {}],
    ['gear', 'none'],
  ])('refuses a backup whose %s is %p', async (field, value) => {
    expect(await readProblem(buildRawBackupText({ [field]: value }))).toEqual({
      code: 'invalidBackupField',
      field,
    });
  });

  it.each([[null], [7], ['bout'], [[]]])('refuses %p as a log', async (log) => {
    expect(await readProblem(buildRawBackupText({ logs: [log] }))).toEqual({
      code: 'invalidRecord',
      collection: 'logs',
      recordNumber: 1,
    });
  });

  it.each([
    ['logs', 'myScore', buildBoutLog({ myScore: 99 })],
    ['logs', 'durationMin', buildBoutLog({ durationMin: 0 })],
    ['logs', 'startedAt', buildBoutLog({ startedAt: '2026-02-30T10:00:00Z' })],
    ['logs', 'startedAt', buildBoutLog({ startedAt: '9999-12-31T23:00:00-05:00' })],
    ['logs', 'startedAt', buildBoutLog({ startedAt: '0000-01-01T00:00:00+01:00' })],
    ['logs', 'kind', { ...buildBoutLog(), kind: 'lesson' }],
    ['logs', 'touches', { ...buildBoutLog(), touches: [{ seq: 1, side: 'left', clockMs: 0 }] }],
    ['templates', 'segments', buildTemplate({ segments: Array(2).fill(buildSegment()) })],
    ['opponents', 'name', buildOpponent({ name: ' ' })],
    ['gear', 'usageCount', { ...MASK, usageCount: -1 }],
    ['gear', 'maintenance', { ...MASK, maintenance: [CLEANING, CLEANING] }],
  ])('names the invalid field of %s: %s', async (collection, field, record) => {
    expect(await readProblem(buildRawBackupText({ [collection]: [record] }))).toEqual({
      code: 'invalidRecordField',
      collection,
      recordNumber: 1,
      field,
    });
  });

  it('names the record that repeats an id from an earlier chunk', async () => {
    const logs = Array.from({ length: 250 }, (_, index) => buildBoutLog({ id: `${index % 249}` }));

    expect(await readProblem(buildRawBackupText({ logs }))).toEqual({
      code: 'duplicateId',
      collection: 'logs',
      recordNumber: 250,
    });
  });
});
