import type { Log } from '../log/log';
import type { GearItem } from './gearItem';

export interface GearUsage {
  item: GearItem;
  usageCount: number;
  lastUsedAt: string | null;
}

/** Derives the usage of every item in one pass over `logs`. The result has the order of `gear`. */
export function calculateGearUsage(gear: readonly GearItem[], logs: readonly Log[]): GearUsage[] {
  const usages = gear.map((item) => ({
    item,
    usageCount: item.unloggedUsageCount,
    lastUsedAt: item.unloggedLastUsedAt,
  }));
  const usageByItemId = new Map(usages.map((usage) => [usage.item.id, usage]));
  for (const { gearIds, startedAt } of logs) {
    for (const gearId of gearIds) {
      const usage = usageByItemId.get(gearId);
      if (!usage) continue;
      usage.usageCount += 1;
      if (usage.lastUsedAt === null || startedAt > usage.lastUsedAt) usage.lastUsedAt = startedAt;
    }
  }
  return usages;
}
