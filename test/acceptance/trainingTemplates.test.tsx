import { fireEvent, screen } from '@testing-library/react-native';
import { buildSegment, buildTemplate, buildTrainingLog } from '../builders/records';
import { buildLadderTemplate } from '../builders/training';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { advanceTime, renderApp } from '../support/renderApp';
import { selectTemplateAction } from '../support/training';

async function openNewTemplate() {
  const services = await renderApp();
  await pressButton('New template');
  return services;
}

async function editTemplate(template = buildLadderTemplate()) {
  const services = await renderApp({ logbook: { templates: [template] } });
  await selectTemplateAction(template.name, 'Edit');
  return services;
}

function getSegmentLabels(): string[] {
  return screen
    .getAllByLabelText(/^Reorder /)
    .map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
}

describe('template list', () => {
  it('duplicates a template under a numbered name', async () => {
    await renderApp({ logbook: { templates: [buildLadderTemplate()] } });

    await selectTemplateAction('Ladder', 'Duplicate');

    expect(screen.getByLabelText('Ladder (2), 25 s · 3 segments · not run yet')).toBeOnTheScreen();
  });

  it('keeps the logs of a deleted template', async () => {
    const logs = [buildTrainingLog({ templateId: 'ladder' })];
    const { storage } = await renderApp({ logbook: { templates: [buildLadderTemplate()], logs } });

    await selectTemplateAction('Ladder', 'Delete');
    await pressButton('Delete template');

    expect(await readStoredLogbook(storage)).toMatchObject({
      templates: [],
      logs: [{ templateId: null }],
    });
  });
});

describe('new template', () => {
  it('stores the name, type and segments', async () => {
    const { storage } = await openNewTemplate();

    await fillField('Name', '  Wall  work ');
    await selectOption('Technique');
    await pressButton('Add segment');
    await fillField('Duration, seconds', '90');
    await pressButton('Add');
    await pressButton('Save');

    expect((await readStoredLogbook(storage)).templates).toMatchObject([
      {
        name: 'Wall work',
        type: 'technique',
        segments: [{ label: 'Work', kind: 'work', seconds: 90 }],
      },
    ]);
  });

  it.each([' ', 'a'.repeat(41)])('rejects the name %j', async (name) => {
    await openNewTemplate();

    await fillField('Name', name);
    await pressButton('Save');

    expect(screen.getByText('Enter a name of 1 to 40 characters')).toBeOnTheScreen();
  });

  it('requires a segment', async () => {
    await openNewTemplate();

    await fillField('Name', 'Ladder');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one segment');
  });

  it('fills the editor from a suggested drill without storing it', async () => {
    const { storage } = await openNewTemplate();

    await pressButton('Start from a drill');
    await pressButton(/^Legs and core/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Legs and core');
    expect(screen.getByLabelText('Segment 1: Skipping, Work, 0:45')).toBeOnTheScreen();
    expect((await readStoredLogbook(storage)).templates).toEqual([]);
  });

  it('asks before it discards a chosen drill', async () => {
    await openNewTemplate();
    await pressButton('Start from a drill');
    await pressButton(/^Legs and core/);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('stored template', () => {
  it('closes without a question if nothing has changed', async () => {
    await editTemplate();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Training' })).toBeOnTheScreen();
  });

  it('asks before it discards a new order', async () => {
    await editTemplate();
    await pressButton('Options for segment 1');
    await pressButton('Move down');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays open with its input if the write fails', async () => {
    const { storage } = await editTemplate();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await fillField('Name', 'Renamed');
    await pressButton('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('can be deleted with unsaved changes', async () => {
    await editTemplate();
    await fillField('Name', 'Renamed');

    await pressButton('Delete template');
    await pressButton('Delete template');

    expect(screen.getByText('Create your first template')).toBeOnTheScreen();
  });
});

describe('segments', () => {
  beforeEach(() => editTemplate());

  it.each([
    ['Duplicate', 2, ['Lunges', 'Breathe', 'Breathe', 'Steps']],
    ['Move up', 2, ['Breathe', 'Lunges', 'Steps']],
    ['Move down', 2, ['Lunges', 'Steps', 'Breathe']],
    ['Move to start', 3, ['Steps', 'Lunges', 'Breathe']],
    ['Move to end', 1, ['Breathe', 'Steps', 'Lunges']],
    ['Delete', 2, ['Lunges', 'Steps']],
  ])('applies "%s" to segment %i', async (actionName, position, expectedLabels) => {
    await pressButton(`Options for segment ${position}`);
    await pressButton(actionName);

    expect(getSegmentLabels()).toEqual(expectedLabels);
  });

  it('moves a segment with the accessibility action of its handle', async () => {
    const event = { nativeEvent: { actionName: 'moveUp' } };

    fireEvent(screen.getByLabelText('Reorder Steps'), 'accessibilityAction', event);
    await advanceTime(0);

    expect(getSegmentLabels()).toEqual(['Lunges', 'Steps', 'Breathe']);
  });

  it('steps a duration', async () => {
    await pressButton(/^Segment 1:/);
    await pressButton('Increase Duration');
    await pressButton('Done');

    expect(screen.getByLabelText('Segment 1: Lunges, Work, 0:15')).toBeOnTheScreen();
  });

  it('suggests the last rest duration after a work segment', async () => {
    await pressButton('Add segment');
    await pressButton('Add');

    expect(screen.getByLabelText('Segment 4: Rest, Rest, 0:05')).toBeOnTheScreen();
  });

  it('changes a default label with the kind', async () => {
    await pressButton('Add segment');
    await selectOption('Work');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Work');
  });

  it.each([
    ['Label', 'a'.repeat(31), 'Enter a label of 1 to 30 characters'],
    ['Duration, seconds', '4', 'Use whole numbers, from 5 seconds to 60 minutes'],
  ])('rejects "%s" of %j', async (fieldLabel, text, expectedError) => {
    await pressButton('Add segment');
    await fillField(fieldLabel, text);
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('appends rounds of work and rest', async () => {
    await pressButton('Add rounds');
    await fillField('Rounds', '10');
    await pressButton('Add');

    expect(screen.getAllByLabelText(/: Work, Work, 0:30$/)).toHaveLength(10);
    expect(screen.getByLabelText('Segment 23: Rest, Rest, 0:15')).toBeOnTheScreen();
  });
});

describe('200 segments', () => {
  const segments = Array.from({ length: 200 }, (_, index) =>
    buildSegment({ label: `Drill ${index + 1}` }),
  );

  beforeEach(() => editTemplate(buildTemplate({ segments })));

  it('allows no more segments', () => {
    expect(screen.getByLabelText('Add segment')).toBeDisabled();
    expect(screen.getByLabelText('Add rounds')).toBeDisabled();
  });

  it('mounts one page of 40 rows', () => {
    expect(getSegmentLabels()).toHaveLength(40);
  });

  it('follows a segment that moves to another page', async () => {
    await selectOption('161–200');

    await pressButton('Options for segment 161');
    await pressButton('Move up');

    expect(screen.getByLabelText('Segment 160: Drill 161, Work, 0:30')).toBeOnTheScreen();
  });
});
