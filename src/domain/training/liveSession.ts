import { z } from 'zod';
import { idSchema } from '../fields';
import { restoreTimer, timerSchema } from '../timer';

export const liveSessionSchema = z.object({ logId: idSchema, timer: timerSchema });
export type LiveSession = z.infer<typeof liveSessionSchema>;

/** Returns a stored session paused at its last checkpoint. */
export function restoreSession(session: LiveSession): LiveSession {
  return { ...session, timer: restoreTimer(session.timer) };
}
