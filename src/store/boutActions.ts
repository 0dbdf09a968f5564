import type { ActionContext } from './actionContext';
import { setLiveRecord } from './liveRecords';

export interface BoutActions {
  discardBout(): void;
}

export function createBoutActions(context: ActionContext): BoutActions {
  return {
    discardBout: () => setLiveRecord(context, 'liveBout', null),
  };
}
