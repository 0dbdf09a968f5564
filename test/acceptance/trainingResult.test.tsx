import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildSegment, buildTemplate } from '../builders/records';
import type { FakeServices } from '../fakes/services';
import { openTab, pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { advanceTime, restartApp, setAppState } from '../support/renderApp';
import { startLadderSession } from '../support/training';

async function saveAndReadLog({ storage }: FakeServices) {
  await pressButton('Save');
  const { logs } = await readStoredLogbook(storage);
  return logs.find((log) => log.kind === 'training');
}

describe('a template of two 5 s segments', () => {
  const template = buildTemplate({
    id: 'ladder',
    segments: [buildSegment({ seconds: 5 }), buildSegment({ label: 'Steps', seconds: 5 })],
  });

  it('shows a toast at the segment change', async () => {
    await startLadderSession({ templates: [template] });

    await advanceTime(5_000);

    expect(screen.getByText('Now: Steps · 0:05')).toBeOnTheScreen();
  });

  it('opens a training log with two segments done', async () => {
    await startLadderSession({ templates: [template] });

    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'New training log' })).toBeOnTheScreen();
    expect(screen.getByText(/2 segments done/)).toBeOnTheScreen();
  });

  it('stores the template, duration and segment count, with no ratings', async () => {
    const services = await startLadderSession({ templates: [template] });

    await advanceTime(10_000);

    expect(await saveAndReadLog(services)).toMatchObject({
      templateId: 'ladder',
      durationMin: 1,
      segmentsDone: 2,
      intensity: null,
      footwork: null,
    });
  });
});

describe('the log of a session', () => {
  it('has the real length of a session that ended in the background', async () => {
    const template = buildTemplate({ segments: [buildSegment({ seconds: 720 })] });
    const services = await startLadderSession({ templates: [template] });

    await setAppState('background');
    services.clock.shiftTime(7_200_000);
    await setAppState('active');

    expect(await saveAndReadLog(services)).toMatchObject({ durationMin: 12 });
  });

  it.each([
    ['the newest log', [buildBoutLog({ weapon: 'sabre' })], 'sabre'],
    ['the scorer setup if there are no logs', [], 'foil'],
  ])('takes the weapon of %s', async (_source, logs, expectedWeapon) => {
    const services = await startLadderSession({ logs });

    await pressButton('Finish');

    expect(await saveAndReadLog(services)).toMatchObject({ weapon: expectedWeapon });
  });

  it('closes the session once it is saved', async () => {
    await startLadderSession();
    await pressButton('Finish');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('25 s · 3 segments · last run today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Return to Ladder' })).toBeNull();
  });
});

describe('after the Log editor is cancelled', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await startLadderSession();
    await advanceTime(12_000);
    await pressButton('Finish');
    await pressButton('Cancel');
  });

  it('shows the result', () => {
    expect(screen.getByLabelText('Time trained: 0:12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Segments done: 1 of 3')).toBeOnTheScreen();
  });

  it('can log the result after a restart', async () => {
    await restartApp(services);

    await pressButton('Return to Ladder');
    await pressButton('Create log');

    expect(await saveAndReadLog(services)).toMatchObject({ segmentsDone: 1 });
  });

  it('can continue from where the session was finished', async () => {
    await pressButton('Continue');

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it('discards the result after a confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard session');

    expect(screen.getByText('25 s · 3 segments · not run yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Return to Ladder' })).toBeNull();
  });
});

describe('a session that ends on another screen', () => {
  beforeEach(async () => {
    await startLadderSession();
    await pressButton('Back');
  });

  it('opens the Log editor above a tab', async () => {
    await openTab('Bag');

    await advanceTime(25_000);

    expect(screen.getByText('New training log')).toBeOnTheScreen();
  });

  it('does not interrupt an editor', async () => {
    await pressButton('New template');

    await advanceTime(25_000);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(screen.queryByText('New training log')).toBeNull();
  });

  it('does not interrupt a bout', async () => {
    await openTab('Scorer');
    await pressButton('Start bout');

    await advanceTime(25_000);
    await openTab('Training');

    expect(screen.getByText('Finished · not logged yet')).toBeOnTheScreen();
  });
});
