import { buildTemplate } from '../../../../test/builders/records';
import { createSession } from '../liveSession';
import { detectSessionEvent } from '../sessionEvents';
import { applySessionCommand } from '../sessionTransitions';

describe('detectSessionEvent without a previous session', () => {
  const runningSession = createSession(buildTemplate(), 'log', 0);

  it('reports the start of a running session', () => {
    expect(detectSessionEvent(null, runningSession)).toBe('started');
  });

  it.each(['pause', 'finish'] as const)('reports nothing for a session after "%s"', (command) => {
    const stoppedSession = applySessionCommand(runningSession, command, 1_000);

    expect(detectSessionEvent(null, stoppedSession)).toBeNull();
  });
});
