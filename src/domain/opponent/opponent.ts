import { z } from 'zod';
import {
  createLineSchema,
  createOptionalNoteSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../fields';
import { removeById } from '../records';
import { getMatchKey, normalizeLine } from '../text';

export const HANDS = ['left', 'right'] as const;
export type Hand = (typeof HANDS)[number];

export const opponentSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_NAME_LENGTH),
  createdAt: timestampSchema,
  hand: z.enum(HANDS).nullable().default(null),
  scoutingNote: createOptionalNoteSchema(MAX_NOTE_LENGTH),
});
export type Opponent = z.infer<typeof opponentSchema>;

export function createOpponent(id: string, name: string, createdAt: string): Opponent {
  return { id, name: normalizeLine(name), createdAt, hand: null, scoutingNote: null };
}

export function findOpponentByName(
  opponents: readonly Opponent[],
  name: string,
): Opponent | undefined {
  const matchKey = getMatchKey(name);
  return opponents.find((opponent) => getMatchKey(opponent.name) === matchKey);
}

/** Returns another opponent whose name matches that of `opponent`. */
export function findNameConflict(
  opponents: readonly Opponent[],
  opponent: Opponent,
): Opponent | undefined {
  return findOpponentByName(removeById(opponents, opponent.id), opponent.name);
}
