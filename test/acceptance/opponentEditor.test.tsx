import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildBoutLogs, buildOpponent } from '../builders/records';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { renderOpponentDetail } from '../support/opponents';

const source = buildOpponent({ name: 'Moreu', hand: 'left', scoutingNote: 'Fast flèche.' });
const target = buildOpponent({ name: 'Moreau', scoutingNote: 'Go to the wrist.' });
const logs = [
  ...buildBoutLogs(2, { opponentId: source.id }),
  buildBoutLog({ opponentId: target.id }),
];

async function openEditor(opponents = [source, target]) {
  const services = await renderOpponentDetail({ opponents, logs }, 'Moreu');
  await pressButton('Edit opponent');
  return services;
}

async function saveName(name: string) {
  await fillField('Name', name);
  await pressButton('Save');
}

describe('opponent editor', () => {
  it('renames the opponent and keeps its bouts', async () => {
    await openEditor();

    await saveName('  Léa   Moreu ');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Léa Moreu, 2 bouts/ })).toBeOnTheScreen();
  });

  it('changes the letter case of a name without offering a merge', async () => {
    await openEditor();

    await saveName('MOREU');

    expect(screen.getByRole('heading', { name: 'MOREU' })).toBeOnTheScreen();
  });

  it('saves the hand', async () => {
    await openEditor();

    await selectOption('Right');
    await pressButton('Save');

    expect(screen.getByText('Right-handed · 2 bouts')).toBeOnTheScreen();
  });

  it('adds a scouting note from the detail screen', async () => {
    await renderOpponentDetail({ opponents: [buildOpponent({ name: 'Rossi' })] }, 'Rossi');
    await pressButton('Add a scouting note');

    await fillField('Scouting note', 'Counter-attacks early.');
    await pressButton('Save');

    expect(screen.getByText('Counter-attacks early.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 'Enter a name of up to 80 characters', '   '],
    ['Scouting note', 'Use 1,000 characters or fewer', 'a'.repeat(1_001)],
  ])('blocks an invalid %s with %p', async (fieldLabel, expectedError, text) => {
    await openEditor();

    await fillField(fieldLabel, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('asks before discarding changes', async () => {
    await openEditor();
    await fillField('Scouting note', 'Unsaved');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const { storage } = await openEditor();
    storage.rejectWrites();

    await saveName('Léa Moreu');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Léa Moreu');
  });
});

describe('opponent merge', () => {
  it('changes nothing if the offer is cancelled', async () => {
    const { storage } = await openEditor();
    await saveName('moreau');

    await pressButton('Cancel');

    expect((await readStoredLogbook(storage)).opponents).toEqual([source, target]);
  });

  it('opens the remaining opponent with the bouts of both', async () => {
    await openEditor();
    await saveName('moreau');

    await pressButton('Merge opponents');

    expect(screen.getByRole('heading', { name: 'Moreau' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Wins–losses: 3–0')).toBeOnTheScreen();
  });

  it('stores one opponent with the known hand and both scouting notes', async () => {
    const { storage } = await openEditor();
    await fillField('Scouting note', 'Very fast flèche.');
    await saveName('moreau');

    await pressButton('Merge opponents');

    expect((await readStoredLogbook(storage)).opponents).toEqual([
      { ...target, hand: 'left', scoutingNote: 'Go to the wrist.\n\nVery fast flèche.' },
    ]);
  });

  it('stores the selected hand when the two differ', async () => {
    const { storage } = await openEditor([source, { ...target, hand: 'right' }]);
    await saveName('Moreau');

    await selectOption('Left');
    await pressButton('Merge opponents');

    expect((await readStoredLogbook(storage)).opponents).toMatchObject([{ hand: 'left' }]);
  });

  it('refuses when the scouting notes together exceed the limit', async () => {
    await openEditor([source, { ...target, scoutingNote: 'a'.repeat(990) }]);

    await saveName('Moreau');

    expect(screen.getByText('Remove 4 characters from either note, then merge.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Merge opponents' })).toBeDisabled();
  });

  it('does not repeat a note when a partly written merge is retried', async () => {
    const { storage } = await openEditor();
    await saveName('Moreau');
    storage.rejectOnceAfter(1);
    await pressButton('Merge opponents');
    await pressButton('Cancel');

    await pressButton('Save');
    await pressButton('Merge opponents');

    expect((await readStoredLogbook(storage)).opponents).toMatchObject([
      { scoutingNote: 'Go to the wrist.\n\nFast flèche.' },
    ]);
  });

  it('replaces an earlier detail screen of the merged opponent with a notice', async () => {
    const logbook = {
      opponents: [source, target],
      logs: [buildBoutLog({ opponentId: source.id })],
    };
    await renderOpponentDetail(logbook, 'Moreu');
    await pressButton(/^Today/);
    await pressButton(/^Head to head/);
    await pressButton('Edit opponent');
    await saveName('Moreau');
    await pressButton('Merge opponents');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('This opponent is gone')).toBeOnTheScreen();
  });
});
