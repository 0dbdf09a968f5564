import { buildBoutLog, buildTemplate, buildTrainingLog } from '../../../../test/builders/records';
import { createCopyName, findLastRunTimestamps, groupTemplatesByType } from '../templateList';

describe('groupTemplatesByType', () => {
  it('lists only the types in use, in their fixed order', () => {
    const templates = [
      buildTemplate({ type: 'conditioning' }),
      buildTemplate({ type: 'footwork' }),
    ];

    expect(groupTemplatesByType(templates)).toMatchObject([
      { type: 'footwork' },
      { type: 'conditioning' },
    ]);
  });

  it('sorts a group by name, with numbers in numeric order', () => {
    const templates = ['Week 10', 'Week 2', 'agility'].map((name) => buildTemplate({ name }));

    const [group] = groupTemplatesByType(templates);

    expect(group?.templates.map(({ name }) => name)).toEqual(['agility', 'Week 2', 'Week 10']);
  });
});

describe('findLastRunTimestamps', () => {
  it('takes the newest log of each template', () => {
    const logs = [
      buildBoutLog(),
      buildTrainingLog({ templateId: null }),
      buildTrainingLog({ templateId: 'ladder', startedAt: '2027-01-08T09:00:00.000Z' }),
      buildTrainingLog({ templateId: 'ladder', startedAt: '2027-01-07T09:00:00.000Z' }),
      buildTrainingLog({ templateId: 'tempo', startedAt: '2027-01-06T09:00:00.000Z' }),
    ];

    expect(Object.fromEntries(findLastRunTimestamps(logs, 2))).toEqual({
      ladder: '2027-01-08T09:00:00.000Z',
      tempo: '2027-01-06T09:00:00.000Z',
    });
  });
});

describe('createCopyName', () => {
  it.each(['Ladder', 'Ladder (2)'])('gives a copy of %j the next unused number', (name) => {
    const templates = [buildTemplate({ name: 'Ladder' }), buildTemplate({ name: 'ladder (2)' })];

    expect(createCopyName(name, templates)).toBe('Ladder (3)');
  });

  it('shortens the name to fit 40 characters', () => {
    expect(createCopyName('a'.repeat(40), [])).toBe(`${'a'.repeat(36)} (2)`);
  });

  it('counts a surrogate pair as one character', () => {
    expect(createCopyName(`${'a'.repeat(35)}🤺🤺`, [])).toBe(`${'a'.repeat(35)}🤺 (2)`);
  });
});
