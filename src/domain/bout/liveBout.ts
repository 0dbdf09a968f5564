import { z } from 'zod';
import { idSchema } from '../fields';
import { restoreTimer, timerSchema } from '../timer';

export const liveBoutSchema = z.object({ logId: idSchema, timer: timerSchema });
export type LiveBout = z.infer<typeof liveBoutSchema>;

/** Returns a stored bout paused at its last checkpoint. */
export function restoreBout(bout: LiveBout): LiveBout {
  return { ...bout, timer: restoreTimer(bout.timer) };
}
