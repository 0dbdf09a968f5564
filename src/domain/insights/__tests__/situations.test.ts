import { buildBoutWithTouches, NO_SCORE } from '../../../../test/builders/insights';
import { buildBoutLog, buildTrainingLog } from '../../../../test/builders/records';
import type { Touch } from '../../bout/touch';
import { buildSituationIndex, type Situation } from '../situations';

type SequenceCase = [Situation, Touch['side'][]];

describe('buildSituationIndex', () => {
  it.each<SequenceCase>([
    ['scoredFirst', ['me', 'opp', 'opp']],
    ['concededFirst', ['opp', 'me', 'me']],
    ['decidingTouch', ['me', 'opp', 'me']],
    ['decidingTouch', ['double', 'double', 'opp']],
    ['trailed', ['opp', 'opp', 'me', 'me', 'me']],
    ['trailed', ['me', 'opp', 'double', 'opp', 'opp']],
  ])('lists under %s the sequence %j', (situation, sides) => {
    const bout = buildBoutWithTouches(sides);

    expect(buildSituationIndex([bout])[situation]).toEqual([bout]);
  });

  it.each<SequenceCase>([
    ['scoredFirst', ['opp', 'me', 'me']],
    ['scoredFirst', ['double', 'me']],
    ['concededFirst', ['double', 'opp']],
    ['decidingTouch', ['opp', 'me', 'me', 'me']],
    ['decidingTouch', ['me', 'opp']],
    ['decidingTouch', ['me', 'double']],
    ['trailed', ['opp', 'double', 'me', 'opp']],
    ['trailed', ['me', 'me', 'opp', 'opp']],
  ])('does not list under %s the sequence %j', (situation, sides) => {
    expect(buildSituationIndex([buildBoutWithTouches(sides)])[situation]).toEqual([]);
  });

  it.each([
    ['a training log', buildTrainingLog()],
    ['a bout without touches', buildBoutLog({ myScore: 0, oppScore: 0 })],
    ['a bout with an edited myScore', buildBoutWithTouches(['me'], { myScore: 2 })],
    ['a bout with an edited oppScore', buildBoutWithTouches(['me'], { oppScore: 2 })],
    ['a bout whose scores were removed', buildBoutWithTouches(['me'], NO_SCORE)],
    ['a withdrawal', buildBoutWithTouches(['opp'], { winner: 'me', winReason: 'withdrawal' })],
  ])('skips %s', (_description, log) => {
    expect(Object.values(buildSituationIndex([log])).flat()).toEqual([]);
  });
});
