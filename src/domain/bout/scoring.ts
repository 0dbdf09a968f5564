import { canReceiveYellowCard, type CardColor } from './card';
import { pauseClock } from './clock';
import { FORMAT_RULES } from './format';
import type { LiveBout } from './liveBout';
import { getFencedMs, getPeriodRemainingMs, hasReachedBreakScore, reopenPeriod } from './period';
import {
  calculateScore,
  getOtherFencer,
  hasDoubleTouches,
  isScoreLevel,
  type Fencer,
  type Touch,
  type TouchSide,
} from './touch';

function createTouch(bout: LiveBout, side: TouchSide, nowMs: number): Touch {
  return {
    seq: bout.touches.length + 1,
    side,
    clockMs: Math.floor(getFencedMs(bout)),
    remainingMs: Math.ceil(getPeriodRemainingMs(bout, nowMs)),
  };
}

function pauseClockIfRequired(bout: LiveBout, nowMs: number): LiveBout {
  return FORMAT_RULES[bout.format].stopsClockOnTouch ? pauseClock(bout, nowMs) : bout;
}

/** True in the extra minute, and with both fencers one touch short of the target (t.38). */
function shouldAnnulDouble({ format, priority, touches, target }: LiveBout): boolean {
  if (!FORMAT_RULES[format].requiresWinner) return false;
  const score = calculateScore(touches);
  return priority !== null || (score.me === target - 1 && score.opp === target - 1);
}

export function addTouch(bout: LiveBout, side: TouchSide, nowMs: number): LiveBout {
  const isDouble = side === 'double';
  if (isDouble && !hasDoubleTouches(bout.weapon)) return bout;

  const haltedBout = pauseClockIfRequired(bout, nowMs);
  if (isDouble && shouldAnnulDouble(bout)) return { ...haltedBout, isDoubleAnnulled: true };
  return { ...haltedBout, touches: [...bout.touches, createTouch(bout, side, nowMs)] };
}

/** A red card awards a touch to the other fencer. */
export function addCard(
  bout: LiveBout,
  fencer: Fencer,
  requestedColor: CardColor,
  nowMs: number,
): LiveBout {
  const color = canReceiveYellowCard(bout.cards, fencer) ? requestedColor : 'red';
  const penaltyTouch = { ...createTouch(bout, getOtherFencer(fencer), nowMs), isPenalty: true };
  const touches = color === 'red' ? [...bout.touches, penaltyTouch] : bout.touches;
  const cards = [...bout.cards, { fencer, color, touchCount: touches.length }];
  return { ...pauseClockIfRequired(bout, nowMs), touches, cards };
}

function removeLastTouchOrCard(bout: LiveBout): LiveBout {
  const { touches, cards } = bout;
  const lastCard = cards.at(-1);
  if (lastCard?.touchCount !== touches.length) return { ...bout, touches: touches.slice(0, -1) };
  return {
    ...bout,
    cards: cards.slice(0, -1),
    touches: lastCard.color === 'red' ? touches.slice(0, -1) : touches,
  };
}

/** Also reverses a change of period that depended on the removed touch. */
export function undoLastTouchOrCard(bout: LiveBout): LiveBout {
  const nextBout = removeLastTouchOrCard(bout);

  const [firstPeriodMs = bout.limitMs] = bout.completedPeriodsMs;
  const didFirstPeriodEndEarly = firstPeriodMs < bout.limitMs;
  if (didFirstPeriodEndEarly && !hasReachedBreakScore(nextBout)) return reopenPeriod(nextBout, 0);

  const isExtraTimeInvalid = bout.priority !== null && !isScoreLevel(nextBout.touches);
  return isExtraTimeInvalid ? reopenPeriod(nextBout, bout.periodCount - 1) : nextBout;
}
