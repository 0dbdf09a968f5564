import { screen } from '@testing-library/react-native';
import {
  buildBoutLog,
  buildGearItem,
  buildOpponent,
  buildTouches,
  buildTrainingLog,
} from '../builders/records';
import { pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { fillScores, openLogDetail } from '../support/log';

const BOUT_LOGBOOK = {
  opponents: [buildOpponent({ id: 'moreau', scoutingNote: 'Drops the hand' })],
  gear: [buildGearItem({ id: 'mask', notes: 'Bib replaced' })],
  logs: [
    buildBoutLog({
      opponentId: 'moreau',
      stage: 'pool',
      myScore: 3,
      oppScore: 2,
      touches: buildTouches(['opp', 'me', 'double', 'me']),
      location: 'City Open',
      notes: 'Kept distance',
      tags: ['tempo'],
      footwork: 4,
      gearIds: ['mask'],
    }),
  ],
};

async function deleteLog() {
  await pressButton('Delete log');
  await pressButton('Delete log');
}

describe('a bout', () => {
  it('shows its result and setting', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    expect(screen.getByText('Victory')).toBeOnTheScreen();
    expect(screen.getByLabelText('Me: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moreau: 2')).toBeOnTheScreen();
    expect(screen.getByText('Today, 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Pool · Épée · 3 min · City Open')).toBeOnTheScreen();
  });

  it('shows its review', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    expect(screen.getByLabelText('Footwork: 4 out of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Attack: Not rated')).toBeOnTheScreen();
    expect(screen.getByText('Kept distance')).toBeOnTheScreen();
    expect(screen.getByText('tempo')).toBeOnTheScreen();
  });

  it('links to its opponent', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    await pressButton(/^Moreau/);

    expect(screen.getByText('Drops the hand')).toBeOnTheScreen();
  });

  it('links to its gear', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    await pressButton(/^Club mask/);

    expect(screen.getByText('Bib replaced')).toBeOnTheScreen();
  });

  it('offers to add a missing review', async () => {
    await openLogDetail({ logs: [buildBoutLog()] });

    await pressButton(/^Add your review/);

    expect(screen.getByRole('heading', { name: 'Edit bout log' })).toBeOnTheScreen();
  });
});

describe('the touch timeline', () => {
  it('lists the score after each touch', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    const scores = screen.getAllByText(/^\d–\d$/).map((text) => text.props.children);

    expect(scores).toEqual(['0–1', '1–1', '2–2', '3–2']);
  });

  it('has no notice while the touches match the score', async () => {
    await openLogDetail(BOUT_LOGBOOK);

    expect(screen.queryByText(/^The touches add up to/)).toBeNull();
  });

  it.each([
    ['3', '5', 'Your results use the edited score, 3–5.'],
    ['', '', 'The score was removed, so these touches do not count in your results.'],
  ])('explains a score edited to %j and %j', async (myScore, opponentScore, expectedText) => {
    await openLogDetail(BOUT_LOGBOOK);

    await pressButton('Edit log');
    await fillScores(myScore, opponentScore);
    await pressButton('Save');

    expect(screen.getByText('The touches add up to 3–2')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is absent for a bout without touches', async () => {
    await openLogDetail({ logs: [buildBoutLog()] });

    expect(screen.queryByText('Touch timeline')).toBeNull();
  });
});

describe('a training session', () => {
  it('shows its duration, focus and intensity', async () => {
    await openLogDetail({ logs: [buildTrainingLog({ focus: 'Small steps', intensity: 7 })] });

    expect(screen.getByLabelText('Duration: 30 min')).toBeOnTheScreen();
    expect(screen.getByText('Small steps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Intensity: 7 out of 10')).toBeOnTheScreen();
  });

  it('shows the segments done after its template is deleted', async () => {
    await openLogDetail({ logs: [buildTrainingLog({ templateId: null, segmentsDone: 1 })] });

    expect(screen.getByText('1 segment done')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the log after confirmation', async () => {
    const { storage } = await openLogDetail(BOUT_LOGBOOK);

    await deleteLog();

    expect(screen.getByText('Your logbook starts here')).toBeOnTheScreen();
    expect((await readStoredLogbook(storage)).logs).toEqual([]);
  });

  it('keeps the log if the confirmation is cancelled', async () => {
    const { storage } = await openLogDetail(BOUT_LOGBOOK);

    await pressButton('Delete log');
    await pressButton('Cancel');

    expect((await readStoredLogbook(storage)).logs).toHaveLength(1);
  });

  it('keeps the confirmation open after a failed write', async () => {
    const { storage } = await openLogDetail(BOUT_LOGBOOK);
    storage.rejectWrites();

    await deleteLog();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('Delete this log?')).toBeOnTheScreen();
  });

  it('says so on an earlier detail screen of the same log', async () => {
    await openLogDetail(BOUT_LOGBOOK);
    await pressButton(/^Moreau/);
    await pressButton(/3–2/);

    await deleteLog();
    await pressButton('Back');

    expect(screen.getByText('This log has been deleted')).toBeOnTheScreen();
  });
});
