import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { repeatTouch } from '../builders/bout';
import { getTab, openTab, pressButton } from '../support/interactions';
import { advanceTime, setAppState } from '../support/renderApp';
import {
  readClock,
  readScore,
  renderBout,
  restartScorer,
  scoreTouches,
  skipTime,
  waitForPressGuard,
} from '../support/scorer';

const ONE_HOUR_MS = 3_600_000;

describe('in the background', () => {
  it('keeps counting while timers are suspended', async () => {
    const { clock } = await renderBout();
    await setAppState('background');

    clock.shiftTime(45_000);
    await setAppState('active');

    expect(readClock()).toBe('2:15, Running');
  });

  it('checkpoints on backgrounding', async () => {
    const services = await renderBout();
    await advanceTime(1_000);
    await setAppState('background');

    await restartScorer(services);

    expect(readClock()).toBe('2:59, Paused');
  });
});

describe('after a restart', () => {
  it('restores a running bout paused at the last 2-second checkpoint', async () => {
    const services = await renderBout();
    await scoreTouches(['me', 'opp', 'me']);
    await advanceTime(5_500);
    services.clock.shiftTime(ONE_HOUR_MS);

    await restartScorer(services);

    expect(readScore()).toBe('2–1');
    expect(readClock()).toBe('2:56, Paused');
  });

  it('restores a paused bout', async () => {
    const services = await renderBout();
    await advanceTime(3_000);
    await pressButton('Pause clock');

    await restartScorer(services);

    expect(readClock()).toBe('2:57, Paused');
  });

  it('restores a break, paused', async () => {
    const services = await renderBout('Sabre', 'Elimination');
    await scoreTouches(repeatTouch('me', 8));
    await advanceTime(4_000);

    await restartScorer(services);

    expect(readClock()).toBe('0:56, Break · Paused');
  });

  it('restores the wait for priority', async () => {
    const services = await renderBout('Pool');
    await skipTime(180_000);

    await restartScorer(services);

    expect(readClock()).toBe('0.0, Level at full time');
  });

  it('restores the extra minute', async () => {
    const services = await renderBout('Pool');
    await skipTime(180_000);
    await waitForPressGuard();
    await pressButton('Priority: Me');

    await restartScorer(services);

    expect(readClock()).toBe('1:00, Extra minute · Paused');
    expect(screen.getByLabelText('Touch for me, score 0, Priority')).toBeOnTheScreen();
  });

  it('restores a result', async () => {
    const services = await renderBout();
    await scoreTouches(repeatTouch('opp', 5));

    await restartScorer(services);

    expect(screen.getByRole('heading', { name: 'Defeat' })).toBeOnTheScreen();
  });
});

describe('cues', () => {
  it('plays a haptic for each touch and none for undo', async () => {
    const { cues } = await renderBout();

    await scoreTouches(['me', 'opp']);
    await pressButton('Undo');

    expect(cues.playHaptic).toHaveBeenCalledTimes(2);
  });

  it('sounds and vibrates once when time expires on another tab', async () => {
    const { cues } = await renderBout();
    await openTab('Bag');

    await skipTime(180_000);
    await advanceTime(5_000);

    expect(cues.playTone.mock.calls).toEqual([['end']]);
    expect(cues.vibrate.mock.calls).toEqual([[3]]);
  });

  it('does not repeat the end tone after a restart', async () => {
    const services = await renderBout();
    await scoreTouches(repeatTouch('me', 5));

    await restartScorer(services);

    expect(services.cues.playTone.mock.calls).toEqual([['end']]);
  });

  it('signals the start and the end of a break', async () => {
    const { cues } = await renderBout('Elimination');

    await skipTime(180_000);
    await skipTime(60_000);

    expect(cues.playTone.mock.calls).toEqual([['rest'], ['work']]);
  });

  it('announces the final score and the end together', async () => {
    await renderBout();

    await scoreTouches(repeatTouch('me', 5));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Me 5, Opponent 0. Bout over',
    );
  });
});

describe('an open bout', () => {
  it('marks the Scorer tab', async () => {
    await renderBout();

    await openTab('Bag');

    expect(getTab('Scorer, bout open')).toBeOnTheScreen();
  });

  it('keeps the screen awake while paused on another tab', async () => {
    const { keepAwake } = await renderBout();

    await pressButton('Pause clock');
    await openTab('Bag');

    expect(keepAwake.activate.mock.calls).toEqual([['bout']]);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('lets the screen sleep once it has ended', async () => {
    const { keepAwake } = await renderBout();

    await pressButton('End bout');

    expect(keepAwake.deactivate.mock.calls).toEqual([['bout']]);
  });
});
