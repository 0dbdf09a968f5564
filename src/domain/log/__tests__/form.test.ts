import { buildBoutLog, buildTouches, buildTrainingLog } from '../../../../test/builders/records';
import { createLogFormValues, logFormSchema, type LogFormValues } from '../form';
import type { Log } from '../log';

const REVIEW = {
  location: 'Salle Verte',
  tags: ['tempo', 'one, two'],
  notes: 'First line\n\nSecond line',
  footwork: 1,
  attack: 3,
  defence: 5,
  gearIds: ['mask', 'blade'],
};

function parseForm(log: Log, changes: Partial<LogFormValues> = {}) {
  return logFormSchema.safeParse({
    ...createLogFormValues({ log, opponentName: null }),
    ...changes,
  });
}

function getInvalidPaths(log: Log, changes: Partial<LogFormValues>) {
  return parseForm(log, changes).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('an unchanged form', () => {
  it.each([
    ['a blank training log', buildTrainingLog()],
    [
      'a complete training log',
      buildTrainingLog({
        ...REVIEW,
        templateId: 'ladder',
        segmentsDone: 0,
        focus: 'Lunge',
        intensity: 10,
      }),
    ],
    ['a bout without stage or scores', buildBoutLog({ myScore: null, oppScore: null })],
    [
      'a complete bout',
      buildBoutLog({
        ...REVIEW,
        opponentId: 'moreau',
        stage: 'de',
        touches: buildTouches(['me', 'double']),
      }),
    ],
    [
      'a penalty touch',
      buildBoutLog({
        touches: [{ seq: 1, side: 'me', clockMs: 5, remainingMs: 9, isPenalty: true }],
      }),
    ],
    [
      'a 0–0 win on priority',
      buildBoutLog({ myScore: 0, oppScore: 0, winner: 'me', winReason: 'priority' }),
    ],
    ['a withdrawal while ahead', buildBoutLog({ winner: 'opp', winReason: 'withdrawal' })],
    ['a winner without a reason', buildBoutLog({ winner: 'opp' })],
  ])('outputs %s as it was', (_description, log) => {
    expect(parseForm(log).data).toStrictEqual({ log, opponentName: null });
  });
});

describe('duration', () => {
  it.each([
    ['1', 1],
    ['600', 600],
    [' 012 ', 12],
  ])('accepts %j', (durationMin, expectedMinutes) => {
    expect(parseForm(buildTrainingLog(), { durationMin }).data?.log.durationMin).toBe(
      expectedMinutes,
    );
  });

  it.each(['0', '601', '', '1.5', 'abc'])('rejects %j', (durationMin) => {
    expect(getInvalidPaths(buildTrainingLog(), { durationMin })).toEqual(['durationMin']);
  });
});

describe('scores', () => {
  it('accepts 0 and 45', () => {
    const { data } = parseForm(buildBoutLog(), { score: { me: '0', opp: '45' } });

    expect(data?.log).toMatchObject({ myScore: 0, oppScore: 45 });
  });

  it.each(['46', '-1', '1.5', 'abc'])('rejects %j', (me) => {
    expect(getInvalidPaths(buildBoutLog(), { score: { me, opp: '3' } })).toEqual(['score.me']);
  });

  it.each([
    [{ me: '', opp: '3' }, 'score.me'],
    [{ me: '0', opp: '' }, 'score.opp'],
  ])('marks the missing score of %j', (score, expectedPath) => {
    expect(getInvalidPaths(buildBoutLog(), { score })).toEqual([expectedPath]);
  });
});

describe('ratings', () => {
  it.each([
    ['footwork', 0],
    ['attack', 6],
    ['defence', 2.5],
    ['intensity', 11],
  ])('rejects %s of %d', (name, value) => {
    expect(getInvalidPaths(buildTrainingLog(), { [name]: value })).toEqual([name]);
  });
});

describe.each([
  ['location', 80, buildTrainingLog()],
  ['focus', 80, buildTrainingLog()],
  ['notes', 4_000, buildTrainingLog()],
  ['opponentName', 80, buildBoutLog()],
])('%s', (name, maxLength, log) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(getInvalidPaths(log, { [name]: 'x'.repeat(maxLength) })).toEqual([]);
  });

  it('rejects one more character', () => {
    expect(getInvalidPaths(log, { [name]: 'x'.repeat(maxLength + 1) })).toEqual([name]);
  });
});

describe('logFormSchema', () => {
  it('outputs null for blank text', () => {
    const { data } = parseForm(buildTrainingLog(), { location: ' ', notes: '\n', focus: '' });

    expect(data?.log).toMatchObject({ location: null, notes: null, focus: null });
  });

  it('ignores invalid input in the fields of the other kind', () => {
    const log = buildTrainingLog();

    const { data } = parseForm(log, { opponentName: 'Moreau', score: { me: '99', opp: '' } });

    expect(data).toStrictEqual({ log, opponentName: null });
  });

  it('reports every invalid field at once', () => {
    const changes = { durationMin: 'abc', score: { me: '5', opp: '' } };

    expect(getInvalidPaths(buildBoutLog(), changes)).toEqual(['durationMin', 'score.opp']);
  });
});
