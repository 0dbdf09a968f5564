import { WEAPONS, type Weapon } from '../fields';
import type { Log } from '../log/log';

export interface WeaponShare {
  weapon: Weapon;
  logCount: number;
  percentage: number;
}

/**
 * Returns the weapons that occur in `logs`, most used first. Percentages are rounded by the
 * largest remainder method, so they sum to 100.
 */
export function calculateWeaponShares(logs: readonly Log[]): WeaponShare[] {
  const logCounts: Record<Weapon, number> = { foil: 0, epee: 0, sabre: 0 };
  for (const log of logs) logCounts[log.weapon] += 1;

  const shares = WEAPONS.filter((weapon) => logCounts[weapon] > 0).map((weapon) => ({
    weapon,
    logCount: logCounts[weapon],
    percentage: Math.floor((100 * logCounts[weapon]) / logs.length),
  }));
  const missingPointCount = 100 - shares.reduce((sum, share) => sum + share.percentage, 0);
  const getRemainder = (share: WeaponShare): number => (100 * share.logCount) % logs.length;
  shares.sort((first, second) => getRemainder(second) - getRemainder(first));
  for (const share of shares.slice(0, missingPointCount)) share.percentage += 1;

  return shares.sort((first, second) => second.logCount - first.logCount);
}
