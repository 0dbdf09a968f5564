import { buildBout, playBout, repeatTouch, runClock } from '../../../../test/builders/bout';
import { convertBoutToLog } from '../boutLog';

describe('convertBoutToLog', () => {
  const extraTimeBout = playBout(buildBout({ format: 'pool' }), [
    ...repeatTouch('double', 4),
    ...runClock(180_000),
    { type: 'setPriority', fencer: 'me' },
  ]);

  it('copies the id, start time, weapon, score and touches', () => {
    const bout = playBout(buildBout({ target: 2 }), ['double', 'me']);

    expect(convertBoutToLog(bout)).toMatchObject({
      id: 'live-bout-log',
      startedAt: '2027-01-09T10:00:00.000Z',
      weapon: 'epee',
      myScore: 2,
      oppScore: 1,
      touches: [{ side: 'double' }, { side: 'me' }],
    });
  });

  it.each([
    ['practice', 'training_bout'],
    ['pool', 'pool'],
    ['elimination', 'de'],
  ] as const)('gives the format %s the stage %s', (format, expectedStage) => {
    expect(convertBoutToLog(buildBout({ format })).stage).toBe(expectedStage);
  });

  it.each([
    [0, 1],
    [89_000, 1],
    [90_000, 2],
  ])('rounds %d ms of fencing to %d min', (waitMs, expectedMinutes) => {
    const bout = playBout(buildBout(), [{ waitMs }, { type: 'end' }]);

    expect(convertBoutToLog(bout).durationMin).toBe(expectedMinutes);
  });

  it('records a victory on priority at the actual score', () => {
    const log = convertBoutToLog(playBout(extraTimeBout, runClock(60_000)));

    expect(log).toMatchObject({ myScore: 4, oppScore: 4, winner: 'me', winReason: 'priority' });
  });

  it('lets priority decide a manual end in the extra minute', () => {
    expect(convertBoutToLog(playBout(extraTimeBout, [{ type: 'end' }])).winner).toBe('me');
  });

  it('sets no winner when a touch decides the extra minute', () => {
    const log = convertBoutToLog(playBout(extraTimeBout, ['opp']));

    expect(log).toMatchObject({ myScore: 4, oppScore: 5, winner: null, winReason: null });
  });

  it('gives the victory to the trailing fencer when the leader withdraws', () => {
    const bout = playBout(buildBout(), ['opp', { type: 'withdraw', fencer: 'opp' }]);

    expect(convertBoutToLog(bout)).toMatchObject({ winner: 'me', winReason: 'withdrawal' });
  });
});
