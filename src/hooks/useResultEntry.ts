import { useState } from 'react';
import { getLogsOfDay, inheritLocationAndGear } from '../domain/log/day';
import { findOpponentByName } from '../domain/opponent/opponent';
import {
  createResultLog,
  getResultStartMs,
  inferResultSettings,
  type EnteredScore,
  type ResultSettings,
} from '../domain/results/resultEntry';
import { normalizeLine } from '../domain/text';
import { getDefaultWeapon } from '../store/stores';
import { useActions, useStores } from './useAppStore';
import { useServices } from './useServices';
import { useTodayMs } from './useTodayMs';

const EMPTY_SCORE: EnteredScore = { myScore: null, oppScore: null, winner: null };
const DEFAULT_SETTINGS = { stage: 'training_bout', target: 5 } as const;

interface ResultEntry {
  settings: ResultSettings;
  dayMs: number;
  opponentName: string;
  score: EnteredScore;
  changeSettings(settings: ResultSettings): void;
  changeDay(dayMs: number): void;
  changeOpponentName(name: string): void;
  /** Clears the winner unless `changes` sets it. */
  changeScore(changes: Partial<EnteredScore>): void;
  /** Stores the bout, then clears the opponent and score for the next one. */
  saveResult(): Promise<boolean>;
}

/** The state of the result entry form. */
export function useResultEntry(
  initialValues?: ResultSettings & { opponentName: string },
): ResultEntry {
  const { clock, generateId } = useServices();
  const stores = useStores();
  const { logbook } = stores;
  const { saveLog } = useActions();
  const todayMs = useTodayMs();

  function getInitialSettings(): ResultSettings {
    const { logs } = logbook.getState();
    const weapon = getDefaultWeapon(stores);
    return (
      initialValues ??
      inferResultSettings(getLogsOfDay(logs, todayMs)) ?? { weapon, ...DEFAULT_SETTINGS }
    );
  }

  function getInitialOpponentName(): string {
    const name = normalizeLine(initialValues?.opponentName ?? '');
    return findOpponentByName(logbook.getState().opponents, name)?.name ?? name;
  }

  const [settings, setSettings] = useState(getInitialSettings);
  const [opponentName, setOpponentName] = useState(getInitialOpponentName);
  const [score, setScore] = useState(EMPTY_SCORE);
  const [selectedDayMs, setSelectedDayMs] = useState<number | null>(null);
  const dayMs = selectedDayMs ?? todayMs;

  function changeSettings(newSettings: ResultSettings): void {
    setSettings(newSettings);
    const leadingScore = Math.max(score.myScore ?? 0, score.oppScore ?? 0);
    if (leadingScore > newSettings.target) setScore(EMPTY_SCORE);
  }

  async function saveResult(): Promise<boolean> {
    const { logs } = logbook.getState();
    const startedAtMs = getResultStartMs(logs, dayMs, clock.getTimeMs());
    const log = inheritLocationAndGear(
      createResultLog(generateId(), startedAtMs, settings, score),
      logbook.getState(),
    );
    const isSaved = await saveLog({ log, opponentName });
    if (isSaved) {
      setOpponentName('');
      setScore(EMPTY_SCORE);
    }
    return isSaved;
  }

  return {
    settings,
    dayMs,
    opponentName,
    score,
    changeSettings,
    changeDay: setSelectedDayMs,
    changeOpponentName: setOpponentName,
    changeScore: (changes) => setScore((previous) => ({ ...previous, winner: null, ...changes })),
    saveResult,
  };
}
