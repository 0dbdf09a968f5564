import { useMemo } from 'react';
import type { BoutLog } from '../../domain/log/log';
import { getBoutsAgainst } from '../../domain/opponent/history';
import { findOpponentByName, type Opponent } from '../../domain/opponent/opponent';
import { useFocusedLogbook } from '../../hooks/useAppStore';

interface OpponentHistory {
  opponent: Opponent;
  /** Sorted newest first. */
  bouts: BoutLog[];
}

/** Returns undefined if no stored opponent has `opponentName`. */
export function useOpponentHistory(opponentName: string): OpponentHistory | undefined {
  const { logs, opponents } = useFocusedLogbook();
  return useMemo(() => {
    const opponent = findOpponentByName(opponents, opponentName);
    return opponent && { opponent, bouts: getBoutsAgainst(logs, opponent.id) };
  }, [logs, opponents, opponentName]);
}
