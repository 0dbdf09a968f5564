import type { Logbook } from '../../src/domain/logbook';

/** Returns the ids that logs reference although no record has them. */
export function findDanglingIds({ logs, templates, opponents, gear }: Logbook): string[] {
  const recordIds = new Set([...templates, ...opponents, ...gear].map((record) => record.id));
  const referencedIds = logs.flatMap((log) => [
    ...log.gearIds,
    log.kind === 'bout' ? log.opponentId : log.templateId,
  ]);
  return referencedIds.filter((id) => id !== null).filter((id) => !recordIds.has(id));
}
