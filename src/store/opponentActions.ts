import { getBoutsAgainst } from '../domain/opponent/history';
import { findNameConflict, type Opponent } from '../domain/opponent/opponent';
import type { SlotWriter } from '../services/repository/SlotWriter';
import { runAction, type ActionContext } from './actionContext';
import { updateLogs } from './updateLogs';

export interface OpponentActions {
  /** Fails if another opponent has a matching name. */
  saveOpponent(opponent: Opponent): Promise<boolean>;
  /** Saves `target`, moves the bouts of `sourceId` to it and deletes the source. */
  mergeOpponents(sourceId: string, target: Opponent): Promise<boolean>;
  /** Fails if any bout references the opponent. */
  deleteOpponent(opponentId: string): Promise<boolean>;
}

export function createOpponentActions(context: ActionContext): OpponentActions {
  const { logbook } = context.stores;

  async function writeOpponent(writer: SlotWriter, opponent: Opponent): Promise<void> {
    const conflict = findNameConflict(logbook.getState().opponents, opponent);
    if (conflict) throw new Error(`Name "${opponent.name}" matches opponent "${conflict.id}"`);
    await writer.opponents.saveRecord(opponent);
    logbook.setState({ opponents: writer.opponents.getRecords() });
  }

  async function removeOpponent(writer: SlotWriter, opponentId: string): Promise<void> {
    const boutCount = getBoutsAgainst(logbook.getState().logs, opponentId).length;
    if (boutCount > 0) throw new Error(`${boutCount} bouts reference opponent "${opponentId}"`);
    await writer.opponents.deleteRecord(opponentId);
    logbook.setState({ opponents: writer.opponents.getRecords() });
  }

  return {
    saveOpponent: (opponent) => runAction(context, (writer) => writeOpponent(writer, opponent)),

    mergeOpponents: (sourceId, target) =>
      runAction(context, async (writer) => {
        if (sourceId === target.id) throw new Error(`sourceId equals target.id "${sourceId}"`);
        const sourceBouts = getBoutsAgainst(logbook.getState().logs, sourceId);
        const movedBouts = sourceBouts.map((bout) => ({ ...bout, opponentId: target.id }));
        await writeOpponent(writer, target);
        await updateLogs(writer, logbook, movedBouts);
        await removeOpponent(writer, sourceId);
      }),

    deleteOpponent: (opponentId) =>
      runAction(context, (writer) => removeOpponent(writer, opponentId)),
  };
}
