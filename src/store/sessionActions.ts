import { createSession, type LiveSession } from '../domain/training/liveSession';
import {
  advanceSession,
  applySessionCommand,
  reopenSession,
  type SessionCommand,
} from '../domain/training/sessionTransitions';
import type { Template } from '../domain/training/template';
import type { ActionContext } from './actionContext';
import { setLiveRecord } from './liveRecords';

export interface SessionActions {
  /** Has no effect while a session is open, so that none is ever overwritten. */
  startSession(template: Template): void;
  sendSessionCommand(command: SessionCommand): void;
  /** Completes the segments that have ended. Writes nothing if none has. */
  advanceSession(): void;
  reopenSession(): void;
  discardSession(): void;
}

export function createSessionActions(context: ActionContext): SessionActions {
  const { stores, clock } = context;

  function updateSession(transition: (session: LiveSession, nowMs: number) => LiveSession): void {
    const { liveSession } = stores.liveRecords.getState();
    if (!liveSession) return;
    setLiveRecord(context, 'liveSession', transition(liveSession, clock.getTimeMs()));
  }

  return {
    startSession(template) {
      if (stores.liveRecords.getState().liveSession) return;
      const session = createSession(template, context.generateId(), clock.getTimeMs());
      setLiveRecord(context, 'liveSession', session);
    },
    sendSessionCommand: (command) =>
      updateSession((session, nowMs) => applySessionCommand(session, command, nowMs)),
    advanceSession: () => updateSession(advanceSession),
    reopenSession: () => updateSession(reopenSession),
    discardSession: () => setLiveRecord(context, 'liveSession', null),
  };
}
