import { checkpointTimer, createPausedTimer, getElapsedMs, pauseTimer, startTimer } from '../timer';
import {
  getSegmentElapsedMs,
  getSegmentEndMs,
  isSessionExpired,
  type LiveSession,
} from './liveSession';

export type SessionCommand = 'checkpoint' | 'pause' | 'resume' | 'skip' | 'previous' | 'finish';

function isOnLastSegment({ segmentIndex, segments }: LiveSession): boolean {
  return segmentIndex === segments.length - 1;
}

/** The next segment starts at the exact end of this one, so a late tick causes no drift. */
function completeSegment(session: LiveSession, nowMs: number): LiveSession {
  const endMs = getSegmentEndMs(session);
  const completedSegmentIndexes = [
    ...new Set([...session.completedSegmentIndexes, session.segmentIndex]),
  ];
  if (isOnLastSegment(session)) {
    return { ...session, completedSegmentIndexes, timer: createPausedTimer(endMs), isEnded: true };
  }
  return {
    ...session,
    completedSegmentIndexes,
    timer: checkpointTimer(session.timer, nowMs),
    segmentIndex: session.segmentIndex + 1,
    segmentStartMs: endMs,
    skippedSegmentElapsedMs: 0,
  };
}

/** Completes every segment that has ended by `nowMs`. Returns `session` itself if none has. */
export function advanceSession(session: LiveSession, nowMs: number): LiveSession {
  const elapsedMs = getElapsedMs(session.timer, nowMs);
  let advancedSession = session;
  while (!advancedSession.isEnded && elapsedMs >= getSegmentEndMs(advancedSession)) {
    advancedSession = completeSegment(advancedSession, nowMs);
  }
  return advancedSession;
}

function finishSession(session: LiveSession, nowMs: number): LiveSession {
  return { ...session, timer: pauseTimer(session.timer, nowMs), isEnded: true };
}

function skipSegment(session: LiveSession, nowMs: number): LiveSession {
  if (isOnLastSegment(session)) return finishSession(session, nowMs);
  const timer = checkpointTimer(session.timer, nowMs);
  return {
    ...session,
    timer,
    segmentIndex: session.segmentIndex + 1,
    segmentStartMs: timer.accumulatedMs,
    skippedSegmentElapsedMs: getSegmentElapsedMs(session, nowMs),
  };
}

/** A segment that was just skipped continues from the skip. Any other starts again. */
function returnToPreviousSegment(session: LiveSession, nowMs: number): LiveSession {
  if (session.segmentIndex === 0) return session;
  const timer = checkpointTimer(session.timer, nowMs);
  return {
    ...session,
    timer,
    segmentIndex: session.segmentIndex - 1,
    segmentStartMs: timer.accumulatedMs - session.skippedSegmentElapsedMs,
    skippedSegmentElapsedMs: 0,
  };
}

/** Advances the session to `nowMs`, then applies `command` unless the session has ended. */
export function applySessionCommand(
  previousSession: LiveSession,
  command: SessionCommand,
  nowMs: number,
): LiveSession {
  const session = advanceSession(previousSession, nowMs);
  if (session.isEnded) return session;
  switch (command) {
    case 'checkpoint':
      return { ...session, timer: checkpointTimer(session.timer, nowMs) };
    case 'pause':
      return { ...session, timer: pauseTimer(session.timer, nowMs) };
    case 'resume':
      return { ...session, timer: startTimer(session.timer, nowMs) };
    case 'skip':
      return skipSegment(session, nowMs);
    case 'previous':
      return returnToPreviousSegment(session, nowMs);
    case 'finish':
      return finishSession(session, nowMs);
  }
}

/** Reverts an early finish: the session is paused where it stopped. */
export function reopenSession(session: LiveSession): LiveSession {
  return isSessionExpired(session) ? session : { ...session, isEnded: false };
}
