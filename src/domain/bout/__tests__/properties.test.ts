import fc from 'fast-check';
import { buildBout, playBout, runClock, type BoutStep } from '../../../../test/builders/bout';
import { WEAPONS } from '../../fields';
import { logSchema } from '../../log/log';
import { getBoutResult } from '../../log/result';
import { isTimerRunning } from '../../timer';
import { convertBoutToLog } from '../boutLog';
import { CARD_COLORS } from '../card';
import { isClockRunning } from '../clock';
import { BOUT_FORMATS, type BoutFormat } from '../format';
import { liveBoutSchema, restoreBout, type LiveBout } from '../liveBout';
import { getPeriodLimitMs, getPeriodNumber } from '../period';
import { LIMIT_MINUTES_RANGE, PERIOD_COUNT_RANGE, TARGET_RANGE } from '../setup';
import { getBoutState, getEndReason } from '../state';
import { calculateScore, FENCERS, getLeadingScore } from '../touch';

const PARAMETERS = { seed: 20_270_109, numRuns: 1_000 };

const fencerArbitrary = fc.constantFrom(...FENCERS);
const sideArbitrary = fc.constantFrom('me', 'opp', 'double');

const scoringStepArbitrary: fc.Arbitrary<BoutStep> = fc.oneof(
  { weight: 4, arbitrary: sideArbitrary },
  fc.record({ type: fc.constant('buzzerTouch'), side: sideArbitrary }),
  fc.record({
    type: fc.constant('card'),
    fencer: fencerArbitrary,
    color: fc.constantFrom(...CARD_COLORS),
  }),
);

const stepArbitrary: fc.Arbitrary<BoutStep> = fc.oneof(
  { weight: 8, arbitrary: scoringStepArbitrary },
  { weight: 8, arbitrary: fc.record({ waitMs: fc.integer({ min: -5_000, max: 300_000 }) }) },
  { weight: 8, arbitrary: fc.constant({ type: 'startClock' }) },
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constantFrom('undo', 'pauseClock', 'skipBreak', 'resume') }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('setPriority'), fencer: fencerArbitrary }),
  },
  fc.record({ type: fc.constant('correctClock'), remainingMs: fc.constantFrom(0, 3_000, 600_000) }),
  fc.constantFrom<BoutStep>({ type: 'end' }, { type: 'withdraw', fencer: 'me' }),
);

function createBoutArbitrary(formats: readonly BoutFormat[]): fc.Arbitrary<LiveBout> {
  const setupArbitrary = fc.record({
    weapon: fc.constantFrom(...WEAPONS),
    format: fc.constantFrom(...formats),
    target: fc.integer(TARGET_RANGE),
    limitMinutes: fc.integer(LIMIT_MINUTES_RANGE),
    periodCount: fc.integer(PERIOD_COUNT_RANGE),
  });
  return fc
    .tuple(setupArbitrary, fc.array(stepArbitrary, { maxLength: 80, size: 'max' }))
    .map(([setup, steps]) => playBout(buildBout(setup), steps));
}

const boutArbitrary = createBoutArbitrary(BOUT_FORMATS);

function assertForEveryBout(assertion: (bout: LiveBout) => void, arbitrary = boutArbitrary): void {
  fc.assert(fc.property(arbitrary, assertion), PARAMETERS);
}

/** Running and paused are one phase, because neither undo nor a restart starts the clock. */
function getProgress(bout: LiveBout) {
  const state = getBoutState(bout);
  return {
    phase: state === 'running' ? 'paused' : state,
    endReason: getEndReason(bout),
    periodNumber: getPeriodNumber(bout),
    score: calculateScore(bout.touches),
    cards: bout.cards,
    priority: bout.priority,
  };
}

function countUndoableEvents({ touches, cards }: LiveBout): number {
  return touches.length + cards.length;
}

/** Lets three periods and the extra minute expire. The bout ignores the steps that do not apply. */
function fenceToEnd(bout: LiveBout): LiveBout {
  const periodSteps: BoutStep[] = [
    { type: 'resume' },
    { type: 'skipBreak' },
    { type: 'setPriority', fencer: 'opp' },
    ...runClock(540_000),
  ];
  return playBout(bout, [periodSteps, periodSteps, periodSteps, periodSteps].flat());
}

describe('the generated bouts', () => {
  const bouts = fc.sample(boutArbitrary, PARAMETERS);

  it('cover every state', () => {
    expect(new Set(bouts.map(getBoutState))).toEqual(
      new Set(['running', 'paused', 'break', 'awaitingPriority', 'ended']),
    );
  });

  it('cover every end reason', () => {
    expect(new Set(bouts.map(getEndReason))).toEqual(
      new Set([null, 'manual', 'withdrawal', 'target', 'decidingTouch', 'priority', 'time']),
    );
  });
});

describe('after any sequence of events', () => {
  it('no score exceeds the target', () => {
    assertForEveryBout((bout) => {
      expect(getLeadingScore(bout.touches)).toBeLessThanOrEqual(bout.target);
    });
  });

  it('touches are numbered consecutively from 1', () => {
    assertForEveryBout(({ touches }) => {
      touches.forEach((touch, touchIndex) => expect(touch.seq).toBe(touchIndex + 1));
    });
  });

  it('each red card has one penalty touch', () => {
    assertForEveryBout(({ touches, cards }) => {
      const redCardCount = cards.filter((card) => card.color === 'red').length;
      expect(touches.filter((touch) => touch.isPenalty)).toHaveLength(redCardCount);
    });
  });

  it('no period exceeds its time limit', () => {
    assertForEveryBout((bout) => {
      expect(bout.timer.accumulatedMs).toBeLessThanOrEqual(getPeriodLimitMs(bout));
    });
  });

  it('fencing time passes only in the running state', () => {
    assertForEveryBout((bout) => {
      expect(isTimerRunning(bout.timer)).toBe(getBoutState(bout) === 'running');
    });
  });

  it('a restart restores the same progress with the clock stopped', () => {
    assertForEveryBout((bout) => {
      const restoredBout = restoreBout(liveBoutSchema.parse(JSON.parse(JSON.stringify(bout))));

      expect(getProgress(restoredBout)).toEqual(getProgress(bout));
      expect(isClockRunning(restoredBout)).toBe(false);
    });
  });

  it('the log passes logSchema unchanged', () => {
    assertForEveryBout((bout) => {
      const log = convertBoutToLog(playBout(bout, [{ type: 'end' }]));

      expect(logSchema.parse(log)).toEqual(log);
    });
  });

  it('undo restores the score and phase from before a touch or card', () => {
    const property = fc.property(boutArbitrary, scoringStepArbitrary, (bout, step) => {
      const scoredBout = playBout(bout, [step]);
      fc.pre(countUndoableEvents(scoredBout) > countUndoableEvents(bout));

      expect(getProgress(playBout(scoredBout, [{ type: 'undo' }]))).toEqual(getProgress(bout));
    });

    fc.assert(property, PARAMETERS);
  });

  it('a Pool or Elimination bout that is fenced to its end is never a draw', () => {
    const competitionBoutArbitrary = createBoutArbitrary(['pool', 'elimination']);

    assertForEveryBout((bout) => {
      const endedBout = fenceToEnd(bout);

      expect(getBoutState(endedBout)).toBe('ended');
      expect(getBoutResult(convertBoutToLog(endedBout))).toMatch(/^(win|loss)$/);
    }, competitionBoutArbitrary);
  });
});
