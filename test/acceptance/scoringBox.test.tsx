import { act, fireEvent, screen } from '@testing-library/react-native';
import { repeatTouch } from '../builders/bout';
import { pressButton } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import {
  readClock,
  readScore,
  readTouchRows,
  renderBout,
  renderScorer,
  restartScorer,
  scoreTouches,
  selectMenuAction,
  skipTime,
  startBout,
  TOUCH_BUTTON_NAMES,
  waitForPressGuard,
} from '../support/scorer';

describe('scoring', () => {
  it('shows 1–1 and two touches after me, opponent, me and undo', async () => {
    await renderBout('Foil');
    await scoreTouches(['me', 'opp', 'me']);

    await pressButton('Undo');

    expect(readScore()).toBe('1–1');
    expect(readTouchRows()).toHaveLength(2);
  });

  it('ends the bout when a touch at 4–2 reaches the target', async () => {
    await renderBout();
    await scoreTouches(['opp', 'opp', ...repeatTouch('me', 4)]);

    await scoreTouches(['me']);

    expect(screen.getByRole('heading', { name: 'Victory' })).toBeOnTheScreen();
  });

  it('returns to 4–2, paused, when undo removes the winning touch', async () => {
    await renderBout();
    await scoreTouches(['opp', 'opp', ...repeatTouch('me', 5)]);

    await pressButton('Undo');

    expect(readScore()).toBe('4–2');
    expect(readClock()).toBe('3:00, Paused');
  });

  it.each(['Sabre', 'Foil'])('has no double button in %s', async (weaponName) => {
    await renderBout(weaponName);

    expect(screen.queryByRole('button', { name: 'Double' })).toBeNull();
  });

  it('scores 1–1 for a double in épée', async () => {
    await renderBout('Épée');

    await scoreTouches(['double']);

    expect(readScore()).toBe('1–1');
  });

  it('disables undo without touches', async () => {
    await renderBout();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('lists the order, side, running score and clock time of each touch', async () => {
    await renderBout();

    await skipTime(11_000);
    await scoreTouches(['opp']);
    await skipTime(30_000);
    await scoreTouches(['me']);

    expect(readTouchRows()).toEqual([
      'Touch 2: Me, 1–1, at 2:19',
      'Touch 1: Opponent, 0–1, at 2:49',
    ]);
  });

  it('stores each of twenty taps that arrive before any render', async () => {
    const services = await renderScorer();
    for (let target = 5; target < 15; target++) await pressButton('Increase Target touches');
    await startBout();
    const sides = [...repeatTouch('opp', 5), ...repeatTouch('me', 15)];
    const panels = sides.map((side) =>
      screen.getByRole('button', { name: TOUCH_BUTTON_NAMES[side] }),
    );

    await act(async () => panels.forEach((panel) => fireEvent.press(panel)));
    await advanceTime(0);
    await restartScorer(services);

    expect(readScore()).toBe('15–5');
  });
});

describe('clock', () => {
  it.each([
    ['its button', 'Pause clock', 'Start clock'],
    ['the clock face', /^Bout clock/, /^Bout clock/],
  ])('is paused and started by %s', async (_description, pauseName, startName) => {
    await renderBout();

    await pressButton(pauseName);
    await skipTime(30_000);
    await pressButton(startName);
    await advanceTime(2_000);

    expect(readClock()).toBe('2:58, Running');
  });

  it('shows tenths in the last ten seconds', async () => {
    await renderBout();

    await skipTime(170_600);

    expect(readClock()).toBe('9.4, Running');
  });

  it('is corrected from the bout menu', async () => {
    await renderBout();
    await selectMenuAction('Correct the clock');

    await pressButton('Decrease Minutes');
    await pressButton('Decrease Seconds');
    await pressButton('Set clock to 1:59');

    expect(readClock()).toBe('1:59, Paused');
  });

  it('accepts a touch at the buzzer from the bout menu', async () => {
    await renderBout();
    await skipTime(180_000);

    await selectMenuAction('Touch at the buzzer');
    await pressButton('Me');

    expect(readScore()).toBe('1–0');
  });
});

describe('competition formats', () => {
  async function renderLevelPoolBout() {
    await renderBout('Pool');
    await skipTime(180_000);
    await waitForPressGuard();
  }

  it('says that a double at 4–4 is annulled', async () => {
    await renderBout('Épée', 'Pool');

    await scoreTouches(repeatTouch('double', 5));

    expect(readScore()).toBe('4–4');
    expect(screen.getByText('Double annulled')).toBeOnTheScreen();
  });

  it('draws priority for exactly one fencer', async () => {
    await renderLevelPoolBout();

    await pressButton('Draw priority');

    expect(screen.getAllByLabelText(/^Touch for .*, Priority$/)).toHaveLength(1);
  });

  it("sets priority to the referee's draw", async () => {
    await renderLevelPoolBout();

    await pressButton('Priority: Opponent');

    expect(screen.getByLabelText('Touch for opponent, score 0, Priority')).toBeOnTheScreen();
  });

  it('swaps priority from the bout menu', async () => {
    await renderLevelPoolBout();
    await pressButton('Priority: Opponent');

    await selectMenuAction('Swap priority');

    expect(screen.getByLabelText('Touch for me, score 0, Priority')).toBeOnTheScreen();
  });

  it('skips a break', async () => {
    await renderBout('Elimination');
    await skipTime(180_000);
    await waitForPressGuard();

    await pressButton('Skip break');

    expect(readClock()).toBe('3:00, Period 2 of 3 · Paused');
  });
});

describe('cards', () => {
  async function renderBoutWithCard(cardName: string) {
    await renderBout('Pool');
    await selectMenuAction('Give a card');
    await pressButton(cardName);
  }

  it('are not offered in practice', async () => {
    await renderBout();

    await pressButton('Bout menu');

    expect(screen.queryByRole('button', { name: 'Give a card' })).toBeNull();
  });

  it('show on the panel', async () => {
    await renderBoutWithCard('Yellow card for Me');

    expect(screen.getByLabelText('Touch for me, score 0, 1 yellow card')).toBeOnTheScreen();
  });

  it('offer no second yellow card', async () => {
    await renderBoutWithCard('Yellow card for Me');

    await selectMenuAction('Give a card');

    expect(screen.getByRole('button', { name: 'Yellow card for Me' })).toBeDisabled();
  });

  it('mark a penalty touch in the touch list', async () => {
    await renderBoutWithCard('Red card for Opponent');

    expect(readTouchRows()).toEqual(['Touch 1: Me by red card, 1–0, at 3:00']);
  });
});
