import { z } from 'zod';
import { idSchema } from '../fields';
import {
  createPausedTimer,
  getElapsedMs,
  isTimerRunning,
  MS_PER_SECOND,
  restoreTimer,
  startTimer,
  timerSchema,
} from '../timer';
import { templateSchema, type Segment, type Template } from './template';

const segmentIndexSchema = z.int().min(0);

export const liveSessionSchema = z
  .object({
    logId: idSchema,
    templateId: idSchema,
    /** The name and segments are copies, so editing or deleting the template has no effect. */
    templateName: templateSchema.shape.name,
    segments: templateSchema.shape.segments,
    /** Wall-clock time of the first start. */
    startedAtMs: z.number(),
    /** Measures the whole session, without its pauses. */
    timer: timerSchema,
    segmentIndex: segmentIndexSchema,
    /** The reading of `timer` that corresponds to the start of the current segment. */
    segmentStartMs: z.number().min(0),
    /** How long the preceding segment had run if a skip led to the current one, otherwise 0. */
    skippedSegmentElapsedMs: z.number().min(0),
    /** Each segment that has run to its end, once. */
    completedSegmentIndexes: z.array(segmentIndexSchema),
    isEnded: z.boolean(),
  })
  .refine(({ segmentIndex, segments }) => segmentIndex < segments.length, {
    path: ['segmentIndex'],
    error: 'segmentIndex must be less than segments.length',
  });
export type LiveSession = z.infer<typeof liveSessionSchema>;

export type SessionState = 'running' | 'paused' | 'ended';

/** Returns a session that runs from `nowMs`. */
export function createSession(template: Template, logId: string, nowMs: number): LiveSession {
  return {
    logId,
    templateId: template.id,
    templateName: template.name,
    segments: template.segments,
    startedAtMs: nowMs,
    timer: startTimer(createPausedTimer(), nowMs),
    segmentIndex: 0,
    segmentStartMs: 0,
    skippedSegmentElapsedMs: 0,
    completedSegmentIndexes: [],
    isEnded: false,
  };
}

/** Returns a stored session paused at its last checkpoint. */
export function restoreSession(session: LiveSession): LiveSession {
  return { ...session, timer: restoreTimer(session.timer) };
}

export function getSessionState({ isEnded, timer }: LiveSession): SessionState {
  if (isEnded) return 'ended';
  return isTimerRunning(timer) ? 'running' : 'paused';
}

export function getCurrentSegment({
  segments,
  segmentIndex,
}: Pick<LiveSession, 'segments' | 'segmentIndex'>): Segment {
  const segment = segments[segmentIndex];
  if (!segment) {
    throw new RangeError(`segmentIndex ${segmentIndex} is outside ${segments.length} segments`);
  }
  return segment;
}

/** Returns the timer reading at which the current segment ends. */
export function getSegmentEndMs(session: LiveSession): number {
  return session.segmentStartMs + getCurrentSegment(session).seconds * MS_PER_SECOND;
}

/** Stops at the end of the current segment until the session is advanced past it. */
export function getSessionElapsedMs(session: LiveSession, nowMs: number): number {
  return Math.min(getElapsedMs(session.timer, nowMs), getSegmentEndMs(session));
}

export function getSegmentElapsedMs(session: LiveSession, nowMs: number): number {
  return getSessionElapsedMs(session, nowMs) - session.segmentStartMs;
}

/** True if the last segment expired. False if the session is open or was finished early. */
export function isSessionExpired(session: LiveSession): boolean {
  return session.isEnded && session.timer.accumulatedMs >= getSegmentEndMs(session);
}
