import { createBoutLog, roundToLogMinutes } from '../log/draft';
import type { BoutLog } from '../log/log';
import { FORMAT_RULES } from './format';
import type { LiveBout } from './liveBout';
import { getFencedMs } from './period';
import { calculateScore, getOtherFencer, isScoreLevel } from './touch';

function getWinnerFields(bout: LiveBout): Pick<BoutLog, 'winner' | 'winReason'> {
  const withdrawnFencer = bout.manualEnd?.withdrawnFencer;
  if (withdrawnFencer) return { winner: getOtherFencer(withdrawnFencer), winReason: 'withdrawal' };
  if (bout.priority && isScoreLevel(bout.touches)) {
    return { winner: bout.priority, winReason: 'priority' };
  }
  return { winner: null, winReason: null };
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
    ...getWinnerFields(bout),
    stage: FORMAT_RULES[bout.format].stage,
    myScore: score.me,
    oppScore: score.opp,
    touches: bout.touches,
  };
}
