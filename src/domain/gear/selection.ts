import type { Weapon } from '../fields';
import type { Log } from '../log/log';
import { compareGearItems, isRetired } from './bag';
import type { GearItem } from './gearItem';

/** Retired items are selectable only in a log that already references them. */
export function getSelectableGear(
  gear: readonly GearItem[],
  referencedIds: readonly string[],
): GearItem[] {
  return gear
    .filter((item) => !isRetired(item) || referencedIds.includes(item.id))
    .sort(compareGearItems);
}

export function removeRetiredGearIds(
  gearIds: readonly string[],
  gear: readonly GearItem[],
): string[] {
  return gearIds.filter((gearId) => gear.some((item) => item.id === gearId && !isRetired(item)));
}

/** Returns the gear of the last log before the current one that has `weapon` and any gear. */
export function findLastGearIds(
  logs: readonly Log[],
  weapon: Weapon,
  currentLogId: string,
): string[] {
  // An unsaved log has the index -1, so every stored log is earlier.
  const earlierLogs = logs.slice(logs.findIndex((log) => log.id === currentLogId) + 1);
  const lastLog = earlierLogs.find((log) => log.weapon === weapon && log.gearIds.length > 0);
  return lastLog?.gearIds ?? [];
}
