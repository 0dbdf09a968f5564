import { MS_PER_SECOND } from '../timer';
import {
  getSegmentEndMs,
  getSessionElapsedMs,
  getSessionState,
  isSessionExpired,
  type LiveSession,
} from './liveSession';

const COUNTDOWN_SECONDS = 3;

export type SessionEvent = 'started' | 'segmentChanged' | 'expired' | 'finishedEarly';

/** Returns the one event between two states, however many segments lie between them. */
export function detectSessionEvent(
  previous: LiveSession | null,
  current: LiveSession,
): SessionEvent | null {
  // Undoing a restore also sets a session where there was none, and it may be paused or ended.
  if (!previous) return getSessionState(current) === 'running' ? 'started' : null;
  if (current.isEnded && !previous.isEnded) {
    return isSessionExpired(current) ? 'expired' : 'finishedEarly';
  }
  return current.segmentIndex === previous.segmentIndex ? null : 'segmentChanged';
}

/** Returns 3, 2 or 1 during the last seconds of the current segment, otherwise null. */
export function getCountdownSecond(session: LiveSession, nowMs: number): number | null {
  const remainingMs = getSegmentEndMs(session) - getSessionElapsedMs(session, nowMs);
  const remainingSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
  return remainingSeconds >= 1 && remainingSeconds <= COUNTDOWN_SECONDS ? remainingSeconds : null;
}
