import type { Log } from '../log/log';

interface RestoreLosses {
  /** The number of current logs that the backup lacks. */
  missingLogCount: number;
  /** The number of current logs that the backup holds in an older version. */
  editedLogCount: number;
}

export function calculateRestoreLosses(
  currentLogs: readonly Log[],
  backupLogs: readonly Log[],
): RestoreLosses {
  const backupUpdatedAtById = new Map(backupLogs.map((log) => [log.id, log.updatedAt]));
  const losses = { missingLogCount: 0, editedLogCount: 0 };
  for (const log of currentLogs) {
    const backupUpdatedAt = backupUpdatedAtById.get(log.id);
    if (backupUpdatedAt === undefined) losses.missingLogCount += 1;
    else if (log.updatedAt > backupUpdatedAt) losses.editedLogCount += 1;
  }
  return losses;
}
