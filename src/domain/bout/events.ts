import type { CardColor } from './card';
import { checkpointBout, correctClock, pauseClock, reconcileTimers, startClock } from './clock';
import type { LiveBout } from './liveBout';
import { openNextPeriod } from './period';
import { addCard, addTouch, undoLastTouchOrCard } from './scoring';
import { getBoutCapabilities, type BoutCapabilities } from './state';
import type { Fencer, TouchSide } from './touch';

export type BoutEvent =
  | { type: 'touch' | 'buzzerTouch'; side: TouchSide }
  | { type: 'card'; fencer: Fencer; color: CardColor }
  | { type: 'correctClock'; remainingMs: number }
  | { type: 'setPriority' | 'withdraw'; fencer: Fencer }
  | { type: 'undo' | 'startClock' | 'pauseClock' | 'skipBreak' | 'end' | 'resume' };

const REQUIRED_CAPABILITIES: Record<BoutEvent['type'], keyof BoutCapabilities> = {
  touch: 'canScore',
  buzzerTouch: 'canScoreAtBuzzer',
  card: 'canGiveCard',
  undo: 'canUndo',
  startClock: 'canToggleClock',
  pauseClock: 'canToggleClock',
  correctClock: 'canCorrectClock',
  skipBreak: 'canSkipBreak',
  setPriority: 'canSetPriority',
  end: 'canEnd',
  withdraw: 'canEnd',
  resume: 'canResume',
};

/** Opens the extra minute, or corrects who has priority in it. */
function setPriority(bout: LiveBout, priority: Fencer): LiveBout {
  const extraTimeBout = bout.priority === null ? openNextPeriod(bout) : bout;
  return { ...extraTimeBout, priority };
}

function reduceEvent(bout: LiveBout, event: BoutEvent, nowMs: number): LiveBout {
  switch (event.type) {
    case 'touch':
    case 'buzzerTouch':
      return addTouch(bout, event.side, nowMs);
    case 'card':
      return addCard(bout, event.fencer, event.color, nowMs);
    case 'undo':
      return undoLastTouchOrCard(bout);
    case 'startClock':
      return startClock(bout, nowMs);
    case 'pauseClock':
      return pauseClock(bout, nowMs);
    case 'correctClock':
      return correctClock(bout, event.remainingMs);
    case 'skipBreak':
      return openNextPeriod(bout);
    case 'setPriority':
      return setPriority(bout, event.fencer);
    case 'end':
      return { ...bout, manualEnd: { withdrawnFencer: null } };
    case 'withdraw':
      return { ...bout, manualEnd: { withdrawnFencer: event.fencer } };
    case 'resume':
      return { ...bout, manualEnd: null };
  }
}

/** Checkpoints the bout at `nowMs`, then applies `event` if the resulting state accepts it. */
export function applyBoutEvent(bout: LiveBout, event: BoutEvent, nowMs: number): LiveBout {
  const currentBout = checkpointBout(bout, nowMs);
  const isAccepted = getBoutCapabilities(currentBout)[REQUIRED_CAPABILITIES[event.type]];
  if (!isAccepted) return currentBout;

  const nextBout = reduceEvent({ ...currentBout, isDoubleAnnulled: false }, event, nowMs);
  return reconcileTimers(nextBout, nowMs);
}
