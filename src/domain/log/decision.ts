import { getOtherFencer, type Fencer } from '../bout/touch';
import type { BoutLog } from './log';

/** The winner of a bout that its score does not decide. */
export type Decision = Pick<BoutLog, 'winner' | 'winReason'>;

const NO_DECISION: Decision = { winner: null, winReason: null };

export function decideByPriority(winner: Fencer | null): Decision {
  return winner === null ? NO_DECISION : { winner, winReason: 'priority' };
}

export function decideByWithdrawal(withdrawnFencer: Fencer | null): Decision {
  if (withdrawnFencer === null) return NO_DECISION;
  return { winner: getOtherFencer(withdrawnFencer), winReason: 'withdrawal' };
}

export function getWithdrawnFencer({ winner, winReason }: Decision): Fencer | null {
  return winner !== null && winReason === 'withdrawal' ? getOtherFencer(winner) : null;
}

/** Priority applies to one level score, whereas a withdrawal holds at any score. */
export function getDecisionAfterScoreChange(decision: Decision): Decision {
  return decision.winReason === 'withdrawal' ? decision : NO_DECISION;
}
