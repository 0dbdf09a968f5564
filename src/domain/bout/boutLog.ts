import { decideByPriority, decideByWithdrawal, type Decision } from '../log/decision';
import { createBoutLog, roundToLogMinutes } from '../log/draft';
import type { BoutLog } from '../log/log';
import { FORMAT_RULES } from './format';
import type { LiveBout } from './liveBout';
import { getFencedMs } from './period';
import { calculateScore, isScoreLevel } from './touch';

function getDecision({ manualEnd, priority, touches }: LiveBout): Decision {
  if (manualEnd?.withdrawnFencer) return decideByWithdrawal(manualEnd.withdrawnFencer);
  return decideByPriority(isScoreLevel(touches) ? priority : null);
}

/** Returns the log of an ended bout. Saving resolves `bout.opponentName` to its `opponentId`. */
export function convertBoutToLog(bout: LiveBout): BoutLog {
  const score = calculateScore(bout.touches);
  const emptyLog = createBoutLog({
    id: bout.logId,
    startedAtMs: Date.parse(bout.startedAt),
    weapon: bout.weapon,
    durationMin: roundToLogMinutes(getFencedMs(bout)),
  });
  return {
    ...emptyLog,
    ...getDecision(bout),
    stage: FORMAT_RULES[bout.format].stage,
    myScore: score.me,
    oppScore: score.opp,
    touches: bout.touches,
  };
}
