import type { Touch } from '../../src/domain/bout/touch';
import type { GearItem } from '../../src/domain/gear/gearItem';
import { createBoutLog, createTrainingLog } from '../../src/domain/log/draft';
import type { BoutLog, TrainingLog } from '../../src/domain/log/log';
import { createOpponent, type Opponent } from '../../src/domain/opponent/opponent';
import type { Segment, Template } from '../../src/domain/training/template';

const TIMESTAMP = '2027-01-09T09:00:00.000Z';
const TOUCH_INTERVAL_MS = 10_000;

let recordCount = 0;

function generateId(prefix: string): string {
  return `${prefix}-${String(++recordCount).padStart(6, '0')}`;
}

export function buildBoutLog(overrides: Partial<BoutLog> = {}): BoutLog {
  const startedAtMs = Date.parse(TIMESTAMP);
  const log = createBoutLog({ id: generateId('log'), startedAtMs, weapon: 'epee', durationMin: 3 });
  return { ...log, myScore: 5, oppScore: 3, ...overrides };
}

export function buildBoutLogs(logCount: number, overrides: Partial<BoutLog> = {}): BoutLog[] {
  return Array.from({ length: logCount }, () => buildBoutLog(overrides));
}

export function buildTrainingLog(overrides: Partial<TrainingLog> = {}): TrainingLog {
  const startedAtMs = Date.parse(TIMESTAMP);
  const log = createTrainingLog({
    id: generateId('log'),
    startedAtMs,
    weapon: 'epee',
    durationMin: 30,
  });
  return { ...log, ...overrides };
}

export function buildTouches(sides: Touch['side'][]): Touch[] {
  return sides.map((side, index) => ({
    seq: index + 1,
    side,
    clockMs: (index + 1) * TOUCH_INTERVAL_MS,
  }));
}

export function buildOpponent(overrides: Partial<Opponent> = {}): Opponent {
  return { ...createOpponent(generateId('opponent'), 'Moreau', TIMESTAMP), ...overrides };
}

export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  return { id: generateId('segment'), label: 'Lunges', seconds: 30, kind: 'work', ...overrides };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: generateId('template'),
    name: 'Ladder',
    type: 'footwork',
    segments: [buildSegment()],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildGearItem(overrides: Partial<GearItem> = {}): GearItem {
  return {
    id: generateId('gear'),
    name: 'Club mask',
    category: 'mask',
    weapon: null,
    condition: 'good',
    maintenance: [],
    notes: null,
    unloggedUsageCount: 0,
    unloggedLastUsedAt: null,
    ...overrides,
  };
}
