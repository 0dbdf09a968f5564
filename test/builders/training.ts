import { createSession, type LiveSession } from '../../src/domain/training/liveSession';
import {
  applySessionCommand,
  type SessionCommand,
} from '../../src/domain/training/sessionTransitions';
import type { Template } from '../../src/domain/training/template';
import { buildSegment, buildTemplate } from './records';

/** "Ladder": 10 s of "Lunges", 5 s of "Breathe" (rest) and 10 s of "Steps". */
export function buildLadderTemplate(): Template {
  return buildTemplate({
    id: 'ladder',
    name: 'Ladder',
    segments: [
      buildSegment({ label: 'Lunges', seconds: 10 }),
      buildSegment({ label: 'Breathe', seconds: 5, kind: 'rest' }),
      buildSegment({ label: 'Steps', seconds: 10 }),
    ],
  });
}

export type TimedCommand = [command: SessionCommand, nowMs: number];

/** Returns a session that started at time 0 and has received `commands`. */
export function buildSession(segmentSeconds: number[], commands: TimedCommand[] = []): LiveSession {
  const segments = segmentSeconds.map((seconds) => buildSegment({ seconds }));
  return commands.reduce(
    (session, [command, nowMs]) => applySessionCommand(session, command, nowMs),
    createSession(buildTemplate({ id: 'template', segments }), 'log', 0),
  );
}
