import {
  buildBout,
  playBout,
  readClockMs,
  repeatTouch,
  runClock,
} from '../../../../test/builders/bout';
import { getBoutState, getEndReason } from '../state';
import { calculateScore } from '../touch';

const poolBout = buildBout({ format: 'pool' });

describe('touches in competition', () => {
  it.each(['pool', 'elimination'] as const)('stops the clock in %s', (format) => {
    expect(getBoutState(playBout(buildBout({ format }), ['me']))).toBe('paused');
  });

  it.each([
    ['pool', 4],
    ['elimination', 14],
  ] as const)('annuls a double in %s at %d-all', (format, levelScore) => {
    const bout = playBout(buildBout({ format }), [...repeatTouch('double', levelScore), 'double']);

    expect(calculateScore(bout.touches)).toEqual({ me: levelScore, opp: levelScore });
    expect(bout.isDoubleAnnulled).toBe(true);
  });

  it('stops the clock on an annulled double', () => {
    const bout = playBout(poolBout, [...repeatTouch('double', 4), ...runClock(1_000), 'double']);

    expect(getBoutState(bout)).toBe('paused');
  });

  it('clears the annulment at the next event', () => {
    const bout = playBout(poolBout, [...repeatTouch('double', 5), { type: 'startClock' }]);

    expect(bout.isDoubleAnnulled).toBe(false);
  });

  it('gives 5–4 for a double at 4–3', () => {
    const bout = playBout(poolBout, ['me', ...repeatTouch('double', 4)]);

    expect(calculateScore(bout.touches)).toEqual({ me: 5, opp: 4 });
  });
});

describe('priority', () => {
  const levelBout = playBout(poolBout, ['me', 'opp', ...runClock(180_000)]);
  const extraTimeBout = playBout(levelBout, [{ type: 'setPriority', fencer: 'opp' }]);

  it('is not needed when a fencer leads at full time', () => {
    expect(getEndReason(playBout(poolBout, ['me', ...runClock(180_000)]))).toBe('time');
  });

  it('is required when the score is level at full time', () => {
    expect(getBoutState(levelBout)).toBe('awaitingPriority');
  });

  it('cannot be set before full time', () => {
    expect(playBout(poolBout, [{ type: 'setPriority', fencer: 'me' }]).priority).toBeNull();
  });

  it('opens one more minute, paused', () => {
    expect(getBoutState(extraTimeBout)).toBe('paused');
    expect(readClockMs(extraTimeBout)).toBe(60_000);
  });

  it('can be reassigned without resetting the minute', () => {
    const bout = playBout(extraTimeBout, [
      ...runClock(5_000),
      { type: 'setPriority', fencer: 'me' },
    ]);

    expect(bout.priority).toBe('me');
    expect(readClockMs(bout)).toBe(55_000);
  });

  it('ends the bout at a single touch', () => {
    expect(getEndReason(playBout(extraTimeBout, ['me']))).toBe('decidingTouch');
  });

  it('annuls a double at any score', () => {
    const bout = playBout(extraTimeBout, ['double']);

    expect(calculateScore(bout.touches)).toEqual({ me: 1, opp: 1 });
  });

  it('decides the bout when the minute passes without a touch', () => {
    expect(getEndReason(playBout(extraTimeBout, runClock(60_000)))).toBe('priority');
  });

  it('is overridden by a touch at the buzzer of the extra minute', () => {
    const bout = playBout(extraTimeBout, [
      ...runClock(60_000),
      { type: 'buzzerTouch', side: 'me' },
    ]);

    expect(getEndReason(bout)).toBe('decidingTouch');
  });

  it.each([{ type: 'undo' }, { type: 'buzzerTouch', side: 'opp' }] as const)(
    'is required when $type levels the score after full time',
    (event) => {
      const bout = playBout(poolBout, ['me', ...runClock(180_000), event]);

      expect(getBoutState(bout)).toBe('awaitingPriority');
    },
  );

  it('continues the minute when undo removes the deciding touch', () => {
    const bout = playBout(extraTimeBout, [...runClock(20_000), 'me', { type: 'undo' }]);

    expect(bout.priority).toBe('opp');
    expect(readClockMs(bout)).toBe(40_000);
  });

  it('is cancelled when undo removes the levelling touch', () => {
    const bout = playBout(extraTimeBout, [...runClock(20_000), { type: 'undo' }]);

    expect(bout.priority).toBeNull();
    expect(getEndReason(bout)).toBe('time');
  });
});

describe('cards', () => {
  const myYellowCard = { type: 'card', fencer: 'me', color: 'yellow' } as const;
  const myRedCard = { type: 'card', fencer: 'me', color: 'red' } as const;

  it('awards no touch for a yellow card', () => {
    expect(playBout(poolBout, [myYellowCard]).touches).toEqual([]);
  });

  it('stops the clock', () => {
    expect(getBoutState(playBout(poolBout, [myYellowCard]))).toBe('paused');
  });

  it('awards the other fencer a penalty touch for a red card', () => {
    const bout = playBout(poolBout, [myRedCard]);

    expect(bout.touches).toMatchObject([{ side: 'opp', isPenalty: true }]);
  });

  it.each([myYellowCard, myRedCard])('makes the card after a $color card red', (firstCard) => {
    const bout = playBout(poolBout, [firstCard, myYellowCard]);

    expect(bout.cards.at(-1)?.color).toBe('red');
  });

  it("keeps the other fencer's first card yellow", () => {
    const bout = playBout(poolBout, [myYellowCard, { ...myYellowCard, fencer: 'opp' }]);

    expect(bout.cards.at(-1)?.color).toBe('yellow');
  });

  it('ends the bout when a penalty touch reaches the target', () => {
    expect(getEndReason(playBout(poolBout, [...repeatTouch('opp', 4), myRedCard]))).toBe('target');
  });

  it.each([myYellowCard, myRedCard])('undoes a $color card but no earlier touch', (card) => {
    const bout = playBout(poolBout, ['me', card, { type: 'undo' }]);

    expect(bout).toMatchObject({ cards: [], touches: [{ side: 'me' }] });
  });

  it('undoes a later touch but not the card', () => {
    const bout = playBout(poolBout, [myYellowCard, 'me', { type: 'undo' }]);

    expect(bout).toMatchObject({ cards: [{ color: 'yellow' }], touches: [] });
  });
});
