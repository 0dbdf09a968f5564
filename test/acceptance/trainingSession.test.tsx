import { screen } from '@testing-library/react-native';
import { NextSegment } from '../../src/components/training/NextSegment';
import { SegmentStrip } from '../../src/components/training/SegmentStrip';
import { SessionBanner } from '../../src/components/training/SessionBanner';
import { SessionControls } from '../../src/components/training/SessionControls';
import { SessionHeader } from '../../src/components/training/SessionHeader';
import { SessionRunScreen } from '../../src/screens/training/SessionRunScreen';
import { buildTemplate } from '../builders/records';
import { buildLadderTemplate } from '../builders/training';
import { openTab, pressButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/renderApp';
import { createRenderTracker } from '../support/renderTracker';
import { selectTemplateAction, startLadderSession } from '../support/training';

function expectSegment(label: string, remainingTime: string) {
  expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(remainingTime);
}

describe('session controls', () => {
  it('waits for Start', async () => {
    await renderApp({ logbook: { templates: [buildLadderTemplate()] } });

    await pressButton(/^Ladder,/);
    await advanceTime(3_000);

    expectSegment('Lunges', '0:10');
  });

  it.each(['Elapsed: 0:04', 'Left: 0:21', 'Next: Breathe · 0:05', '0:06 left'])(
    'shows "%s" after four seconds',
    async (expectedLabel) => {
      await startLadderSession();

      await advanceTime(4_000);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('does not count a pause', async () => {
    await startLadderSession();
    await advanceTime(2_000);

    await pressButton('Pause');
    await advanceTime(30_000);
    await pressButton('Resume');
    await advanceTime(1_000);

    expectSegment('Lunges', '0:07');
  });

  it('skips to the next segment', async () => {
    await startLadderSession();

    await pressButton('Skip');

    expectSegment('Breathe', '0:05');
  });

  it('reverts a skip with Previous', async () => {
    await startLadderSession();
    await advanceTime(4_000);
    await pressButton('Skip');

    await pressButton('Previous');

    expectSegment('Lunges', '0:06');
  });
});

describe('cues', () => {
  it('plays three ticks before each tone', async () => {
    const { cues } = await startLadderSession();

    await advanceTime(25_000);

    expect(cues.playTone.mock.calls.join(' ')).toBe(
      'work tick tick tick rest tick tick tick work tick tick tick end',
    );
  });

  it('vibrates twice for work, once for rest and three times at the end', async () => {
    const { cues } = await startLadderSession();

    await advanceTime(25_000);

    expect(cues.vibrate.mock.calls.flat()).toEqual([2, 1, 2, 3]);
  });

  it('shows the segment toast on another tab', async () => {
    await startLadderSession();
    await pressButton('Back');
    await openTab('Bag');

    await advanceTime(10_000);

    expect(screen.getByText('Now: Breathe · 0:05')).toBeOnTheScreen();
  });

  it('keeps the screen awake during the session', async () => {
    const { keepAwake } = await startLadderSession();

    await advanceTime(12_000);

    expect(keepAwake.activate.mock.calls).toEqual([['session']]);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('releases the screen when the session ends', async () => {
    const { keepAwake } = await startLadderSession();

    await pressButton('Finish');

    expect(keepAwake.deactivate).toHaveBeenCalledWith('session');
  });
});

describe('interruptions', () => {
  async function startWithBackgroundGap(gapMs: number) {
    const services = await startLadderSession();
    services.cues.playTone.mockClear();
    await setAppState('background');
    services.clock.shiftTime(gapMs);
    await setAppState('active');
    return services;
  }

  it('returns from the background to the right segment and second', async () => {
    await startWithBackgroundGap(17_000);

    expectSegment('Steps', '0:08');
  });

  it('plays one cue after a gap across several segments', async () => {
    const { cues } = await startWithBackgroundGap(17_000);

    await advanceTime(1_000);

    expect(cues.playTone.mock.calls).toEqual([['work']]);
  });

  it('keeps counting after the clock is set back by an hour', async () => {
    const { clock } = await startLadderSession();
    await advanceTime(3_000);

    await setAppState('background');
    clock.shiftTime(-3_600_000);
    await setAppState('active');
    await advanceTime(1_000);

    expectSegment('Lunges', '0:06');
  });

  it('restores a terminated session paused at its last checkpoint', async () => {
    const services = await startLadderSession();
    await advanceTime(13_500);

    await restartApp(services);
    await advanceTime(60_000);
    await pressButton('Return to Ladder');

    expectSegment('Breathe', '0:03');
  });

  it('checkpoints when the app moves to the background', async () => {
    const services = await startLadderSession();
    await advanceTime(3_000);

    await setAppState('background');
    await restartApp(services);
    await pressButton('Return to Ladder');

    expectSegment('Lunges', '0:07');
  });

  it('continues after its template is deleted', async () => {
    await startLadderSession();
    await pressButton('Back');

    await selectTemplateAction('Ladder', 'Delete');
    await pressButton('Delete template');
    await advanceTime(11_000);
    await pressButton('Return to Ladder');

    expectSegment('Breathe', '0:04');
  });

  it('keeps its segments after its template is edited', async () => {
    await startLadderSession();
    await pressButton('Back');

    await selectTemplateAction('Ladder', 'Edit');
    await pressButton('Options for segment 1');
    await pressButton('Delete');
    await pressButton('Save');
    await pressButton(/^Ladder,/);

    expectSegment('Lunges', '0:10');
  });
});

describe('the Training tab during a session', () => {
  beforeEach(async () => {
    await startLadderSession({
      templates: [buildLadderTemplate(), buildTemplate({ name: 'Tempo' })],
    });
    await pressButton('Back');
  });

  it('counts down in the banner', async () => {
    await advanceTime(11_000);

    expect(screen.getByText('0:04 left · Breathe')).toBeOnTheScreen();
  });

  it.each([
    ['Return to it', 'Ladder'],
    ['Finish and log it', 'New training log'],
    ['Discard it', 'Tempo'],
  ])('offers "%s" when another template is opened', async (actionName, expectedHeading) => {
    await pressButton(/^Tempo,/);

    await pressButton(actionName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('re-renders on ticks and checkpoints', () => {
  it.each([
    ['header', SessionHeader],
    ['segment strip', SegmentStrip],
    ['next segment', NextSegment],
    ['controls', SessionControls],
  ])('does not render the %s', async (_name, component) => {
    const { wrapper, countRenders } = createRenderTracker();
    await startLadderSession({}, wrapper);
    const subtree = screen.UNSAFE_getByType(SessionRunScreen).findByType(component);

    const counts = await countRenders(subtree, () => advanceTime(4_000));

    expect(counts.insideCount).toBe(0);
    expect(counts.outsideCount).toBeGreaterThan(0);
  });

  it('renders nothing outside the banner on the Training tab', async () => {
    const { wrapper, countRenders } = createRenderTracker();
    await startLadderSession({}, wrapper);
    await pressButton('Back');
    // The navigator and the list finish their own updates on timers.
    await advanceTime(1_000);

    const counts = await countRenders(screen.UNSAFE_getByType(SessionBanner), () =>
      advanceTime(4_000),
    );

    expect(counts.outsideCount).toBe(0);
  });
});
