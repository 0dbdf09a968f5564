import { screen } from '@testing-library/react-native';
import {
  buildBoutLog,
  buildGearItem,
  buildOpponent,
  buildTemplate,
  buildTouches,
  buildTrainingLog,
} from '../builders/records';
import { fillField, pressButton, pressControl, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import {
  confirmTags,
  openBlankEditor,
  openLogDetail,
  saveAndReadLogs,
  setSlider,
} from '../support/log';
import { advanceTime } from '../support/renderApp';

describe('a new log', () => {
  it('stores every training field', async () => {
    const services = await openBlankEditor('Training', { gear: [buildGearItem({ id: 'mask' })] });
    services.dateTimePicker.open.mockResolvedValue(new Date('2027-01-02T18:30:00Z'));

    await fillField('Focus', 'Small steps');
    await selectOption('Sabre');
    await pressButton('Date and time: Today, 10:42');
    await fillField('Duration', ' ４５ ');
    await setSlider('Intensity', 8);
    await setSlider('Footwork', 5);
    await setSlider('Attack', 3);
    await setSlider('Defence', 1);
    await fillField('Notes', 'Stayed low');
    await fillField('Location', 'Salle Verte');
    await confirmTags('tempo');
    await pressControl('checkbox', 'Club mask');

    expect(await saveAndReadLogs(services)).toMatchObject([
      {
        kind: 'training',
        focus: 'Small steps',
        weapon: 'sabre',
        startedAt: '2027-01-02T18:30:00.000Z',
        durationMin: 45,
        intensity: 8,
        footwork: 5,
        attack: 3,
        defence: 1,
        notes: 'Stayed low',
        location: 'Salle Verte',
        tags: ['tempo'],
        gearIds: ['mask'],
      },
    ]);
  });

  it('stores untouched sliders as null', async () => {
    const services = await openBlankEditor('Training');

    expect(await saveAndReadLogs(services)).toMatchObject([
      { intensity: null, footwork: null, attack: null, defence: null },
    ]);
  });

  it('stores a slider moved back to its start as null', async () => {
    const services = await openBlankEditor('Training');

    await setSlider('Attack', 4);
    await setSlider('Attack', 0);

    expect(await saveAndReadLogs(services)).toMatchObject([{ attack: null }]);
  });

  it('starts with the weapon of the newest log', async () => {
    await openBlankEditor('Training', { logs: [buildBoutLog({ weapon: 'sabre' })] });

    expect(screen.getByRole('radio', { name: 'Sabre' })).toBeChecked();
  });

  it('starts a bout at three minutes', async () => {
    await openBlankEditor('Bout');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('3');
  });

  it('keeps a typed duration when the kind changes', async () => {
    await openBlankEditor('Training');
    await fillField('Duration', '9');

    await selectOption('Bout');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('9');
  });

  it('fills the location from a suggestion', async () => {
    await openBlankEditor('Training', { logs: [buildBoutLog({ location: 'Salle Verte' })] });

    await pressButton('Salle Verte');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Salle Verte');
  });
});

describe('validation', () => {
  it.each([
    ['Duration', 'Enter 1 to 600 minutes', '0'],
    ['Focus', 'Use 80 characters or fewer', 'x'.repeat(81)],
    ['Location', 'Use 80 characters or fewer', 'x'.repeat(81)],
    ['Notes', 'Use 4,000 characters or fewer', 'x'.repeat(4_001)],
    ['Tags', 'Keep each tag to 20 characters', 'x'.repeat(21)],
    ['Tags', 'Use 10 tags or fewer', 'a,b,c,d,e,f,g,h,i,j,k'],
  ])('blocks saving and marks %s with %j', async (label, expectedError, text) => {
    const services = await openBlankEditor('Training');

    await fillField(label, text);

    expect(await saveAndReadLogs(services)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('removes an error as soon as the input is valid', async () => {
    await openBlankEditor('Training');
    await fillField('Duration', '1.5');
    await pressButton('Save');

    await fillField('Duration', '15');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('tags', () => {
  it('stores a tag that was typed but not confirmed', async () => {
    const services = await openBlankEditor('Training');

    await confirmTags('tempo');
    await fillField('Tags', ' nerves ');

    expect(await saveAndReadLogs(services)).toMatchObject([{ tags: ['tempo', 'nerves'] }]);
  });

  it('removes a pressed tag', async () => {
    const services = await openBlankEditor('Training');
    await confirmTags('tempo, nerves');

    await pressButton('Remove tag tempo');

    expect(await saveAndReadLogs(services)).toMatchObject([{ tags: ['nerves'] }]);
  });

  it('replaces the typed text with a pressed suggestion', async () => {
    const services = await openBlankEditor('Training', {
      logs: [buildBoutLog({ tags: ['flèche'] })],
    });
    await fillField('Tags', 'fle');

    await pressButton('Add tag flèche');

    const [newLog] = await saveAndReadLogs(services);
    expect(newLog?.tags).toEqual(['flèche']);
  });
});

describe('saving', () => {
  it('replaces the editor of a new log with its detail', async () => {
    await openBlankEditor('Training');
    await fillField('Duration', '25');

    await pressButton('Save');
    expect(screen.getByLabelText('Duration: 25 min')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Training, 25 min/ })).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const { storage } = await openBlankEditor('Training');
    await fillField('Notes', 'Stayed low');
    storage.rejectWrites();

    await pressButton('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Stayed low');
  });

  it('stores the log when Save is pressed again after a failed write', async () => {
    const services = await openBlankEditor('Training');
    services.storage.rejectOnceAfter(0);
    await pressButton('Save');

    expect(await saveAndReadLogs(services)).toHaveLength(1);
  });

  it('stores one log for a double tap', async () => {
    const { storage } = await openBlankEditor('Training');
    const resumeWrites = storage.suspendWrites();

    await pressButton('Save');
    await pressButton('Save');
    resumeWrites();
    await advanceTime(0);

    expect((await readStoredLogbook(storage)).logs).toHaveLength(1);
  });
});

describe('editing a stored log', () => {
  it('returns to the detail, which shows the change', async () => {
    await openLogDetail({ logs: [buildTrainingLog()] });
    await pressButton('Edit log');
    await fillField('Duration', '25');

    await pressButton('Save');

    expect(
      screen.getAllByLabelText('Duration: 25 min', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('shows the template and the segments done', async () => {
    const log = buildTrainingLog({ templateId: 'ladder', segmentsDone: 2 });
    await openLogDetail({ logs: [log], templates: [buildTemplate({ id: 'ladder' })] });

    await pressButton('Edit log');

    expect(screen.getByRole('heading', { name: 'Edit training log' })).toBeOnTheScreen();
    expect(screen.getByText('Ladder')).toBeOnTheScreen();
    expect(screen.getByText('2 segments done')).toBeOnTheScreen();
  });

  it('changes only updatedAt when nothing was edited', async () => {
    const opponent = buildOpponent();
    const item = buildGearItem({ condition: 'retired' });
    const log = buildBoutLog({
      opponentId: opponent.id,
      myScore: null,
      oppScore: null,
      touches: buildTouches(['me', 'double']),
      gearIds: [item.id],
    });
    const services = await openLogDetail({ logs: [log], opponents: [opponent], gear: [item] });

    await pressButton('Edit log');

    expect(await saveAndReadLogs(services)).toEqual([
      { ...log, updatedAt: '2027-01-09T10:42:00.000Z' },
    ]);
  });
});

describe('cancelling', () => {
  it('closes at once if only the kind was switched', async () => {
    await openBlankEditor('Bout');

    await pressButton('Cancel');

    expect(screen.getByText('Your logbook starts here')).toBeOnTheScreen();
  });

  it('closes at once if every change was reverted', async () => {
    await openBlankEditor('Bout');
    await fillField('My score', '5');
    await fillField('My score', '');
    await confirmTags('tempo');
    await pressButton('Remove tag tempo');

    await pressButton('Cancel');

    expect(screen.getByText('Your logbook starts here')).toBeOnTheScreen();
  });

  it('keeps the input after "Keep editing"', async () => {
    await openBlankEditor('Training');
    await fillField('Tags', 'tempo');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('tempo');
  });

  it('closes without a log after "Discard changes"', async () => {
    await openBlankEditor('Training');
    await setSlider('Intensity', 5);

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByText('Your logbook starts here')).toBeOnTheScreen();
  });
});
