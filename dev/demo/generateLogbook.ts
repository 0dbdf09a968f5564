import { subDays } from 'date-fns/subDays';
import type { Log } from '../../src/domain/log/log';
import type { Logbook } from '../../src/domain/logbook';
import { generateDayLogs, type DemoContext } from './generateDayLogs';
import {
  generateClubOpponents,
  generateCompetitionOpponents,
  generateGear,
  generateTemplates,
} from './generateRecords';
import { SeededRandom } from './SeededRandom';

interface LogbookOptions {
  logCount: number;
  nowMs: number;
  seed?: number;
}

/** Generates a fictional fencer's logbook that ends at `nowMs`, at about 1,200 logs a year. */
export function generateLogbook({ logCount, nowMs, seed = 6 }: LogbookOptions): Logbook {
  const random = new SeededRandom(seed);
  const createdAt = subDays(nowMs, logCount).toISOString();
  const context: DemoContext = {
    random,
    templates: generateTemplates(random, createdAt),
    gear: generateGear(random, nowMs),
    clubOpponents: generateClubOpponents(random, createdAt),
    competitionOpponents: generateCompetitionOpponents(random, createdAt),
  };

  const logs: Log[] = [];
  for (let ageInDays = 0; logs.length < logCount; ageInDays += 1) {
    const dayLogs = generateDayLogs(context, subDays(nowMs, ageInDays));
    const pastLogs = dayLogs.filter((log) => Date.parse(log.startedAt) <= nowMs);
    logs.push(...pastLogs.reverse().slice(0, logCount - logs.length));
  }

  const fencedIds = new Set(logs.map((log) => (log.kind === 'bout' ? log.opponentId : null)));
  const opponents = [...context.clubOpponents, ...context.competitionOpponents].filter((opponent) =>
    fencedIds.has(opponent.id),
  );
  return { templates: context.templates, logs, opponents, gear: context.gear };
}
