import { toTimestamp, type Weapon } from '../fields';
import { MS_PER_MINUTE } from '../timer';
import { DURATION_MINUTES_RANGE, type BoutLog, type Log, type TrainingLog } from './log';

/** A log before it is saved. */
export interface LogDraft {
  log: Log;
  /** Saving resolves this to a bout's `opponentId`, and creates the opponent if it is new. */
  opponentName: string | null;
}

/** The duration that a blank log of each kind starts with. */
export const DEFAULT_DURATION_MINUTES: Record<Log['kind'], number> = { training: 60, bout: 3 };

export const BLANK_TRAINING_FIELDS: Omit<TrainingLog, keyof Log> = {
  templateId: null,
  segmentsDone: null,
  focus: null,
  intensity: null,
};

export const BLANK_BOUT_FIELDS: Omit<BoutLog, keyof Log> = {
  opponentId: null,
  stage: null,
  myScore: null,
  oppScore: null,
  touches: [],
  winner: null,
  winReason: null,
};

interface RequiredLogFields {
  id: string;
  startedAtMs: number;
  weapon: Weapon;
  durationMin: number;
}

function createSharedFields({ startedAtMs, ...fields }: RequiredLogFields): Omit<Log, 'kind'> {
  const startedAt = toTimestamp(startedAtMs);
  return {
    ...fields,
    startedAt,
    location: null,
    tags: [],
    notes: null,
    footwork: null,
    attack: null,
    defence: null,
    gearIds: [],
    createdAt: startedAt,
    updatedAt: startedAt,
  };
}

export function createTrainingLog(fields: RequiredLogFields): TrainingLog {
  return { ...createSharedFields(fields), kind: 'training', ...BLANK_TRAINING_FIELDS };
}

export function createBoutLog(fields: RequiredLogFields): BoutLog {
  return { ...createSharedFields(fields), kind: 'bout', ...BLANK_BOUT_FIELDS };
}

/** Rounds `elapsedMs` to the nearest minute that a log accepts. */
export function roundToLogMinutes(elapsedMs: number): number {
  const { min, max } = DURATION_MINUTES_RANGE;
  return Math.min(max, Math.max(min, Math.round(elapsedMs / MS_PER_MINUTE)));
}
