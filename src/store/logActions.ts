import { toTimestamp } from '../domain/fields';
import type { LogDraft } from '../domain/log/draft';
import type { Log } from '../domain/log/log';
import { insertSortedLog, removeSortedLog } from '../domain/log/order';
import { createOpponent, findOpponentByName } from '../domain/opponent/opponent';
import { findById } from '../domain/records';
import { normalizeLine } from '../domain/text';
import type { SlotWriter } from '../services/repository/SlotWriter';
import { runAction, type ActionContext } from './actionContext';
import { clearLoggedLiveRecords } from './liveRecords';

export interface LogActions {
  /** Creates or replaces the log, then clears the live bout or session that produced it. */
  saveLog(draft: LogDraft): Promise<boolean>;
  deleteLog(logId: string): Promise<boolean>;
}

export function createLogActions(context: ActionContext): LogActions {
  const { logbook } = context.stores;

  async function findOrCreateOpponentId(writer: SlotWriter, name: string): Promise<string | null> {
    if (normalizeLine(name) === '') return null;
    const existingOpponent = findOpponentByName(logbook.getState().opponents, name);
    if (existingOpponent) return existingOpponent.id;

    const createdAt = toTimestamp(context.clock.getTimeMs());
    const opponent = createOpponent(context.generateId(), name, createdAt);
    await writer.opponents.saveRecord(opponent);
    logbook.setState({ opponents: writer.opponents.getRecords() });
    return opponent.id;
  }

  /** A draft can outlive the gear or template that it references. */
  async function resolveReferences(writer: SlotWriter, draft: LogDraft): Promise<Log> {
    const { log, opponentName } = draft;
    const { gear, templates } = logbook.getState();
    const gearIds = log.gearIds.filter((gearId) => findById(gear, gearId));
    if (log.kind === 'training') {
      return { ...log, gearIds, templateId: findById(templates, log.templateId)?.id ?? null };
    }
    const opponentId = await findOrCreateOpponentId(writer, opponentName ?? '');
    return { ...log, gearIds, opponentId };
  }

  return {
    saveLog: (draft) =>
      runAction(context, async (writer) => {
        const { logs } = logbook.getState();
        const updatedAt = toTimestamp(context.clock.getTimeMs());
        const storedLog = writer.logs.findRecord(draft.log.id);
        const createdAt = storedLog?.createdAt ?? updatedAt;
        const log = { ...(await resolveReferences(writer, draft)), createdAt, updatedAt };
        await writer.logs.saveRecord(log);
        const otherLogs = storedLog ? removeSortedLog(logs, storedLog) : logs;
        logbook.setState({ logs: insertSortedLog(otherLogs, log) });
        clearLoggedLiveRecords(context, [log]);
      }),

    deleteLog: (logId) =>
      runAction(context, async (writer) => {
        const storedLog = writer.logs.findRecord(logId);
        if (!storedLog) return;
        await writer.logs.deleteRecord(logId);
        logbook.setState(({ logs }) => ({ logs: removeSortedLog(logs, storedLog) }));
      }),
  };
}
