import { useState } from 'react';
import { createTrainingLog, DEFAULT_DURATION_MINUTES, type LogDraft } from '../../domain/log/draft';
import type { Logbook } from '../../domain/logbook';
import { findById } from '../../domain/records';
import { useStores } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { StackParamList } from '../../navigation/types';
import { getDefaultWeapon } from '../../store/stores';

function findStoredDraft({ logs, opponents }: Logbook, logId: string): LogDraft | null {
  const log = findById(logs, logId);
  if (!log) return null;
  const opponent = log.kind === 'bout' ? findById(opponents, log.opponentId) : undefined;
  return { log, opponentName: opponent?.name ?? null };
}

/** Returns the draft that the editor opened with, or null if `params` names a deleted log. */
export function useInitialDraft(params: StackParamList['LogEditor']): LogDraft | null {
  const { clock, generateId } = useServices();
  const stores = useStores();
  const [draft] = useState(() => {
    const logbook = stores.logbook.getState();
    if (params) return 'draft' in params ? params.draft : findStoredDraft(logbook, params.logId);
    const log = createTrainingLog({
      id: generateId(),
      startedAtMs: clock.getTimeMs(),
      weapon: getDefaultWeapon(stores),
      durationMin: DEFAULT_DURATION_MINUTES.training,
    });
    return { log, opponentName: null };
  });
  return draft;
}
