import { AccessibilityInfo } from 'react-native';
import type { LiveBout } from '../../domain/bout/liveBout';
import { getPeriodNumber } from '../../domain/bout/period';
import { getBoutState } from '../../domain/bout/state';
import { calculateScore } from '../../domain/bout/touch';
import { i18n } from '../../i18n';
import type { Cues } from '../../services/types';
import { getSideNames } from './sideNames';

const TRANSITION_CUES = {
  boutEnd: { tone: 'end', pulseCount: 3 },
  levelAtFullTime: { tone: 'end', pulseCount: 2 },
  breakStart: { tone: 'rest', pulseCount: 2 },
  breakEnd: { tone: 'work', pulseCount: 1 },
} as const;

type Transition = keyof typeof TRANSITION_CUES;

function getTransition(previous: LiveBout, current: LiveBout): Transition | null {
  const isNewPeriod = getPeriodNumber(current) > getPeriodNumber(previous);
  if (isNewPeriod && current.priority === null) return 'breakEnd';

  const state = getBoutState(current);
  if (state === getBoutState(previous)) return null;
  if (state === 'ended') return 'boutEnd';
  if (state === 'awaitingPriority') return 'levelAtFullTime';
  return state === 'break' ? 'breakStart' : null;
}

function isNewAnnulment(previous: LiveBout, current: LiveBout): boolean {
  return current.isDoubleAnnulled && !previous.isDoubleAnnulled;
}

export function playBoutCues(previous: LiveBout, current: LiveBout, cues: Cues): void {
  const isNewTouch = current.touches.length > previous.touches.length;
  if (isNewTouch || isNewAnnulment(previous, current)) cues.playHaptic();

  const transition = getTransition(previous, current);
  if (!transition) return;
  cues.playTone(TRANSITION_CUES[transition].tone);
  cues.vibrate(TRANSITION_CUES[transition].pulseCount);
}

/** Joins every change into one announcement, because a second one would interrupt the first. */
export function announceBoutChanges(previous: LiveBout, current: LiveBout): void {
  const names = getSideNames(current);
  const transition = getTransition(previous, current);
  const messages: string[] = [];
  if (current.touches.length !== previous.touches.length) {
    const score = calculateScore(current.touches);
    messages.push(i18n.t('scorer.announcements.score', { ...score, name: names.opp }));
  }
  if (isNewAnnulment(previous, current)) messages.push(i18n.t('scorer.clock.doubleAnnulled'));
  if (current.priority && current.priority !== previous.priority) {
    messages.push(i18n.t('scorer.priority.holder', { name: names[current.priority] }));
  }
  if (transition) messages.push(i18n.t(`scorer.announcements.${transition}`));
  if (messages.length > 0) AccessibilityInfo.announceForAccessibility(messages.join('. '));
}
