import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import type { Fencer } from '../bout/touch';
import type { Weapon } from '../fields';
import { getLogsOfDay, getNoonMs } from '../log/day';
import { decideByPriority } from '../log/decision';
import { createBoutLog } from '../log/draft';
import type { BoutLog, Log, Stage } from '../log/log';
import { MS_PER_MINUTE } from '../timer';

const STANDARD_TARGETS = [5, 10, 15];
const STAGE_TARGETS: Partial<Record<Stage, number>> = { pool: 5, de: 15, final: 15 };
const TOUCHES_PER_PERIOD = 5;
const MINUTES_PER_PERIOD = 3;

/** The values that stay the same from one entered result to the next. */
export interface ResultSettings {
  weapon: Weapon;
  stage: Stage;
  target: number;
}

export interface EnteredScore {
  myScore: number | null;
  oppScore: number | null;
  /** The fencer who won a level score on priority. */
  winner: Fencer | null;
}

/** Returns the standard targets and `currentTarget`, in ascending order. */
export function getTargetChoices(currentTarget: number): number[] {
  return [...new Set([...STANDARD_TARGETS, currentTarget])].sort((first, second) => first - second);
}

/** Changes the stage, and the target to that stage's usual one. */
export function changeStage(settings: ResultSettings, stage: Stage): ResultSettings {
  return { ...settings, stage, target: STAGE_TARGETS[stage] ?? settings.target };
}

/** Continues from the newest bout in `dayLogs`. Returns null if there is none. */
export function inferResultSettings(dayLogs: readonly Log[]): ResultSettings | null {
  const bout = dayLogs.find((log) => log.kind === 'bout');
  if (!bout) return null;
  const stage = bout.stage ?? 'training_bout';
  const minTarget = Math.max(bout.myScore ?? 0, bout.oppScore ?? 0, STAGE_TARGETS[stage] ?? 0);
  const target = STANDARD_TARGETS.find((standard) => standard >= minTarget);
  return { weapon: bout.weapon, stage, target: target ?? Math.max(...STANDARD_TARGETS) };
}

/** A result for today starts now. On another day it follows that day's last log, or is at noon. */
export function getResultStartMs(logs: readonly Log[], dayMs: number, nowMs: number): number {
  if (isSameDay(dayMs, nowMs)) return nowMs;
  const [lastLog] = getLogsOfDay(logs, dayMs);
  if (!lastLog) return getNoonMs(dayMs);
  const lastLogEndMs = Date.parse(lastLog.startedAt) + lastLog.durationMin * MS_PER_MINUTE;
  return Math.min(lastLogEndMs, endOfDay(dayMs).getTime());
}

export function createResultLog(
  id: string,
  startedAtMs: number,
  { weapon, stage, target }: ResultSettings,
  score: EnteredScore,
): BoutLog {
  const durationMin = Math.ceil(target / TOUCHES_PER_PERIOD) * MINUTES_PER_PERIOD;
  return {
    ...createBoutLog({ id, startedAtMs, weapon, durationMin }),
    ...score,
    stage,
    ...decideByPriority(score.winner),
  };
}
