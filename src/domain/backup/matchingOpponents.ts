import type { Log } from '../log/log';
import { planMerge } from '../opponent/merge';
import type { Opponent } from '../opponent/opponent';
import { getMatchKey } from '../text';
import { BackupError } from './BackupError';

/** Throws if the joined scouting notes are too long, because shortening them would lose text. */
function combineProfiles(target: Opponent, source: Opponent, sourceIndex: number): Opponent {
  const { mergedOpponent, excessNoteLength } = planMerge(source, target);
  if (excessNoteLength === 0) return mergedOpponent;
  throw new BackupError({
    code: 'invalidRecordField',
    collection: 'opponents',
    recordNumber: sourceIndex + 1,
    field: 'scoutingNote',
  });
}

/** Merges opponents whose names match into the first of them, and moves their bouts to it. */
export function mergeMatchingOpponents(
  opponents: readonly Opponent[],
  logs: readonly Log[],
): { opponents: Opponent[]; logs: Log[] } {
  const opponentsByMatchKey = new Map<string, Opponent>();
  const targetIdBySourceId = new Map<string | null, string>();
  opponents.forEach((opponent, index) => {
    const matchKey = getMatchKey(opponent.name);
    const target = opponentsByMatchKey.get(matchKey);
    if (target) targetIdBySourceId.set(opponent.id, target.id);
    opponentsByMatchKey.set(matchKey, target ? combineProfiles(target, opponent, index) : opponent);
  });

  function moveBout(log: Log): Log {
    if (log.kind !== 'bout') return log;
    const targetId = targetIdBySourceId.get(log.opponentId);
    return targetId === undefined ? log : { ...log, opponentId: targetId };
  }

  return { opponents: [...opponentsByMatchKey.values()], logs: logs.map(moveBout) };
}
