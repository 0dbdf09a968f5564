import {
  buildBout,
  getCheckpointTimeMs,
  playBout,
  readClockMs,
} from '../../../../test/builders/bout';
import { advanceBout, getClockRemainingMs } from '../clock';
import { restoreBout } from '../liveBout';
import { getFencedMs } from '../period';
import { getBoutState } from '../state';

describe('clock', () => {
  it('returns the same bout if nothing has expired', () => {
    const bout = buildBout();

    expect(advanceBout(bout, getCheckpointTimeMs(bout) + 100)).toBe(bout);
  });

  it('counts no time beyond the limit', () => {
    expect(getFencedMs(playBout(buildBout(), [{ waitMs: 3_600_000 }]))).toBe(180_000);
  });

  it('gains no time when the device clock is set backwards', () => {
    const bout = playBout(buildBout(), [{ waitMs: 20_000 }, { waitMs: -3_600_000 }]);

    expect(readClockMs(bout)).toBe(160_000);
  });

  it('is restored at its last checkpoint', () => {
    const storedBout = playBout(buildBout(), [{ waitMs: 20_000 }]);
    const launchTimeMs = getCheckpointTimeMs(storedBout) + 3_600_000;

    expect(getClockRemainingMs(restoreBout(storedBout), launchTimeMs)).toBe(160_000);
  });
});

describe.each(['practice', 'pool', 'elimination'] as const)('corrections in %s', (format) => {
  const runningBout = buildBout({ format });
  const expiredBout = playBout(runningBout, [{ waitMs: 180_000 }]);

  it.each([
    [42_000, 42_000],
    [200_000, 180_000],
  ])('a clock correction to %d ms shows %d ms', (remainingMs, expectedMs) => {
    const bout = playBout(runningBout, [{ type: 'correctClock', remainingMs }]);

    expect(readClockMs(bout)).toBe(expectedMs);
  });

  it('reopens an expired period when the clock is corrected', () => {
    const bout = playBout(expiredBout, [{ type: 'correctClock', remainingMs: 3_000 }]);

    expect(getBoutState(bout)).toBe('paused');
  });

  it('records a touch at the buzzer with no time remaining', () => {
    const bout = playBout(expiredBout, [{ type: 'buzzerTouch', side: 'me' }]);

    expect(bout.touches).toEqual([{ seq: 1, side: 'me', clockMs: 180_000, remainingMs: 0 }]);
  });

  it('ignores a touch at the buzzer while time remains', () => {
    expect(playBout(runningBout, [{ type: 'buzzerTouch', side: 'me' }]).touches).toEqual([]);
  });
});
