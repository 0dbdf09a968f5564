import { isTimerRunning } from '../timer';
import { FORMAT_RULES } from './format';
import type { LiveBout } from './liveBout';
import { isBreakDue, isPeriodExpired } from './period';
import { getLeadingScore, isScoreLevel } from './touch';

export type BoutState = 'running' | 'paused' | 'break' | 'awaitingPriority' | 'ended';

type EndReason = 'manual' | 'withdrawal' | 'target' | 'decidingTouch' | 'priority' | 'time';

/** Returns null while the bout has not ended. */
export function getEndReason(bout: LiveBout): EndReason | null {
  if (bout.manualEnd) return bout.manualEnd.withdrawnFencer ? 'withdrawal' : 'manual';
  if (getLeadingScore(bout.touches) >= bout.target) return 'target';

  const isLevel = isScoreLevel(bout.touches);
  const isExtraTime = bout.priority !== null;
  if (isExtraTime && !isLevel) return 'decidingTouch';
  if (!isPeriodExpired(bout) || isBreakDue(bout)) return null;
  if (isExtraTime) return 'priority';
  return isLevel && FORMAT_RULES[bout.format].requiresWinner ? null : 'time';
}

export function getBoutState(bout: LiveBout): BoutState {
  if (getEndReason(bout) !== null) return 'ended';
  if (isBreakDue(bout)) return 'break';
  if (isPeriodExpired(bout)) return 'awaitingPriority';
  return isTimerRunning(bout.timer) ? 'running' : 'paused';
}

/** The events that a bout accepts. The state machine and the controls both follow these. */
export interface BoutCapabilities {
  canScore: boolean;
  canScoreAtBuzzer: boolean;
  canGiveCard: boolean;
  canUndo: boolean;
  canToggleClock: boolean;
  canCorrectClock: boolean;
  canSkipBreak: boolean;
  canSetPriority: boolean;
  canEnd: boolean;
  canResume: boolean;
}

export function getBoutCapabilities(bout: LiveBout): BoutCapabilities {
  const state = getBoutState(bout);
  const endReason = getEndReason(bout);
  const isEnded = state === 'ended';
  const isInPeriod = state === 'running' || state === 'paused';
  const isEndedByClock = endReason === 'time' || endReason === 'priority';
  const isStoppedByClock = isEnded ? isEndedByClock : isPeriodExpired(bout);
  const isPriorityDecisive = bout.priority !== null && isScoreLevel(bout.touches);
  return {
    canScore: isInPeriod,
    canScoreAtBuzzer: isStoppedByClock,
    canGiveCard: FORMAT_RULES[bout.format].hasCards && !isEnded,
    canUndo: bout.touches.length > 0 || bout.cards.length > 0,
    canToggleClock: isInPeriod || state === 'break',
    canCorrectClock: isInPeriod || isStoppedByClock,
    canSkipBreak: state === 'break',
    canSetPriority: state === 'awaitingPriority' || isPriorityDecisive,
    canEnd: !isEnded || endReason === 'manual',
    canResume: bout.manualEnd !== null,
  };
}

/** A bout without its timers, so that it stays shallowly equal across checkpoints. */
export interface BoutStatus extends Omit<LiveBout, 'timer' | 'breakTimer'>, BoutCapabilities {
  state: BoutState;
}

export function getBoutStatus(bout: LiveBout): BoutStatus {
  const { timer, breakTimer, ...untimedFields } = bout;
  return { ...untimedFields, ...getBoutCapabilities(bout), state: getBoutState(bout) };
}
