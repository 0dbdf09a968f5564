import type { BoutLog, Log, Stage } from '../log/log';
import { calculateBoutTotals, type WinRecord } from '../log/result';
import type { HeadToHead } from '../opponent/headToHead';
import type { Hand } from '../opponent/opponent';

export const STAGE_GROUPS = ['practice', 'competition'] as const;
export type StageGroup = (typeof STAGE_GROUPS)[number];

const GROUP_BY_STAGE: Record<Stage, StageGroup | null> = {
  training_bout: 'practice',
  pool: 'competition',
  de: 'competition',
  final: 'competition',
  other: null,
};

/** Bouts with the stage `other` or no stage are in neither group. */
export function splitByStageGroup(logs: readonly Log[]): Record<StageGroup, WinRecord> {
  const boutsByGroup: Record<StageGroup, BoutLog[]> = { practice: [], competition: [] };
  for (const log of logs) {
    if (log.kind !== 'bout' || log.stage === null) continue;
    const group = GROUP_BY_STAGE[log.stage];
    if (group) boutsByGroup[group].push(log);
  }
  return {
    practice: calculateBoutTotals(boutsByGroup.practice),
    competition: calculateBoutTotals(boutsByGroup.competition),
  };
}

/** Opponents whose hand is unknown are in neither group. */
export function splitByHand(headToHeads: readonly HeadToHead[]): Record<Hand, WinRecord> {
  const records = { left: { winCount: 0, boutCount: 0 }, right: { winCount: 0, boutCount: 0 } };
  for (const { opponent, totals } of headToHeads) {
    if (opponent.hand === null) continue;
    records[opponent.hand].winCount += totals.winCount;
    records[opponent.hand].boutCount += totals.boutCount;
  }
  return records;
}
