import type { Log } from '../log/log';
import { calculateBoutTotals, type BoutTotals, type WinRecord } from '../log/result';
import type { Logbook } from '../logbook';
import { calculateHeadToHeads, type HeadToHead } from '../opponent/headToHead';
import type { Hand } from '../opponent/opponent';
import { applyInsightsFilter, type InsightsFilter } from './filter';
import type { Situation, SituationIndex } from './situations';
import { splitByHand, splitByStageGroup, type StageGroup } from './splits';
import { calculateWeaponShares, type WeaponShare } from './weaponShares';

interface InsightsSource extends Pick<Logbook, 'logs' | 'opponents'> {
  /** The result of `buildSituationIndex(logs)`, so that a filter change reads no touches. */
  situationIndex: SituationIndex;
}

export interface FilteredInsights {
  logCount: number;
  totals: BoutTotals;
  weaponShares: WeaponShare[];
  /** Only opponents with a matching bout. */
  headToHeads: HeadToHead[];
  /** The number of bouts with a usable touch sequence. */
  sequenceCount: number;
  recordBySituation: Record<Situation, WinRecord>;
  recordByStageGroup: Record<StageGroup, WinRecord>;
  recordByHand: Record<Hand, WinRecord>;
}

/** Calculates every statistic that depends on `filter`. */
export function calculateFilteredInsights(
  { logs, opponents, situationIndex }: InsightsSource,
  filter: InsightsFilter,
  todayMs: number,
): FilteredInsights {
  const filterLogs = (candidates: readonly Log[]): readonly Log[] =>
    applyInsightsFilter(candidates, filter, todayMs);
  const matchingLogs = filterLogs(logs);
  const headToHeads = calculateHeadToHeads(matchingLogs, opponents).filter(
    (headToHead) => headToHead.loggedBoutCount > 0,
  );
  return {
    logCount: matchingLogs.length,
    totals: calculateBoutTotals(matchingLogs),
    weaponShares: calculateWeaponShares(matchingLogs),
    headToHeads,
    sequenceCount: filterLogs(situationIndex.all).length,
    recordBySituation: {
      scoredFirst: calculateBoutTotals(filterLogs(situationIndex.scoredFirst)),
      concededFirst: calculateBoutTotals(filterLogs(situationIndex.concededFirst)),
      decidingTouch: calculateBoutTotals(filterLogs(situationIndex.decidingTouch)),
      trailed: calculateBoutTotals(filterLogs(situationIndex.trailed)),
    },
    recordByStageGroup: splitByStageGroup(matchingLogs),
    recordByHand: splitByHand(headToHeads),
  };
}
