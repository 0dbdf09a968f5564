import type { Log } from '../log/log';
import type { Identified } from '../records';

interface LinkedRecords {
  logs: readonly Log[];
  templates: readonly Identified[];
  opponents: readonly Identified[];
  gear: readonly Identified[];
}

interface ResolvedLogs {
  logs: Log[];
  /** The number of logs that referenced a missing record. */
  unlinkedLogCount: number;
}

/** The result includes null, which is always a valid reference. */
function collectValidReferences(records: readonly Identified[]): Set<string | null> {
  return new Set([null, ...records.map((record) => record.id)]);
}

/** Removes each log's references to missing records, and its repeated gear ids. */
export function dropDanglingReferences({
  logs,
  templates,
  opponents,
  gear,
}: LinkedRecords): ResolvedLogs {
  const validTemplateIds = collectValidReferences(templates);
  const validOpponentIds = collectValidReferences(opponents);
  const validGearIds = collectValidReferences(gear);

  function hasDanglingReference(log: Log): boolean {
    if (log.gearIds.some((gearId) => !validGearIds.has(gearId))) return true;
    if (log.kind === 'bout') return !validOpponentIds.has(log.opponentId);
    return !validTemplateIds.has(log.templateId);
  }

  function resolveLog(log: Log): Log {
    const gearIds = [...new Set(log.gearIds)].filter((gearId) => validGearIds.has(gearId));
    if (log.kind === 'bout') {
      const opponentId = validOpponentIds.has(log.opponentId) ? log.opponentId : null;
      return { ...log, gearIds, opponentId };
    }
    const templateId = validTemplateIds.has(log.templateId) ? log.templateId : null;
    return { ...log, gearIds, templateId };
  }

  return { logs: logs.map(resolveLog), unlinkedLogCount: logs.filter(hasDanglingReference).length };
}
