import { screen } from '@testing-library/react-native';
import type { Logbook } from '../../src/domain/logbook';
import { repeatTouch } from '../builders/bout';
import { buildBoutLog, buildGearItem, buildOpponent } from '../builders/records';
import { fillField, openTab, pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { advanceTime } from '../support/renderApp';
import {
  readClock,
  readScore,
  renderBout,
  renderScorer,
  scoreTouches,
  selectMenuAction,
  skipTime,
  startBout,
  waitForPressGuard,
} from '../support/scorer';

/** Beats Moreau 5–3 at foil after 1:31 of fencing. */
async function renderVictory(logbook: Partial<Logbook> = {}) {
  const services = await renderScorer({ logbook });
  await fillField('Opponent (optional)', ' Moreau ');
  await startBout();
  await skipTime(91_000);
  await scoreTouches([...repeatTouch('opp', 3), ...repeatTouch('me', 5)]);
  await waitForPressGuard();
  return services;
}

describe('the result', () => {
  it('shows the head-to-head record including this bout', async () => {
    const opponent = buildOpponent();

    await renderVictory({
      opponents: [opponent],
      logs: [buildBoutLog({ opponentId: opponent.id })],
    });

    expect(screen.getByText('1:31 fenced · you now lead Moreau 2–0')).toBeOnTheScreen();
  });

  it('summarises the lead chart in text', async () => {
    await renderVictory();

    expect(screen.getByRole('img', { name: /Largest lead: me 2, Moreau 3/ })).toBeOnTheScreen();
  });

  it.each(['Create log', 'Save and next bout', 'Resume bout'])(
    'disables "%s" for the first 400 ms',
    async (name) => {
      await renderBout();
      await pressButton('End bout');

      await advanceTime(399);
      expect(screen.getByRole('button', { name })).toBeDisabled();
      await advanceTime(1);
      expect(screen.getByRole('button', { name })).toBeEnabled();
    },
  );

  it('can be resumed after a manual end', async () => {
    await renderBout();
    await skipTime(20_000);
    await pressButton('End bout');
    await waitForPressGuard();

    await pressButton('Resume bout');

    expect(readClock()).toBe('2:40, Paused');
  });

  it('is a victory when the opponent withdraws', async () => {
    await renderBout();

    await selectMenuAction('Record a withdrawal');
    await pressButton('Opponent');

    expect(screen.getByRole('heading', { name: 'Victory' })).toBeOnTheScreen();
  });

  it('returns from the full touch list with "Done"', async () => {
    await renderVictory();
    await selectMenuAction('Show all touches');

    await pressButton('Done');

    expect(readScore()).toBe('5–3');
  });

  it('offers to discard a bout that has nothing to undo', async () => {
    await renderBout();
    await pressButton('End bout');

    await pressButton('Discard');
    await pressButton('Discard bout');

    expect(screen.getByRole('button', { name: 'Start bout' })).toBeOnTheScreen();
  });

  it('stays when the discard is not confirmed', async () => {
    await renderVictory();

    await selectMenuAction('Discard bout');
    await pressButton('Keep bout');

    expect(readScore()).toBe('5–3');
  });

  it('gives way to the setup when it is discarded', async () => {
    await renderVictory();

    await selectMenuAction('Discard bout');
    await pressButton('Discard bout');

    expect(screen.getByRole('button', { name: 'Start bout' })).toBeOnTheScreen();
  });
});

describe('Create log', () => {
  async function saveThroughEditor() {
    await pressButton('Create log');
    await pressButton('Save');
    await pressButton('Back');
  }

  it('adds a 5–3 bout to Log, and gives 100% and +2 in Insights', async () => {
    await renderVictory();

    await saveThroughEditor();

    await openTab('Log');
    expect(screen.getByRole('button', { name: /^Moreau, Victory · 5–3/ })).toBeOnTheScreen();
    await openTab('Insights');
    expect(screen.getByLabelText('Win rate: 100%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Touch differential: +2')).toBeOnTheScreen();
  });

  it('passes the start time, duration, weapon, stage and touches to the log', async () => {
    const { storage } = await renderVictory();

    await saveThroughEditor();

    const [log] = (await readStoredLogbook(storage)).logs;
    expect(log).toMatchObject({
      startedAt: '2027-01-09T10:42:00.000Z',
      durationMin: 2,
      weapon: 'foil',
      stage: 'training_bout',
    });
    expect(log).toHaveProperty('touches.length', 8);
  });

  it("fills in the location of the day's last log with that weapon", async () => {
    await renderVictory({ logs: [buildBoutLog({ weapon: 'foil', location: 'City Open' })] });

    await pressButton('Create log');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('City Open');
  });

  it('resets the scorer once the log is saved', async () => {
    await renderVictory();

    await saveThroughEditor();

    expect(screen.getByRole('button', { name: 'Start bout' })).toBeOnTheScreen();
  });

  it('keeps the result when the editor is cancelled', async () => {
    await renderVictory();
    await pressButton('Create log');

    await pressButton('Cancel');

    expect(readScore()).toBe('5–3');
  });
});

describe('Save and next bout', () => {
  it('returns to the setup with no opponent', async () => {
    await renderVictory();

    await pressButton('Save and next bout');

    expect(screen.getByLabelText('Opponent (optional)')).toHaveDisplayValue('');
  });

  it("takes the location and gear of the day's last log with that weapon", async () => {
    const mask = buildGearItem();
    const inheritedFields = { location: 'City Open', gearIds: [mask.id] };
    const earlierLog = buildBoutLog({ weapon: 'foil', myScore: 1, ...inheritedFields });
    const { storage } = await renderVictory({ gear: [mask], logs: [earlierLog] });

    await pressButton('Save and next bout');

    const [newestLog] = (await readStoredLogbook(storage)).logs;
    expect(newestLog).toMatchObject({ myScore: 5, oppScore: 3, ...inheritedFields });
  });

  it('keeps the result when the write fails', async () => {
    const { storage } = await renderVictory();
    storage.rejectWrites();

    await pressButton('Save and next bout');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(readScore()).toBe('5–3');
  });
});
