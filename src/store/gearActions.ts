import type { GearItem } from '../domain/gear/gearItem';
import { getLogsWithItem } from '../domain/gear/history';
import { runAction, type ActionContext } from './actionContext';
import { updateLogs } from './updateLogs';

export interface GearActions {
  saveGearItem(item: GearItem): Promise<boolean>;
  /** Also removes the item from every log. */
  deleteGearItem(itemId: string): Promise<boolean>;
}

export function createGearActions(context: ActionContext): GearActions {
  const { logbook } = context.stores;
  return {
    saveGearItem: (item) =>
      runAction(context, async (writer) => {
        await writer.gear.saveRecord(item);
        logbook.setState({ gear: writer.gear.getRecords() });
      }),

    deleteGearItem: (itemId) =>
      runAction(context, async (writer) => {
        const { logs } = logbook.getState();
        const unlinkedLogs = getLogsWithItem(logs, itemId).map((log) => ({
          ...log,
          gearIds: log.gearIds.filter((id) => id !== itemId),
        }));
        await updateLogs(writer, logbook, unlinkedLogs);
        await writer.gear.deleteRecord(itemId);
        logbook.setState({ gear: writer.gear.getRecords() });
      }),
  };
}
