import { useShallow } from 'zustand/react/shallow';
import { MS_PER_SECOND } from '../domain/timer';
import {
  getSessionState,
  type LiveSession,
  type SessionState,
} from '../domain/training/liveSession';
import { useLiveRecords } from './useAppStore';
import { useClockValue } from './useClockValue';

export const SESSION_TICK_INTERVAL_MS = 100;

export type SessionPosition = Pick<LiveSession, 'templateName' | 'segments' | 'segmentIndex'>;

export interface SessionStatus extends SessionPosition {
  state: SessionState;
}

/** Returns the open session without its timer, so that a checkpoint causes no render. */
export function useSessionStatus(): SessionStatus | null {
  return useLiveRecords(
    useShallow(({ liveSession }) => {
      if (!liveSession) return null;
      const { templateName, segments, segmentIndex } = liveSession;
      return { templateName, segments, segmentIndex, state: getSessionState(liveSession) };
    }),
  );
}

/**
 * Returns a time of the open session in seconds, or 0 without a session. The value is rounded
 * down to a multiple of `resolutionMs`, and the component re-renders when it changes.
 */
export function useSessionSeconds(
  getTimeMs: (session: LiveSession, nowMs: number) => number,
  resolutionMs = MS_PER_SECOND,
): number {
  const session = useLiveRecords((records) => records.liveSession);
  const isRunning = session !== null && getSessionState(session) === 'running';
  const stepCount = useClockValue(
    (nowMs) => (session ? Math.floor(getTimeMs(session, nowMs) / resolutionMs) : 0),
    isRunning ? SESSION_TICK_INTERVAL_MS : null,
  );
  return (stepCount * resolutionMs) / MS_PER_SECOND;
}
