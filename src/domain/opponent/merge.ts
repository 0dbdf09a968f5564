import { MAX_NOTE_LENGTH } from '../fields';
import { countCharacters } from '../text';
import type { Opponent } from './opponent';

const PARAGRAPH_SEPARATOR = '\n\n';

interface MergePlan {
  /** The record that replaces `target`. */
  mergedOpponent: Opponent;
  /** True if both hands are known and differ. `mergedOpponent` then has the hand of `target`. */
  hasHandConflict: boolean;
  /** The number of characters by which the joined note exceeds `MAX_NOTE_LENGTH`, or 0. */
  excessNoteLength: number;
}

/** Skips paragraphs that `targetNote` has, so retrying an interrupted merge repeats nothing. */
function joinNotes(targetNote: string | null, sourceNote: string | null): string | null {
  if (targetNote === null || sourceNote === null) return targetNote ?? sourceNote;
  const targetParagraphs = targetNote.split(PARAGRAPH_SEPARATOR);
  const newParagraphs = sourceNote
    .split(PARAGRAPH_SEPARATOR)
    .filter((paragraph) => !targetParagraphs.includes(paragraph));
  return [targetNote, ...newParagraphs].join(PARAGRAPH_SEPARATOR).trimEnd();
}

/** Combines two records of one fencer under the id and name of `target`. */
export function planMerge(source: Opponent, target: Opponent): MergePlan {
  const scoutingNote = joinNotes(target.scoutingNote, source.scoutingNote);
  return {
    mergedOpponent: { ...target, hand: target.hand ?? source.hand, scoutingNote },
    hasHandConflict: source.hand !== null && target.hand !== null && source.hand !== target.hand,
    excessNoteLength: Math.max(0, countCharacters(scoutingNote ?? '') - MAX_NOTE_LENGTH),
  };
}
