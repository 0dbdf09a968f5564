import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildGearItem, buildOpponent } from '../builders/records';
import { fillField, openTab, pressButton, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { renderApp } from '../support/renderApp';

const GLOVE = buildGearItem({ id: 'glove', name: 'Right glove', category: 'glove' });
const CLEANING = { id: 'cleaning', date: '2027-01-02T12:00:00.000Z', action: 'clean', note: null };

function buildGloveLog(day) {
  return buildBoutLog({ gearIds: ['glove'], startedAt: `${day}T18:00:00.000Z` });
}

async function openBag(logbook = {}) {
  const services = await renderApp({ logbook });
  await openTab('Bag');
  return services;
}

async function openGlove(overrides = {}, logbook = {}) {
  const services = await openBag({ gear: [{ ...GLOVE, ...overrides }], ...logbook });
  await pressButton(/^Right glove, /);
  return services;
}

describe('item list', () => {
  it('lists a new item as good and unused', async () => {
    await openBag();

    await pressButton('Add gear');
    await fillField('Name', '  Club   mask ');
    await selectOption('Mask');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Club mask, Good, Not used yet' })).toBeOnTheScreen();
  });

  it('lists retired items last in their category', async () => {
    await openBag({
      gear: [
        buildGearItem({ name: 'A mask', condition: 'retired' }),
        GLOVE,
        buildGearItem({ name: 'B mask' }),
      ],
    });

    const names = screen.getAllByText(/^(. mask|Right glove)$/).map((text) => text.props.children);

    expect(names).toEqual(['B mask', 'A mask', 'Right glove']);
  });

  it('opens the only item that needs repair from the banner', async () => {
    await openBag({ gear: [{ ...GLOVE, condition: 'needs_repair' }] });

    await pressButton('1 item needs repair');

    expect(screen.getByRole('button', { name: 'Add maintenance' })).toBeOnTheScreen();
  });

  it('opens one of several items that need repair from the banner', async () => {
    await openBag({
      gear: [GLOVE, buildGearItem()].map((item) => ({ ...item, condition: 'needs_repair' })),
    });

    await pressButton('2 items need repair');
    await pressButton('Right glove');

    expect(screen.getByRole('button', { name: 'Add maintenance' })).toBeOnTheScreen();
  });
});

describe('item editor', () => {
  it.each([
    ['blank', '  '],
    ['81-character', 'x'.repeat(81)],
  ])('refuses a %s name', async (_description, name) => {
    await openBag();
    await pressButton('Add gear');

    await fillField('Name', name);
    await pressButton('Save');

    expect(screen.getByText('Enter a name of up to 80 characters')).toBeOnTheScreen();
  });

  it('changes only the edited field', async () => {
    const history = { maintenance: [CLEANING], unloggedUsageCount: 4 };
    const { storage } = await openGlove(history);

    await pressButton('Edit item');
    await selectOption('Worn');
    await pressButton('Save');

    expect((await readStoredLogbook(storage)).gear).toEqual([
      { ...GLOVE, ...history, condition: 'worn' },
    ]);
  });

  it('keeps the input after a failed write', async () => {
    const { storage } = await openBag();
    await pressButton('Add gear');
    await fillField('Name', 'Club mask');
    storage.rejectWrites();

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Club mask');
  });

  it('asks before discarding changes', async () => {
    await openBag();
    await pressButton('Add gear');
    await fillField('Name', 'Club mask');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('item detail', () => {
  it('changes the condition from its badge', async () => {
    const { storage } = await openGlove();

    await pressButton('Condition: Good');
    await selectOption('Needs repair');

    expect((await readStoredLogbook(storage)).gear).toMatchObject([{ condition: 'needs_repair' }]);
  });

  it('counts the uses since the last maintenance', async () => {
    await openGlove(
      { maintenance: [CLEANING] },
      { logs: ['2027-01-01', '2027-01-02', '2027-01-04'].map(buildGloveLog) },
    );

    expect(screen.getByLabelText('Since service: 2')).toBeOnTheScreen();
  });

  it('shows how long a retired item lasted', async () => {
    await openGlove(
      { condition: 'retired' },
      { logs: ['2026-03-01', '2026-11-02'].map(buildGloveLog) },
    );

    expect(screen.getByText('Lasted 2 uses over 8 months')).toBeOnTheScreen();
  });

  it('shows no period for a retired item with uses outside the logs', async () => {
    await openGlove(
      { condition: 'retired', unloggedUsageCount: 40 },
      { logs: ['2026-03-01', '2026-11-02'].map(buildGloveLog) },
    );

    expect(screen.getByText('Lasted 42 uses')).toBeOnTheScreen();
  });

  it('lists only the logs that used the item', async () => {
    const logs = [
      buildBoutLog({ opponentId: 'moreau', gearIds: ['glove'] }),
      buildBoutLog({ opponentId: 'moreau' }),
    ];
    await openGlove({}, { logs, opponents: [buildOpponent({ id: 'moreau' })] });

    await pressButton('Logs with this item');

    expect(screen.getAllByText('Moreau')).toHaveLength(1);
  });

  it('removes a deleted item from its logs', async () => {
    const { storage } = await openGlove({}, { logs: [buildGloveLog('2027-01-04')] });

    await pressButton('Delete item');
    await pressButton('Delete item');

    expect(await readStoredLogbook(storage)).toMatchObject({ gear: [], logs: [{ gearIds: [] }] });
  });
});

describe('maintenance', () => {
  it('shows a new entry in the history with its date and action', async () => {
    await openGlove();

    await pressButton('Add maintenance');
    await selectOption('Cleaned');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Cleaned, 9 Jan' })).toBeOnTheScreen();
  });

  it('edits an entry', async () => {
    const { storage } = await openGlove({ maintenance: [CLEANING] });

    await pressButton('Cleaned, 2 Jan');
    await fillField('Note', 'Hand wash');
    await pressButton('Save');

    expect((await readStoredLogbook(storage)).gear[0].maintenance).toEqual([
      { ...CLEANING, note: 'Hand wash' },
    ]);
  });

  it('deletes an entry after confirmation', async () => {
    await openGlove({ maintenance: [CLEANING] });

    await pressButton('Cleaned, 2 Jan');
    await pressButton('Delete entry');
    await pressButton('Delete entry');

    expect(screen.getByText(/^No maintenance yet/)).toBeOnTheScreen();
  });

  it('stores a backdated entry at noon', async () => {
    const { dateTimePicker, storage } = await openGlove();
    dateTimePicker.open.mockResolvedValue(new Date('2027-01-04T10:42'));
    await pressButton('Add maintenance');

    await pressButton('Date: Today');
    await pressButton('Save');

    expect((await readStoredLogbook(storage)).gear[0].maintenance).toMatchObject([
      { date: '2027-01-04T12:00:00.000Z' },
    ]);
  });

  it('refuses a future date', async () => {
    const { dateTimePicker } = await openGlove();
    dateTimePicker.open.mockResolvedValue(new Date('2027-01-10T10:42'));
    await pressButton('Add maintenance');

    await pressButton('Date: Today');
    await pressButton('Save');

    expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
  });

  it('asks before discarding a typed note', async () => {
    await openGlove();
    await pressButton('Add maintenance');
    await fillField('Note', 'Stitched the thumb');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Set to Good', 'good'],
    ['Still needs repair', 'needs_repair'],
  ])(
    'stores the condition chosen with "%s" after a repair',
    async (buttonName, expectedCondition) => {
      const { storage } = await openGlove({ condition: 'needs_repair' });
      await pressButton('Add maintenance');
      await pressButton('Save');

      await pressButton(buttonName);

      expect((await readStoredLogbook(storage)).gear).toMatchObject([
        { condition: expectedCondition, maintenance: [{ action: 'repair' }] },
      ]);
    },
  );

  it('does not offer a new condition after an inspection', async () => {
    await openGlove({ condition: 'needs_repair' });

    await pressButton('Add maintenance');
    await selectOption('Inspected');
    await pressButton('Save');

    expect(screen.queryByText('Is it working again?')).not.toBeOnTheScreen();
  });
});
