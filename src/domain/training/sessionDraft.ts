import type { Weapon } from '../fields';
import { createTrainingLog, roundToLogMinutes, type LogDraft } from '../log/draft';
import type { LiveSession } from './liveSession';

/** Returns the training log of an ended session, for the user to complete. */
export function createSessionDraft(session: LiveSession, weapon: Weapon): LogDraft {
  const { logId, startedAtMs, timer, templateId, completedSegmentIndexes } = session;
  const durationMin = roundToLogMinutes(timer.accumulatedMs);
  const log = createTrainingLog({ id: logId, startedAtMs, weapon, durationMin });
  return {
    log: { ...log, templateId, segmentsDone: completedSegmentIndexes.length },
    opponentName: null,
  };
}
