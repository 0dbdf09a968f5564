import type { BoutLog, Log } from '../log/log';

const COMEBACK_DEFICIT = 2;

export const SITUATIONS = ['scoredFirst', 'concededFirst', 'decidingTouch', 'trailed'] as const;
export type Situation = (typeof SITUATIONS)[number];

/** `all` holds every bout with a usable touch sequence. Each list keeps the order of the logs. */
export type SituationIndex = Record<Situation | 'all', BoutLog[]>;

/** Keeps the score in local variables, because `buildTimeline` allocates two objects per touch. */
function addBoutToIndex(index: SituationIndex, bout: BoutLog): void {
  let myScore = 0;
  let oppScore = 0;
  let wasLevelBeforeLastTouch = false;
  let hasTrailed = false;
  for (const { side } of bout.touches) {
    wasLevelBeforeLastTouch = myScore === oppScore;
    if (side !== 'opp') myScore += 1;
    if (side !== 'me') oppScore += 1;
    if (oppScore - myScore >= COMEBACK_DEFICIT) hasTrailed = true;
  }
  if (myScore !== bout.myScore || oppScore !== bout.oppScore) return;

  const firstSide = bout.touches[0]?.side;
  index.all.push(bout);
  if (firstSide === 'me') index.scoredFirst.push(bout);
  if (firstSide === 'opp') index.concededFirst.push(bout);
  if (wasLevelBeforeLastTouch) index.decidingTouch.push(bout);
  if (hasTrailed) index.trailed.push(bout);
}

/**
 * Groups bouts by the situations in their touch sequences. Skips a bout whose touches do not
 * explain its result: its score was edited afterwards, or a fencer withdrew.
 */
export function buildSituationIndex(logs: readonly Log[]): SituationIndex {
  const index: SituationIndex = {
    all: [],
    scoredFirst: [],
    concededFirst: [],
    decidingTouch: [],
    trailed: [],
  };
  for (const log of logs) {
    if (log.kind !== 'bout' || log.touches.length === 0 || log.winReason === 'withdrawal') continue;
    addBoutToIndex(index, log);
  }
  return index;
}
