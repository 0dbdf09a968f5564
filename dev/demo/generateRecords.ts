import { subDays } from 'date-fns/subDays';
import { gearItemSchema, type GearItem, type Maintenance } from '../../src/domain/gear/gearItem';
import { createOpponent, type Opponent } from '../../src/domain/opponent/opponent';
import type { Segment, Template, TemplateType } from '../../src/domain/training/template';
import { CLUB_FENCERS, FAMILY_NAMES, GIVEN_NAMES, SCOUTING_NOTES } from './demoText';
import type { SeededRandom } from './SeededRandom';

const DRILLS: { name: string; type: TemplateType; labels: string[] }[] = [
  {
    name: 'Advance–lunge ladder',
    type: 'footwork',
    labels: [
      'Warm-up steps',
      'Advance, lunge',
      'Double advance',
      'Retreat, lunge',
      'Free footwork',
    ],
  },
  {
    name: 'Change of tempo',
    type: 'footwork',
    labels: ['Slow, slow, fast', 'Half step', 'Check and go', 'Broken time'],
  },
  {
    name: 'Point control on the wall',
    type: 'technique',
    labels: ['Extension', 'Disengage', 'Lunge'],
  },
  {
    name: 'Legs and core',
    type: 'conditioning',
    labels: ['Skipping', 'Split squats', 'Plank', 'Lateral hops', 'Wall sit'],
  },
];

export function generateTemplates(random: SeededRandom, createdAt: string): Template[] {
  return DRILLS.map(({ name, type, labels }) => {
    const segments = labels.flatMap((label): Segment[] => [
      { id: random.generateId(), label, seconds: 30 * random.getInteger(3, 6), kind: 'work' },
      {
        id: random.generateId(),
        label: 'Breathe',
        seconds: 10 * random.getInteger(2, 4),
        kind: 'rest',
      },
    ]);
    return {
      id: random.generateId(),
      name,
      type,
      segments: segments.slice(0, -1),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

export function generateClubOpponents(random: SeededRandom, createdAt: string): Opponent[] {
  return CLUB_FENCERS.map((name, index) => ({
    ...createOpponent(random.generateId(), name, createdAt),
    hand: index % 4 === 0 ? 'left' : 'right',
    scoutingNote: SCOUTING_NOTES[index] ?? null,
  }));
}

export function generateCompetitionOpponents(random: SeededRandom, createdAt: string): Opponent[] {
  return FAMILY_NAMES.flatMap((familyName) =>
    GIVEN_NAMES.map((givenName) =>
      createOpponent(random.generateId(), `${givenName} ${familyName}`, createdAt),
    ),
  );
}

export function generateGear(random: SeededRandom, nowMs: number): GearItem[] {
  function createEntry(
    ageInDays: number,
    action: Maintenance['action'],
    note: string,
  ): Maintenance {
    return { id: random.generateId(), date: subDays(nowMs, ageInDays).toISOString(), action, note };
  }

  const items: Partial<GearItem>[] = [
    {
      name: 'Match épée',
      category: 'weapon',
      weapon: 'epee',
      notes: 'Maraging blade, medium pistol grip. Slight cant to the left.',
      maintenance: [
        createEntry(67, 'repair', 'Reglued the wire near the guard'),
        createEntry(28, 'inspect', 'Passed weight and shim'),
        createEntry(7, 'replace_part', 'New tip screws and contact spring'),
      ],
    },
    { name: 'Club foil', category: 'weapon', weapon: 'foil', condition: 'worn' },
    {
      name: 'First épée',
      category: 'weapon',
      weapon: 'epee',
      condition: 'retired',
      unloggedUsageCount: 140,
      unloggedLastUsedAt: subDays(nowMs, 200).toISOString(),
    },
    { name: '1600 N mask', category: 'mask' },
    { name: 'Body cord, blue', category: 'bodycord', weapon: 'epee', condition: 'needs_repair' },
    { name: 'Foil lamé', category: 'lame', weapon: 'foil' },
    { name: 'Right glove', category: 'glove', condition: 'worn' },
  ];
  const defaults = {
    condition: 'good',
    maintenance: [],
    unloggedUsageCount: 0,
    unloggedLastUsedAt: null,
  };
  return items.map((item) =>
    gearItemSchema.parse({ id: random.generateId(), ...defaults, ...item }),
  );
}
