import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildOpponent } from '../builders/records';
import { fillField, pressButton, selectOption } from '../support/interactions';
import {
  readClock,
  renderBout,
  renderScorer,
  restartScorer,
  selectMenuAction,
  startBout,
} from '../support/scorer';

describe('scorer setup', () => {
  it('starts a 5-touch, 3-minute practice bout in one press', async () => {
    await renderBout();

    expect(screen.getByText('Practice · Foil · First to 5')).toBeOnTheScreen();
    expect(readClock()).toBe('3:00, Running');
  });

  it('lets the preset of a format be edited', async () => {
    await renderScorer();
    await selectOption('Elimination');

    await pressButton('Decrease Target touches');
    await pressButton('Decrease Period time');
    await pressButton('Decrease Periods');
    await startBout();

    expect(screen.getByText('Elimination · Foil · First to 14')).toBeOnTheScreen();
    expect(readClock()).toBe('2:00, Period 1 of 2 · Running');
  });

  it.each([
    ['Foil', 'Pool', 'Touches stop the clock. Ties go to priority.'],
    ['Foil', 'Elimination', 'Pool rules, plus one-minute breaks.'],
    ['Sabre', 'Elimination', 'Pool rules. First break at a score of 8.'],
  ])('explains %s %s in one line', async (weaponName, formatName, expectedText) => {
    await renderScorer();

    await selectOption(weaponName);
    await selectOption(formatName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('remembers the last setup after a restart', async () => {
    const services = await renderBout('Sabre', 'Elimination');
    await selectMenuAction('Discard bout');
    await pressButton('Discard bout');

    await restartScorer(services);

    expect(screen.getByRole('radio', { name: 'Sabre' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Elimination' })).toBeChecked();
  });

  it('refuses an opponent name of more than 80 characters', async () => {
    await renderScorer();
    await fillField('Opponent (optional)', 'x'.repeat(81));

    await startBout();

    expect(screen.getByText('Use 80 characters or fewer')).toBeOnTheScreen();
  });

  it("shows a recent opponent's record, last results and scouting note", async () => {
    const opponent = buildOpponent({ scoutingNote: 'Go to the wrist.' });
    const logs = [5, 2, 5].map((myScore) => buildBoutLog({ opponentId: opponent.id, myScore }));
    await renderScorer({ logbook: { opponents: [opponent], logs } });

    await selectOption('Moreau');

    expect(screen.getByText('You lead 2–1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Victory, Defeat, Victory$/)).toBeOnTheScreen();
    expect(screen.getByText('Go to the wrist.')).toBeOnTheScreen();
  });

  it('opens result entry without starting a bout', async () => {
    const { keepAwake } = await renderScorer();

    await pressButton('Enter result');

    expect(screen.getByRole('heading', { name: 'Enter result' })).toBeOnTheScreen();
    expect(keepAwake.activate).not.toHaveBeenCalled();
  });
});
