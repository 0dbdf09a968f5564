import { fireEvent, screen } from '@testing-library/react-native';
import { buildBoutLog, buildGearItem, buildOpponent } from '../builders/records';
import { fillField, openTab, pressButton, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { advanceTime, renderApp } from '../support/renderApp';

async function openResultEntry(logbook = {}) {
  const services = await renderApp({ logbook });
  await openTab('Log');
  await pressButton('Enter result');
  const readNewestLog = async () => (await readStoredLogbook(services.storage)).logs[0];
  return { ...services, readNewestLog };
}

async function selectScore(myScore, opponentScore) {
  await selectOption(`My score ${myScore}`);
  await selectOption(`Opponent score ${opponentScore}`);
}

async function saveScore(myScore, opponentScore) {
  await selectScore(myScore, opponentScore);
  await pressButton(/^Save /);
}

it('stores ten results in 40 presses', async () => {
  const opponents = [...'ABCDEFGHIJ'].map((name) => buildOpponent({ id: name, name }));
  const { storage } = await openResultEntry({ opponents });

  for (const [boutIndex, { name }] of opponents.entries()) {
    await selectOption(name);
    await selectOption('My score 5');
    await selectOption(`Opponent score ${boutIndex % 5}`);
    await pressButton(/^Save /);
  }

  const { logs } = await readStoredLogbook(storage);
  const results = logs.map((log) => `${log.opponentId} ${log.myScore}-${log.oppScore}`);
  expect(results.join(', ')).toBe(
    'J 5-4, I 5-3, H 5-2, G 5-1, F 5-0, E 5-4, D 5-3, C 5-2, B 5-1, A 5-0',
  );
});

it('disables saving until both scores are selected', async () => {
  await openResultEntry();

  await selectOption('My score 5');

  expect(screen.getByRole('button', { name: 'Choose both scores' })).toBeDisabled();
});

it('stores one log on a double tap', async () => {
  const { storage } = await openResultEntry();
  await selectScore(5, 2);

  const saveButton = screen.getByRole('button', { name: 'Save 5–2 victory' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect((await readStoredLogbook(storage)).logs).toHaveLength(1);
});

it('keeps the score after a failed write', async () => {
  const { storage } = await openResultEntry();
  storage.rejectWrites();

  await saveScore(3, 5);

  expect(screen.getByRole('button', { name: 'Save 3–5 defeat' })).toBeEnabled();
});

it('hides the confirmation toast when it is pressed', async () => {
  await openResultEntry();
  await saveScore(5, 2);

  await pressButton('Dismiss: Saved 5–2 victory');

  expect(screen.queryByText('Saved 5–2 victory')).toBeNull();
});

it("adds a saved result to the day's figures", async () => {
  await openResultEntry({ logs: [buildBoutLog({ myScore: 5, oppScore: 1 })] });

  await saveScore(4, 5);

  expect(screen.getByLabelText('Indicator: +3')).toBeOnTheScreen();
});

it('creates an opponent from a typed name', async () => {
  const { storage } = await openResultEntry();

  await pressButton('Find or add');
  await fillField('Opponent', ' Okafor ');
  await pressButton('Done');
  await saveScore(5, 2);

  expect((await readStoredLogbook(storage)).opponents).toMatchObject([{ name: 'Okafor' }]);
});

it('selects a suggested opponent in one press', async () => {
  const opponents = [buildOpponent({ id: 'kovacs', name: 'Kovács' })];
  const { readNewestLog } = await openResultEntry({ opponents });
  await pressButton('Find or add');
  await fillField('Opponent', 'ko');

  await selectOption('Kovács');
  await saveScore(5, 2);

  expect(await readNewestLog()).toMatchObject({ opponentId: 'kovacs' });
});

it('asks before closing with an unsaved result', async () => {
  await openResultEntry();
  await selectScore(5, 2);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without asking after a save', async () => {
  await openResultEntry();
  await saveScore(5, 2);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
});

it('stores an elimination bout to 15 with a duration of nine minutes', async () => {
  const { readNewestLog } = await openResultEntry();

  await pressButton(/^Stage: /);
  await selectOption('Direct elimination');
  await saveScore(15, 12);

  expect(await readNewestLog()).toMatchObject({
    stage: 'de',
    myScore: 15,
    oppScore: 12,
    durationMin: 9,
  });
});

it('clears a score that exceeds a lowered target', async () => {
  await openResultEntry();
  await pressButton('Touches: To 5');
  await selectOption('To 10');
  await selectScore(10, 4);

  await pressButton('Touches: To 10');
  await selectOption('To 5');

  expect(screen.getByRole('button', { name: 'Choose both scores' })).toBeOnTheScreen();
});

it("continues with the weapon and stage of today's last bout", async () => {
  const { readNewestLog } = await openResultEntry({
    logs: [buildBoutLog({ weapon: 'sabre', stage: 'pool' })],
  });

  await saveScore(1, 5);

  expect(await readNewestLog()).toMatchObject({ myScore: 1, weapon: 'sabre', stage: 'pool' });
});

it("takes the location and gear in use from the day's last log with the same weapon", async () => {
  const gear = [
    buildGearItem({ id: 'mask' }),
    buildGearItem({ id: 'blade', condition: 'retired' }),
  ];
  const logs = [buildBoutLog({ location: 'City Open', gearIds: ['mask', 'blade'] })];
  const { readNewestLog } = await openResultEntry({ gear, logs });

  await saveScore(1, 5);

  expect(await readNewestLog()).toMatchObject({
    myScore: 1,
    location: 'City Open',
    gearIds: ['mask'],
  });
});

it('stores a result for an earlier day without logs at noon', async () => {
  const { dateTimePicker, readNewestLog } = await openResultEntry();
  dateTimePicker.open.mockResolvedValue(new Date('2027-01-06T00:00'));

  await pressButton('Date: Today');
  await saveScore(5, 2);

  expect((await readNewestLog()).startedAt).toBe('2027-01-06T12:00:00.000Z');
});

describe('level score', () => {
  it('defaults to a draw', async () => {
    await openResultEntry();

    await selectScore(4, 4);

    expect(screen.getByRole('button', { name: 'Save 4–4 draw' })).toBeOnTheScreen();
  });

  it('stores the selected winner as a win on priority', async () => {
    const { readNewestLog } = await openResultEntry();
    await selectScore(4, 4);

    await selectOption('I won');
    await pressButton('Save 4–4 victory');

    expect(await readNewestLog()).toMatchObject({ winner: 'me', winReason: 'priority' });
  });

  it('clears the winner when a score changes', async () => {
    await openResultEntry();
    await selectScore(4, 4);
    await selectOption('I won');

    await selectOption('Opponent score 5');

    expect(screen.getByRole('button', { name: 'Save 4–5 defeat' })).toBeOnTheScreen();
  });
});
