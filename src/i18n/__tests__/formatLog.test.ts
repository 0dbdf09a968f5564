import { buildBoutLog, buildTrainingLog } from '../../../test/builders/records';
import { formatBoutOutcome, formatDayTotals } from '../formatLog';

const WIN = buildBoutLog({ myScore: 5, oppScore: 3 });
const LOSS = buildBoutLog({ myScore: 0, oppScore: 5 });
const DRAW = buildBoutLog({ myScore: 4, oppScore: 4 });
const UNSCORED = buildBoutLog({ myScore: null, oppScore: null, durationMin: 3 });
const TRAINING = buildTrainingLog({ durationMin: 60 });

describe('formatBoutOutcome', () => {
  it.each([
    ['Victory', WIN],
    ['Defeat', LOSS],
    ['Draw', DRAW],
    ['No score', UNSCORED],
    ['Lost on priority', { ...DRAW, winner: 'opp', winReason: 'priority' }],
    ['Won by withdrawal', { ...LOSS, winner: 'me', winReason: 'withdrawal' }],
  ] as const)('returns %j', (expectedText, log) => {
    expect(formatBoutOutcome(log)).toBe(expectedText);
  });
});

describe('formatDayTotals', () => {
  it.each([
    ['1 win · +2', [WIN, TRAINING, UNSCORED]],
    ['2 wins, 1 loss, 1 draw · −1', [WIN, WIN, LOSS, DRAW]],
    ['1 draw', [DRAW]],
    ['1 h 3 min', [TRAINING, UNSCORED]],
  ])('returns %j', (expectedText, logs) => {
    expect(formatDayTotals(logs)).toBe(expectedText);
  });
});
