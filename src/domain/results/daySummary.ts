import { WEAPONS, type Weapon } from '../fields';
import type { BoutLog, Log } from '../log/log';
import { calculateBoutTotals, getBoutResult, type BoutTotals } from '../log/result';

/** The bouts of one day that share a weapon and are either all in a pool or all outside one. */
export interface BoutGroup {
  weapon: Weapon;
  isPool: boolean;
  bouts: BoutLog[];
  totals: BoutTotals;
}

export interface DaySummary {
  boutGroups: BoutGroup[];
  trainingCount: number;
  trainingMinutes: number;
}

/** Bouts without a result are excluded. Each group keeps the order of `dayLogs`. */
export function summarizeDay(dayLogs: readonly Log[]): DaySummary {
  const trainingLogs = dayLogs.filter((log) => log.kind === 'training');
  const decidedBouts = dayLogs
    .filter((log) => log.kind === 'bout')
    .filter((bout) => getBoutResult(bout) !== null);

  function buildGroup(weapon: Weapon, isPool: boolean): BoutGroup {
    const bouts = decidedBouts.filter(
      (bout) => bout.weapon === weapon && (bout.stage === 'pool') === isPool,
    );
    return { weapon, isPool, bouts, totals: calculateBoutTotals(bouts) };
  }

  const groups = WEAPONS.flatMap((weapon) => [buildGroup(weapon, true), buildGroup(weapon, false)]);
  return {
    boutGroups: groups.filter((group) => group.bouts.length > 0),
    trainingCount: trainingLogs.length,
    trainingMinutes: trainingLogs.reduce((minutes, log) => minutes + log.durationMin, 0),
  };
}
