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

/** Returns the gear of the newest other log that has `weapon` and any gear. */
export function findLastGearIds(
  logs: readonly Log[],
  weapon: Weapon,
  currentLogId: string,
): string[] {
  const lastLog = logs.find(
    (log) => log.weapon === weapon && log.gearIds.length > 0 && log.id !== currentLogId,
  );
  return lastLog?.gearIds ?? [];
}
