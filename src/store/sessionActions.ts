import type { ActionContext } from './actionContext';
import { setLiveRecord } from './liveRecords';

export interface SessionActions {
  discardSession(): void;
}

export function createSessionActions(context: ActionContext): SessionActions {
  return {
    discardSession: () => setLiveRecord(context, 'liveSession', null),
  };
}
