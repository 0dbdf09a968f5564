import type { GearItem } from '../gear/gearItem';
import { calculateGearUsage } from '../gear/usage';
import type { Log } from '../log/log';
import type { BackupGearItem } from './format';

export function convertGearToBackup(
  gear: readonly GearItem[],
  logs: readonly Log[],
): BackupGearItem[] {
  return calculateGearUsage(gear, logs).map(({ item, usageCount, lastUsedAt }) => {
    const { unloggedUsageCount, ...fields } = item;
    return { ...fields, usageCount, lastUsedAt };
  });
}

function countUsesByGearId(logs: readonly Log[]): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const { gearIds } of logs) {
    for (const gearId of gearIds) useCounts.set(gearId, (useCounts.get(gearId) ?? 0) + 1);
  }
  return useCounts;
}

/** Keeps the uses that `logs` do not account for, and `lastUsedAt` if no log has the item. */
export function convertGearFromBackup(
  gear: readonly BackupGearItem[],
  logs: readonly Log[],
): GearItem[] {
  const useCounts = countUsesByGearId(logs);
  return gear.map(({ usageCount, lastUsedAt, unloggedLastUsedAt, ...fields }) => {
    const loggedCount = useCounts.get(fields.id) ?? 0;
    return {
      ...fields,
      unloggedUsageCount: Math.max(0, usageCount - loggedCount),
      unloggedLastUsedAt: loggedCount === 0 ? lastUsedAt : unloggedLastUsedAt,
    };
  });
}
