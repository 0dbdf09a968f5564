import fc from 'fast-check';
import { buildSession, type TimedCommand } from '../../../../test/builders/training';
import {
  getSegmentElapsedMs,
  getSessionElapsedMs,
  getSessionState,
  liveSessionSchema,
} from '../liveSession';
import { advanceSession, applySessionCommand, reopenSession } from '../sessionTransitions';

describe('advanceSession', () => {
  it('returns the same session until the segment ends', () => {
    const session = buildSession([10, 5]);

    expect(advanceSession(session, 9_999)).toBe(session);
  });

  it('starts the next segment at the end of the current one', () => {
    const session = advanceSession(buildSession([10, 5]), 10_000);

    expect(session).toMatchObject({ segmentIndex: 1, completedSegmentIndexes: [0] });
  });

  it('reaches the exact segment and millisecond after a gap across several segments', () => {
    const session = advanceSession(buildSession([30, 15, 30, 15, 30]), 97_250);

    expect(session.segmentIndex).toBe(4);
    expect(getSegmentElapsedMs(session, 97_250)).toBe(7_250);
  });

  it('ends at the length of the session when the gap is longer', () => {
    const session = advanceSession(buildSession([30, 15]), 9_000_000);

    expect(getSessionState(session)).toBe('ended');
    expect(getSessionElapsedMs(session, 9_000_000)).toBe(45_000);
  });

  it('has zero drift over an hour of irregular ticks and checkpoints', () => {
    const tickIntervalsMs = fc.infiniteStream(fc.integer({ min: 1, max: 1_900 }));
    const property = fc.property(tickIntervalsMs, (intervalsMs) => {
      let session = buildSession(Array<number>(81).fill(45));
      for (let nowMs = 0; nowMs < 3_599_999; nowMs += intervalsMs.next().value) {
        session = applySessionCommand(session, 'checkpoint', nowMs);
      }

      expect(advanceSession(session, 3_599_999).segmentIndex).toBe(79);
      expect(advanceSession(session, 3_600_000)).toMatchObject({
        segmentIndex: 80,
        segmentStartMs: 3_600_000,
        timer: { accumulatedMs: 3_600_000 },
      });
    });

    fc.assert(property, { seed: 1, numRuns: 10 });
  });
});

describe('pause and resume', () => {
  it('counts 7 s after ten cycles of 700 ms', () => {
    const cycles = Array.from({ length: 10 }, (_, cycleIndex): TimedCommand[] => [
      ['resume', cycleIndex * 5_000],
      ['pause', cycleIndex * 5_000 + 700],
    ]);

    expect(getSessionElapsedMs(buildSession([60], cycles.flat()), 100_000)).toBe(7_000);
  });

  it('does not advance while paused', () => {
    const session = buildSession([10, 5], [['pause', 4_000]]);

    expect(advanceSession(session, 60_000)).toBe(session);
  });

  it('ignores resume after the end', () => {
    expect(getSessionState(buildSession([10], [['resume', 11_000]]))).toBe('ended');
  });
});

describe('a clock set backwards', () => {
  it('keeps the segment and the checkpointed time', () => {
    const session = advanceSession(buildSession([10, 5], [['checkpoint', 12_000]]), -3_600_000);

    expect(session.segmentIndex).toBe(1);
    expect(getSegmentElapsedMs(session, -3_600_000)).toBe(2_000);
  });

  it('resumes counting from the next checkpoint', () => {
    const session = buildSession(
      [60],
      [
        ['checkpoint', 12_000],
        ['checkpoint', -3_600_000],
      ],
    );

    expect(getSessionElapsedMs(session, -3_599_000)).toBe(13_000);
  });
});

describe('skip', () => {
  it('starts the next segment at its full length', () => {
    const session = buildSession([10, 5], [['skip', 4_000]]);

    expect(session.segmentIndex).toBe(1);
    expect(getSegmentElapsedMs(session, 4_000)).toBe(0);
  });

  it('does not complete the skipped segment', () => {
    const session = advanceSession(buildSession([10, 5], [['skip', 4_000]]), 60_000);

    expect(session.completedSegmentIndexes).toEqual([1]);
  });

  it('excludes the skipped time from the elapsed time', () => {
    const session = advanceSession(buildSession([10, 5], [['skip', 4_000]]), 60_000);

    expect(getSessionElapsedMs(session, 60_000)).toBe(9_000);
  });

  it('leaves a paused session paused', () => {
    const session = buildSession(
      [10, 5],
      [
        ['pause', 1_000],
        ['skip', 2_000],
      ],
    );

    expect(getSessionState(session)).toBe('paused');
  });

  it('ends the session on the last segment', () => {
    const session = buildSession([10], [['skip', 4_000]]);

    expect(session).toMatchObject({ isEnded: true, completedSegmentIndexes: [] });
  });
});

describe('previous', () => {
  it('continues a skipped segment from the skip', () => {
    const session = buildSession(
      [10, 5],
      [
        ['skip', 4_000],
        ['previous', 6_000],
      ],
    );

    expect(session.segmentIndex).toBe(0);
    expect(getSegmentElapsedMs(session, 6_000)).toBe(4_000);
  });

  it('restarts a completed segment', () => {
    const session = buildSession(
      [10, 5, 10],
      [
        ['skip', 4_000],
        ['previous', 11_000],
      ],
    );

    expect(session.segmentIndex).toBe(1);
    expect(getSegmentElapsedMs(session, 11_000)).toBe(0);
  });

  it('counts a repeated segment once', () => {
    const session = advanceSession(buildSession([10, 5], [['previous', 12_000]]), 60_000);

    expect(session.completedSegmentIndexes).toEqual([0, 1]);
  });

  it('has no effect on the first segment', () => {
    const session = buildSession([10, 5]);

    expect(applySessionCommand(session, 'previous', 3_000)).toBe(session);
  });
});

describe('reopenSession', () => {
  it('pauses a session where it was finished', () => {
    const session = reopenSession(buildSession([10], [['finish', 4_000]]));

    expect(getSessionState(session)).toBe('paused');
    expect(getSegmentElapsedMs(session, 60_000)).toBe(4_000);
  });

  it('leaves a session ended once its last segment has expired', () => {
    const session = reopenSession(advanceSession(buildSession([10]), 10_000));

    expect(getSessionState(session)).toBe('ended');
  });
});

it('produces a valid stored record after any commands at any times', () => {
  const timedCommand = fc.tuple(
    fc.constantFrom('checkpoint', 'pause', 'resume', 'skip', 'previous', 'finish'),
    fc.integer({ min: -10_000, max: 30_000 }),
  );
  const property = fc.property(fc.array(timedCommand), (commands) => {
    const session = buildSession([10, 5, 10, 5, 30], commands);

    expect(liveSessionSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
