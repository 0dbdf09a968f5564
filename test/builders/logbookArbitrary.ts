import fc from 'fast-check';
import { FENCERS } from '../../src/domain/bout/touch';
import { toTimestamp, WEAPONS } from '../../src/domain/fields';
import {
  GEAR_CATEGORIES,
  GEAR_CONDITIONS,
  MAINTENANCE_ACTIONS,
  type GearItem,
} from '../../src/domain/gear/gearItem';
import {
  DURATION_MINUTES_RANGE,
  INTENSITY_RANGE,
  RATING_RANGE,
  SCORE_RANGE,
  STAGES,
  type BoutLog,
  type Log,
  type TrainingLog,
} from '../../src/domain/log/log';
import { sortLogs } from '../../src/domain/log/order';
import type { Logbook } from '../../src/domain/logbook';
import { HANDS, type Opponent } from '../../src/domain/opponent/opponent';
import type { Identified } from '../../src/domain/records';
import { getMatchKey, normalizeLine } from '../../src/domain/text';
import {
  SEGMENT_KINDS,
  SEGMENT_SECONDS_RANGE,
  TEMPLATE_TYPES,
  type Template,
} from '../../src/domain/training/template';

/** Text that has a meaning in JSON or in a backup, or that other apps substitute. */
const SPECIAL_TEXTS = [
  ...'"\\{}[]>“”\n\r\t\u00A0\u2028\uFEFF🤺',
  '\uD83E',
  '```',
  '"schemaVersion":2',
];

const textUnit = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...SPECIAL_TEXTS),
);
const note = fc.string({ unit: textUnit, maxLength: 40 }).map((text) => text.trim() || null);
const line = fc
  .string({ unit: textUnit, minLength: 1, maxLength: 6 })
  .map(normalizeLine)
  .filter((text) => text.length >= 1 && text.length <= 20);
const id = fc.oneof(fc.uuid(), fc.string({ minLength: 1 }));
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) }).map(toTimestamp);
const rating = fc.option(fc.integer(RATING_RANGE));

function buildRecordList<T extends Identified>(
  record: fc.Arbitrary<T>,
  minLength = 0,
): fc.Arbitrary<T[]> {
  return fc.uniqueArray(record, { selector: (value) => value.id, minLength, maxLength: 6 });
}

const template = fc.record<Template>({
  id,
  name: line,
  type: fc.constantFrom(...TEMPLATE_TYPES),
  segments: buildRecordList(
    fc.record({
      id,
      label: line,
      seconds: fc.integer(SEGMENT_SECONDS_RANGE),
      kind: fc.constantFrom(...SEGMENT_KINDS),
    }),
    1,
  ),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const opponent = fc.record<Opponent>({
  id,
  name: line,
  createdAt: timestamp,
  hand: fc.constantFrom(null, ...HANDS),
  scoutingNote: note,
});

const gearItem = fc.record<GearItem>({
  id,
  name: line,
  category: fc.constantFrom(...GEAR_CATEGORIES),
  weapon: fc.constantFrom(null, ...WEAPONS),
  condition: fc.constantFrom(...GEAR_CONDITIONS),
  maintenance: buildRecordList(
    fc.record({ id, date: timestamp, action: fc.constantFrom(...MAINTENANCE_ACTIONS), note }),
  ),
  notes: note,
  unloggedUsageCount: fc.nat(),
  unloggedLastUsedAt: fc.option(timestamp),
});

const touch = fc.record(
  {
    seq: fc.nat(),
    side: fc.constantFrom(...FENCERS, 'double'),
    clockMs: fc.nat(),
    remainingMs: fc.option(fc.nat()),
    isPenalty: fc.option(fc.boolean()),
  },
  { requiredKeys: ['seq', 'side', 'clockMs'] },
);

function listIds(records: readonly Identified[]): string[] {
  return records.map((record) => record.id);
}

function buildLog({ templates, opponents, gear }: Omit<Logbook, 'logs'>): fc.Arbitrary<Log> {
  const sharedFields = {
    id,
    startedAt: timestamp,
    weapon: fc.constantFrom(...WEAPONS),
    durationMin: fc.integer(DURATION_MINUTES_RANGE),
    location: fc.option(line),
    tags: fc.uniqueArray(line, { selector: getMatchKey, maxLength: 10 }),
    notes: note,
    footwork: rating,
    attack: rating,
    defence: rating,
    gearIds: fc.shuffledSubarray(listIds(gear)),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const trainingLog = fc.record<TrainingLog>({
    ...sharedFields,
    kind: fc.constant('training'),
    templateId: fc.constantFrom(null, ...listIds(templates)),
    segmentsDone: fc.option(fc.nat()),
    focus: fc.option(line),
    intensity: fc.option(fc.integer(INTENSITY_RANGE)),
  });
  const boutLog = fc.record<BoutLog>({
    ...sharedFields,
    kind: fc.constant('bout'),
    opponentId: fc.constantFrom(null, ...listIds(opponents)),
    stage: fc.constantFrom(null, ...STAGES),
    myScore: fc.option(fc.integer(SCORE_RANGE)),
    oppScore: fc.option(fc.integer(SCORE_RANGE)),
    touches: fc.array(touch),
    winner: fc.constantFrom(null, ...FENCERS),
    winReason: fc.constantFrom(null, 'priority', 'withdrawal'),
  });
  return fc.oneof(trainingLog, boutLog);
}

function hasUniqueNames(opponents: readonly Opponent[]): boolean {
  return new Set(opponents.map(({ name }) => getMatchKey(name))).size === opponents.length;
}

/** Any small logbook that the app could have stored. */
export const logbookArbitrary: fc.Arbitrary<Logbook> = fc
  .record({
    templates: buildRecordList(template),
    opponents: buildRecordList(opponent).filter(hasUniqueNames),
    gear: buildRecordList(gearItem),
  })
  .chain((records) =>
    buildRecordList(buildLog(records)).map((logs) => ({ ...records, logs: sortLogs(logs) })),
  );
