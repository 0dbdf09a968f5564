import { buildSession } from '../../../../test/builders/training';
import {
  getSessionElapsedMs,
  getSessionState,
  liveSessionSchema,
  restoreSession,
} from '../liveSession';
import { advanceSession } from '../sessionTransitions';

describe('restoreSession', () => {
  it('pauses a running session at its last checkpoint', () => {
    const session = restoreSession(buildSession([60], [['checkpoint', 8_000]]));

    expect(getSessionState(session)).toBe('paused');
    expect(getSessionElapsedMs(session, 500_000)).toBe(8_000);
  });

  it('treats a segment change as a checkpoint', () => {
    const session = restoreSession(advanceSession(buildSession([10, 5]), 10_050));

    expect(getSessionElapsedMs(session, 500_000)).toBe(10_050);
  });
});

describe('liveSessionSchema', () => {
  it('rejects a segment index past the last segment', () => {
    const result = liveSessionSchema.safeParse({ ...buildSession([10]), segmentIndex: 1 });

    expect(result.error?.issues).toMatchObject([{ path: ['segmentIndex'] }]);
  });
});
