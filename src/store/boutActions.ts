import { advanceBout, checkpointBout } from '../domain/bout/clock';
import { applyBoutEvent, type BoutEvent } from '../domain/bout/events';
import { createBout, type LiveBout } from '../domain/bout/liveBout';
import type { BoutSetup } from '../domain/bout/setup';
import type { TouchSide } from '../domain/bout/touch';
import type { ActionContext } from './actionContext';
import { setLiveRecord } from './liveRecords';

export interface BoutActions {
  /** Opens a bout and starts its clock. Does nothing while another bout is open. */
  startBout(setup: BoutSetup, opponentName: string | null): void;
  recordTouch(side: TouchSide): void;
  dispatchBoutEvent(event: BoutEvent): void;
  /** Applies the expiry of a period or break. Writes nothing if there is none. */
  advanceBout(): void;
  checkpointBout(): void;
  discardBout(): void;
}

export function createBoutActions(context: ActionContext): BoutActions {
  const { stores, clock } = context;

  function updateBout(update: (bout: LiveBout, nowMs: number) => LiveBout): void {
    const { liveBout } = stores.liveRecords.getState();
    if (liveBout) setLiveRecord(context, 'liveBout', update(liveBout, clock.getTimeMs()));
  }

  function dispatchBoutEvent(event: BoutEvent): void {
    updateBout((bout, nowMs) => applyBoutEvent(bout, event, nowMs));
  }

  return {
    startBout(setup, opponentName) {
      if (stores.liveRecords.getState().liveBout) return;
      const logId = context.generateId();
      const bout = createBout({ logId, setup, opponentName }, clock.getTimeMs());
      setLiveRecord(context, 'liveBout', bout);
    },
    recordTouch: (side) => dispatchBoutEvent({ type: 'touch', side }),
    dispatchBoutEvent,
    advanceBout: () => updateBout(advanceBout),
    checkpointBout: () => updateBout(checkpointBout),
    discardBout: () => setLiveRecord(context, 'liveBout', null),
  };
}
