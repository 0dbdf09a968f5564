import { screen } from '@testing-library/react-native';
import { buildGearItem, buildTrainingLog } from '../builders/records';
import { fillField, openTab, pressButton, pressControl } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { renderApp } from '../support/renderApp';

const MASK = buildGearItem({ id: 'mask', name: 'Club mask' });
const RETIRED_BLADE = buildGearItem({ id: 'blade', name: 'Old blade', condition: 'retired' });
const MASK_LOG = buildTrainingLog({ focus: 'Lunges', gearIds: ['mask'] });

async function openNewLog(logbook) {
  await renderApp({ logbook });
  await openTab('Log');
  await pressButton('New log');
}

async function openStoredLog(logbook) {
  const services = await renderApp({ logbook });
  // The Bag is mounted first, so that the test also covers its update in the background.
  await openTab('Bag');
  await openTab('Log');
  await pressButton(/^Lunges, /);
  return services;
}

async function goFromDetailToBag() {
  await pressButton('Back');
  await openTab('Bag');
}

it('counts one use when a log is saved with the item', async () => {
  await openNewLog({ gear: [MASK] });

  await fillField('Duration', '30');
  await pressControl('checkbox', 'Club mask');
  await pressButton('Save');
  await goFromDetailToBag();

  expect(screen.getByText('1 use · last used today')).toBeOnTheScreen();
});

it('removes the use when the log is deleted', async () => {
  await openStoredLog({ gear: [MASK], logs: [MASK_LOG] });

  await pressButton('Delete log');
  await pressButton('Delete log');
  await openTab('Bag');

  expect(screen.getByText('Not used yet')).toBeOnTheScreen();
});

it('removes the use when the item is deselected in an edit', async () => {
  await openStoredLog({ gear: [MASK], logs: [MASK_LOG] });

  await pressButton('Edit log');
  await pressControl('checkbox', 'Club mask');
  await pressButton('Save');
  await goFromDetailToBag();

  expect(screen.getByText('Not used yet')).toBeOnTheScreen();
});

it('moves the last use when the log is backdated', async () => {
  const { dateTimePicker } = await openStoredLog({ gear: [MASK], logs: [MASK_LOG] });
  dateTimePicker.open.mockResolvedValue(new Date('2027-01-01T09:00'));

  await pressButton('Edit log');
  await pressButton(/^Date and time: /);
  await pressButton('Save');
  await goFromDetailToBag();

  expect(screen.getByText('1 use · last used 1 Jan')).toBeOnTheScreen();
});

it('hides retired gear in a new log', async () => {
  await openNewLog({ gear: [MASK, RETIRED_BLADE] });

  expect(screen.queryByText('Old blade')).not.toBeOnTheScreen();
});

it('keeps the retired gear of an edited log', async () => {
  const { storage } = await openStoredLog({
    gear: [MASK, RETIRED_BLADE],
    logs: [{ ...MASK_LOG, gearIds: ['blade'] }],
  });

  await pressButton('Edit log');
  await pressControl('checkbox', 'Club mask');
  await pressButton('Save');

  expect((await readStoredLogbook(storage)).logs[0].gearIds).toEqual(['blade', 'mask']);
});

it('selects the gear of the last log with the same weapon in one press', async () => {
  const gear = [MASK, RETIRED_BLADE, buildGearItem({ id: 'lame', name: 'Foil lamé' })];
  const logs = [
    buildTrainingLog({ weapon: 'epee', gearIds: [], startedAt: '2027-01-08T09:00:00.000Z' }),
    buildTrainingLog({ weapon: 'foil', gearIds: ['lame'], startedAt: '2027-01-07T09:00:00.000Z' }),
    buildTrainingLog({
      weapon: 'epee',
      gearIds: ['mask', 'blade'],
      startedAt: '2027-01-06T09:00:00.000Z',
    }),
  ];
  await openNewLog({ gear, logs });

  await pressButton('Same gear as last time');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Club mask');
});

it('takes the last gear from before an edited log, not from after it', async () => {
  const gear = [MASK, buildGearItem({ id: 'glove', name: 'New glove' })];
  const logs = [
    buildTrainingLog({ gearIds: ['glove'], startedAt: '2027-01-08T09:00:00.000Z' }),
    buildTrainingLog({ focus: 'Lunges', startedAt: '2027-01-07T09:00:00.000Z' }),
    buildTrainingLog({ gearIds: ['mask'], startedAt: '2027-01-06T09:00:00.000Z' }),
  ];
  await openStoredLog({ gear, logs });
  await pressButton('Edit log');

  await pressButton('Same gear as last time');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Club mask');
});

it('marks an item that needs repair', async () => {
  await openNewLog({ gear: [{ ...MASK, condition: 'needs_repair' }] });

  expect(screen.getByRole('checkbox', { name: 'Club mask, needs repair' })).toBeOnTheScreen();
});

it('adds another item without leaving the log', async () => {
  await openNewLog({ gear: [MASK] });

  await pressButton('Add gear');
  await fillField('Name', 'New épée');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'New épée' })).toBeOnTheScreen();
});
