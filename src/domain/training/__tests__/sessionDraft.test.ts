import { buildSession } from '../../../../test/builders/training';
import { createSessionDraft } from '../sessionDraft';

describe('createSessionDraft', () => {
  it('copies the log id, template, start time and completed segments', () => {
    const session = buildSession([60, 30, 60], [['finish', 100_000]]);

    expect(createSessionDraft(session, 'sabre').log).toMatchObject({
      id: 'log',
      kind: 'training',
      weapon: 'sabre',
      templateId: 'template',
      startedAt: '1970-01-01T00:00:00.000Z',
      segmentsDone: 2,
    });
  });

  it.each([
    [2_000, 1],
    [89_999, 1],
    [90_000, 2],
    [39_000_000, 600],
  ])('logs %i ms as %i min', (elapsedMs, expectedMinutes) => {
    const session = buildSession(Array<number>(11).fill(3_600), [['finish', elapsedMs]]);

    expect(createSessionDraft(session, 'foil').log.durationMin).toBe(expectedMinutes);
  });

  it('excludes pauses from the duration', () => {
    const session = buildSession(
      [600],
      [
        ['pause', 60_000],
        ['resume', 900_000],
        ['finish', 960_000],
      ],
    );

    expect(createSessionDraft(session, 'foil').log.durationMin).toBe(2);
  });
});
