import type { GearItem } from './gear/gearItem';
import type { Log } from './log/log';
import type { Opponent } from './opponent/opponent';
import type { Template } from './training/template';

/** Every record that the user has saved. */
export interface Logbook {
  templates: readonly Template[];
  /** Sorted newest first. */
  logs: readonly Log[];
  opponents: readonly Opponent[];
  gear: readonly GearItem[];
}

export type CollectionName = keyof Logbook;

export const COLLECTION_NAMES = ['templates', 'logs', 'opponents', 'gear'] as const;

export const EMPTY_LOGBOOK: Logbook = { templates: [], logs: [], opponents: [], gear: [] };
