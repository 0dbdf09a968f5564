import { createRoundsFormSchema, segmentFormSchema, stepDuration } from '../segmentForms';

function parseDuration(minutes: string, seconds: string) {
  const values = { kind: 'work', label: 'Lunges', duration: { minutes, seconds } };
  return segmentFormSchema.safeParse(values);
}

describe('segmentFormSchema', () => {
  it.each([
    ['0', '5', 5],
    ['60', '0', 3_600],
    ['', '90', 90],
    ['2', '', 120],
    [' 1 ', '05', 65],
    ['１', '３０', 90],
  ])('reads %j min %j s as %i seconds', (minutes, seconds, expectedSeconds) => {
    expect(parseDuration(minutes, seconds).data?.duration).toBe(expectedSeconds);
  });

  it.each([
    ['0', '4'],
    ['60', '1'],
    ['', ''],
    ['1.5', '0'],
    ['1', '-10'],
    ['0', '1e2'],
    ['ten', '30'],
  ])('rejects %j min %j s', (minutes, seconds) => {
    expect(parseDuration(minutes, seconds).error?.issues).toMatchObject([{ path: ['duration'] }]);
  });
});

describe('stepDuration', () => {
  it.each([
    [30, 1, 35],
    [32, 1, 35],
    [32, -1, 30],
    [60, 1, 75],
    [60, -1, 55],
    [61, -1, 60],
    [75, -1, 60],
    [5, -1, 5],
    [9_000, -1, 3_600],
    [NaN, 1, 5],
  ] as const)('steps %d in direction %d to %d', (seconds, direction, expectedSeconds) => {
    expect(stepDuration(seconds, direction)).toBe(expectedSeconds);
  });
});

describe('createRoundsFormSchema', () => {
  it.each([
    ['0', false],
    ['1', true],
    ['7', true],
    ['8', false],
  ])('with a maximum of 7, validates a round count of %j as %s', (roundCount, isValid) => {
    const duration = { minutes: '0', seconds: '30' };
    const values = {
      roundCount,
      workLabel: 'Work',
      workDuration: duration,
      restDuration: duration,
    };

    expect(createRoundsFormSchema(7).safeParse(values).success).toBe(isValid);
  });
});
