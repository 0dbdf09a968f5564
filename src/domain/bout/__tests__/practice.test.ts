import {
  buildBout,
  getCheckpointTimeMs,
  playBout,
  repeatTouch,
} from '../../../../test/builders/bout';
import { applyBoutEvent } from '../events';
import { getFencedMs } from '../period';
import { getBoutCapabilities, getBoutState, getEndReason } from '../state';
import { calculateScore } from '../touch';

describe('touches', () => {
  it('records the order, fencing time and clock time', () => {
    const bout = playBout(buildBout(), [{ waitMs: 11_000 }, 'me', { waitMs: 4_500 }, 'opp']);

    expect(bout.touches).toEqual([
      { seq: 1, side: 'me', clockMs: 11_000, remainingMs: 169_000 },
      { seq: 2, side: 'opp', clockMs: 15_500, remainingMs: 164_500 },
    ]);
  });

  it('keeps the clock running', () => {
    expect(getBoutState(playBout(buildBout(), ['me']))).toBe('running');
  });

  it('accepts a touch while paused, at the paused time', () => {
    const pausedBout = playBout(buildBout(), [{ waitMs: 8_000 }, { type: 'pauseClock' }]);

    const bout = playBout(pausedBout, [{ waitMs: 30_000 }, 'me']);

    expect(bout.touches).toMatchObject([{ side: 'me', clockMs: 8_000 }]);
  });

  it('counts an épée double for both fencers', () => {
    expect(calculateScore(playBout(buildBout(), ['double']).touches)).toEqual({ me: 1, opp: 1 });
  });

  it.each(['foil', 'sabre'] as const)('ignores a double in %s', (weapon) => {
    expect(playBout(buildBout({ weapon }), ['double']).touches).toEqual([]);
  });

  it('counts a double at 4–4', () => {
    const bout = playBout(buildBout(), repeatTouch('double', 5));

    expect(calculateScore(bout.touches)).toEqual({ me: 5, opp: 5 });
  });

  it('ignores cards', () => {
    const bout = playBout(buildBout(), [{ type: 'card', fencer: 'me', color: 'red' }]);

    expect(bout).toMatchObject({ cards: [], touches: [] });
  });
});

describe('ending', () => {
  it.each(['me', 'opp'] as const)('ends when %s reaches the target', (side) => {
    expect(getEndReason(playBout(buildBout(), repeatTouch(side, 5)))).toBe('target');
  });

  it('ignores touches after the target', () => {
    expect(playBout(buildBout(), repeatTouch('me', 7)).touches).toHaveLength(5);
  });

  it('stops the clock at the winning touch', () => {
    const bout = playBout(buildBout({ target: 1 }), [{ waitMs: 9_000 }, 'me', { waitMs: 50_000 }]);

    expect(getFencedMs(bout)).toBe(9_000);
  });

  it.each([
    [179_999, 'running'],
    [180_000, 'ended'],
  ])('after %d ms at a level score is %s', (waitMs, expectedState) => {
    expect(getBoutState(playBout(buildBout(), [{ waitMs }]))).toBe(expectedState);
  });

  it('ignores a touch that arrives after an expiry which no tick has applied yet', () => {
    const runningBout = buildBout();
    const lateTimeMs = getCheckpointTimeMs(runningBout) + 180_040;

    const bout = applyBoutEvent(runningBout, { type: 'touch', side: 'me' }, lateTimeMs);

    expect(bout.touches).toEqual([]);
  });

  it('resumes paused after a manual end', () => {
    const bout = playBout(buildBout(), [{ type: 'end' }, { type: 'resume' }]);

    expect(getBoutState(bout)).toBe('paused');
  });

  it('does not resume after time has expired', () => {
    const bout = playBout(buildBout(), [{ waitMs: 180_000 }, { type: 'resume' }]);

    expect(getBoutState(bout)).toBe('ended');
  });
});

describe('undo', () => {
  it('is unavailable without touches', () => {
    expect(getBoutCapabilities(buildBout()).canUndo).toBe(false);
  });

  it('removes only the last touch', () => {
    const bout = playBout(buildBout(), ['me', 'opp', 'me', { type: 'undo' }]);

    expect(bout.touches.map((touch) => touch.side)).toEqual(['me', 'opp']);
  });

  it('returns to paused when it removes the winning touch', () => {
    const bout = playBout(buildBout(), [...repeatTouch('me', 5), { type: 'undo' }]);

    expect(getBoutState(bout)).toBe('paused');
  });

  it.each([
    ['time', { waitMs: 180_000 }],
    ['manual', { type: 'end' }],
  ] as const)('removes a touch and keeps the end reason "%s"', (expectedReason, endStep) => {
    const bout = playBout(buildBout(), ['me', endStep, { type: 'undo' }]);

    expect(bout.touches).toEqual([]);
    expect(getEndReason(bout)).toBe(expectedReason);
  });
});
