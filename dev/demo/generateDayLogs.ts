import { calculateScore, type Touch } from '../../src/domain/bout/touch';
import type { Weapon } from '../../src/domain/fields';
import type { GearItem } from '../../src/domain/gear/gearItem';
import { createBoutLog, createTrainingLog } from '../../src/domain/log/draft';
import type { BoutLog, Log, RatingName, Stage, TrainingLog } from '../../src/domain/log/log';
import type { Opponent } from '../../src/domain/opponent/opponent';
import { MS_PER_MINUTE } from '../../src/domain/timer';
import type { Template } from '../../src/domain/training/template';
import { BOUT_NOTES, COMPETITIONS, FOCUSES, TAGS } from './demoText';
import type { SeededRandom } from './SeededRandom';

export interface DemoContext {
  random: SeededRandom;
  templates: Template[];
  gear: GearItem[];
  clubOpponents: Opponent[];
  competitionOpponents: Opponent[];
}

const PERIOD_MS = 3 * MS_PER_MINUTE;
const BOUT_INTERVAL_MS = 14 * MS_PER_MINUTE;
const CLUB_WEEKDAYS = [1, 3];
const COMPETITION_WEEKDAY = 6;
const CLUB_WEAPONS: Weapon[] = ['epee', 'epee', 'epee', 'foil', 'foil', 'sabre'];
const COMPETITION_STAGES: Stage[] = ['pool', 'pool', 'pool', 'pool', 'pool', 'pool', 'de', 'de'];

function generateTouches(random: SeededRandom, weapon: Weapon, target: number): Touch[] {
  const scoringPercentage = random.getInteger(42, 66);
  const touches: Touch[] = [];
  let score = calculateScore(touches);
  let clockMs = 0;
  while (Math.max(score.me, score.opp) < target) {
    const canDouble = weapon === 'epee' && Math.min(score.me, score.opp) < target - 1;
    const scorer = random.getBoolean(scoringPercentage) ? 'me' : 'opp';
    const side = canDouble && random.getBoolean(18) ? 'double' : scorer;
    clockMs += random.getInteger(5_000, 18_000);
    touches.push({
      seq: touches.length + 1,
      side,
      clockMs,
      remainingMs: PERIOD_MS - (clockMs % PERIOD_MS),
    });
    score = calculateScore(touches);
  }
  return touches;
}

function generateReview(
  { random, gear }: DemoContext,
  weapon: Weapon,
): Pick<Log, RatingName | 'tags' | 'gearIds'> {
  const isRated = random.getBoolean(45);
  const usedGear = gear.filter(
    (item) => item.condition !== 'retired' && (item.weapon ?? weapon) === weapon,
  );
  return {
    footwork: isRated ? random.getInteger(3, 5) : null,
    attack: isRated ? random.getInteger(2, 5) : null,
    defence: isRated ? random.getInteger(1, 4) : null,
    tags: TAGS.filter(() => random.getBoolean(10)),
    gearIds: usedGear.map((item) => item.id),
  };
}

function generateTraining(context: DemoContext, startedAtMs: number): TrainingLog {
  const { random, templates } = context;
  const template = random.pickElement(templates);
  const durationMin = random.getInteger(12, 45);
  return {
    ...createTrainingLog({ id: random.generateId(), startedAtMs, weapon: 'epee', durationMin }),
    ...generateReview(context, 'epee'),
    location: 'Home',
    templateId: template.id,
    segmentsDone: template.segments.length,
    focus: random.getBoolean(40) ? random.pickElement(FOCUSES) : null,
    intensity: random.getInteger(4, 9),
  };
}

interface BoutSeries {
  startMs: number;
  weapon: Weapon;
  location: string;
  stages: Stage[];
  opponents: Opponent[];
}

function generateBouts(
  context: DemoContext,
  { startMs, weapon, location, stages, opponents }: BoutSeries,
): BoutLog[] {
  const { random } = context;
  return stages.map((stage, boutIndex) => {
    const isLongBout = stage === 'de' || (stage === 'training_bout' && random.getBoolean(15));
    const touches = generateTouches(random, weapon, isLongBout ? 15 : 5);
    const score = calculateScore(touches);
    const startedAtMs = startMs + boutIndex * BOUT_INTERVAL_MS;
    const durationMin = isLongBout ? random.getInteger(6, 9) : random.getInteger(2, 3);
    return {
      ...createBoutLog({ id: random.generateId(), startedAtMs, weapon, durationMin }),
      ...generateReview(context, weapon),
      location,
      stage,
      notes: random.getBoolean(25) ? random.pickElement(BOUT_NOTES) : null,
      opponentId: random.pickElement(opponents).id,
      myScore: score.me,
      oppScore: score.opp,
      touches: random.getBoolean(60) ? touches : [],
    };
  });
}

/** Returns a club night, a competition, a solo session or nothing, depending on the weekday. */
export function generateDayLogs(context: DemoContext, day: Date): Log[] {
  const { random } = context;
  const getHourMs = (hour: number): number => new Date(day).setHours(hour, 0, 0, 0);

  if (CLUB_WEEKDAYS.includes(day.getDay())) {
    return generateBouts(context, {
      startMs: getHourMs(19),
      weapon: random.pickElement(CLUB_WEAPONS),
      location: 'Salle Verte',
      stages: Array<Stage>(random.getInteger(7, 11)).fill('training_bout'),
      opponents: context.clubOpponents,
    });
  }
  if (day.getDay() === COMPETITION_WEEKDAY && random.getBoolean(35)) {
    return generateBouts(context, {
      startMs: getHourMs(10),
      weapon: 'epee',
      location: random.pickElement(COMPETITIONS),
      stages: COMPETITION_STAGES,
      opponents: context.competitionOpponents,
    });
  }
  return random.getBoolean(55) ? [generateTraining(context, getHourMs(7))] : [];
}
