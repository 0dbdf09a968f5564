import { isSameDay } from 'date-fns/isSameDay';
import { toTimestamp } from '../fields';
import { getNoonMs } from '../log/day';
import type { Log } from '../log/log';
import type { GearItem, Maintenance } from './gearItem';
import { calculateGearUsage, type GearUsage } from './usage';

export interface GearHistory extends GearUsage {
  /** All uses if the item has no maintenance. */
  usageCountSinceMaintenance: number;
  /** Null if the item is unused, or has uses whose dates are unknown. */
  firstUsedAt: string | null;
}

export function getLogsWithItem(logs: readonly Log[], itemId: string): Log[] {
  return logs.filter((log) => log.gearIds.includes(itemId));
}

/** Newest first. Of entries with equal dates, the one added last comes first. */
export function sortMaintenance(entries: readonly Maintenance[]): Maintenance[] {
  return [...entries]
    .reverse()
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** `logs` is sorted newest first. */
export function calculateGearHistory(item: GearItem, logs: readonly Log[]): GearHistory {
  const itemLogs = getLogsWithItem(logs, item.id);
  const [usage] = calculateGearUsage([item], itemLogs) as [GearUsage];
  const [lastMaintenance] = sortMaintenance(item.maintenance);
  const oldestLog = itemLogs[itemLogs.length - 1];
  return {
    ...usage,
    usageCountSinceMaintenance: lastMaintenance
      ? itemLogs.filter((log) => log.startedAt > lastMaintenance.date).length
      : usage.usageCount,
    firstUsedAt: oldestLog && item.unloggedUsageCount === 0 ? oldestLog.startedAt : null,
  };
}

/** True if `action` can fix `item`, so that its condition should be reviewed. */
export function isRepairOfBrokenItem(item: GearItem, action: Maintenance['action']): boolean {
  return item.condition === 'needs_repair' && (action === 'repair' || action === 'replace_part');
}

/** An entry for another day is at noon, so that evening's logs count as uses since it. */
export function getMaintenanceTimestamp(selectedDate: string, nowMs: number): string {
  if (isSameDay(selectedDate, nowMs)) return toTimestamp(nowMs);
  return toTimestamp(getNoonMs(selectedDate));
}
