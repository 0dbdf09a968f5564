import type { Log } from '../log/log';
import type { Preferences } from '../preferences';

const REMINDER_LOG_COUNT = 25;

/** Compares `createdAt`, so a backdated log counts as new. Null counts every log. */
export function countLogsCreatedAfter(logs: readonly Log[], timestamp: string | null): number {
  if (timestamp === null) return logs.length;
  return logs.filter((log) => log.createdAt > timestamp).length;
}

/** True once 25 logs are newer than both the last backup and the last dismissal. */
export function isBackupReminderDue(
  logs: readonly Log[],
  preferences: Pick<Preferences, 'lastBackupAt' | 'backupReminderDismissedAt'>,
): boolean {
  return (
    countLogsCreatedAfter(logs, preferences.lastBackupAt) >= REMINDER_LOG_COUNT &&
    countLogsCreatedAfter(logs, preferences.backupReminderDismissedAt) >= REMINDER_LOG_COUNT
  );
}
