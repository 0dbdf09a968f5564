import {
  buildBout,
  playBout,
  readClockMs,
  repeatTouch,
  runClock,
} from '../../../../test/builders/bout';
import { getFencedMs, getPeriodNumber } from '../period';
import { getBoutState } from '../state';

describe('formats', () => {
  it.each([
    ['practice', { target: 5, limitMs: 180_000, periodCount: 1 }],
    ['pool', { target: 5, limitMs: 180_000, periodCount: 1 }],
    ['elimination', { target: 15, limitMs: 180_000, periodCount: 3 }],
  ] as const)('presets %s to %j', (format, expectedFields) => {
    expect(buildBout({ format })).toMatchObject(expectedFields);
  });

  it('gives a pool bout one period regardless of periodCount', () => {
    expect(buildBout({ format: 'pool', periodCount: 3 }).periodCount).toBe(1);
  });
});

describe('breaks', () => {
  const eliminationBout = buildBout({ format: 'elimination' });
  const breakBout = playBout(eliminationBout, [{ waitMs: 180_000 }]);

  it('starts a one-minute break when a period expires', () => {
    expect(getBoutState(breakBout)).toBe('break');
    expect(readClockMs(breakBout)).toBe(60_000);
  });

  it('counts the break from the expiry, not from the tick that detects it', () => {
    expect(readClockMs(playBout(eliminationBout, [{ waitMs: 205_000 }]))).toBe(35_000);
  });

  it.each([
    ['expires', { waitMs: 60_000 }],
    ['is skipped', { type: 'skipBreak' }],
  ] as const)('opens the next period when the break %s', (_description, step) => {
    const bout = playBout(breakBout, [step]);

    expect(getPeriodNumber(bout)).toBe(2);
    expect(readClockMs(bout)).toBe(180_000);
  });

  it('never starts the next period automatically', () => {
    const bout = playBout(eliminationBout, [{ waitMs: 3_600_000 }]);

    expect(getBoutState(bout)).toBe('paused');
    expect(getFencedMs(bout)).toBe(180_000);
  });

  it('ignores a touch during the break', () => {
    expect(playBout(breakBout, ['me']).touches).toEqual([]);
  });

  it('excludes the break from the fencing time of a later touch', () => {
    const bout = playBout(breakBout, [{ waitMs: 60_000 }, ...runClock(10_000), 'me']);

    expect(bout.touches).toMatchObject([{ clockMs: 190_000, remainingMs: 170_000 }]);
  });

  it.each([
    [1, 180_000],
    [2, 360_000],
    [3, 540_000],
  ])('with %d periods ends after %d ms of fencing', (periodCount, expectedMs) => {
    const periodSteps = [...runClock(180_000), { type: 'skipBreak' } as const];
    const steps = ['me' as const, ...periodSteps, ...periodSteps, ...periodSteps];

    const bout = playBout(buildBout({ format: 'elimination', periodCount }), steps);

    expect(getBoutState(bout)).toBe('ended');
    expect(getFencedMs(bout)).toBe(expectedMs);
  });
});

describe('the first period in sabre', () => {
  const sabreSetup = { format: 'elimination', weapon: 'sabre' } as const;
  const breakBout = playBout(buildBout(sabreSetup), [{ waitMs: 25_000 }, ...repeatTouch('me', 8)]);

  it.each([
    [7, 15, 'paused'],
    [8, 15, 'break'],
    [4, 10, 'paused'],
    [5, 10, 'break'],
  ])('at %d of %d touches is in the state %s', (touchCount, target, expectedState) => {
    const bout = playBout(buildBout({ ...sabreSetup, target }), repeatTouch('opp', touchCount));

    expect(getBoutState(bout)).toBe(expectedState);
  });

  it.each([{ weapon: 'foil' }, { weapon: 'epee' }, { periodCount: 1 }] as const)(
    'does not end at 8 touches with %j',
    (overrides) => {
      const bout = playBout(buildBout({ ...sabreSetup, ...overrides }), repeatTouch('me', 8));

      expect(getBoutState(bout)).toBe('paused');
    },
  );

  it('gives no second break when the other fencer reaches 8', () => {
    const bout = playBout(breakBout, [{ type: 'skipBreak' }, ...repeatTouch('opp', 8)]);

    expect(getBoutState(bout)).toBe('paused');
  });

  it.each([
    ['during', 30_000],
    ['after', 60_000],
  ])('continues when undo removes the eighth touch %s the break', (_description, waitMs) => {
    const bout = playBout(breakBout, [{ waitMs }, { type: 'undo' }]);

    expect(getPeriodNumber(bout)).toBe(1);
    expect(readClockMs(bout)).toBe(155_000);
  });
});
