import { screen } from '@testing-library/react-native';
import { buildBackupText, buildRawBackupText, LINKED_LOGBOOK } from '../builders/backup';
import { buildBoutLog, buildOpponent, buildTemplate } from '../builders/records';
import { pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { deleteAllData, previewRestore, renderSettings, restoreText } from '../support/settings';

describe('copy backup', () => {
  it('restores every record after all data is deleted', async () => {
    const { storage } = await renderSettings({ logbook: LINKED_LOGBOOK });

    await pressButton('Copy backup');
    await deleteAllData();
    await pressButton('Settings');
    await pressButton('Restore from clipboard');
    await pressButton('Replace all data');

    expect(await readStoredLogbook(storage)).toEqual(LINKED_LOGBOOK);
  });

  it('records when the backup was copied', async () => {
    await renderSettings();

    await pressButton('Copy backup');

    expect(screen.getByText('Last copied today')).toBeOnTheScreen();
  });

  it('reports a failed copy and does not record it', async () => {
    const { clipboard } = await renderSettings();
    clipboard.maxLength = 0;

    await pressButton('Copy backup');
    await pressButton('Cancel');

    expect(screen.getByText('Could not copy the backup')).toBeOnTheScreen();
    expect(screen.getByText('Never copied')).toBeOnTheScreen();
  });
});

describe('invalid clipboard text', () => {
  const log = buildBoutLog();

  it.each([
    ['This text is not a Sixte backup, or its start is missing.', 'hello'],
    ['The clipboard is empty, or pasting was not allowed.', ''],
    ['The backup is cut off. Copy it again, right to the end.', buildBackupText().slice(0, 500)],
    [
      'The backup is from a newer version of Sixte. Update the app first.',
      buildRawBackupText({ schemaVersion: 2 }),
    ],
    ['Missing or invalid list of gear.', buildRawBackupText({ gear: undefined })],
    ['Log 1 cannot be read.', buildRawBackupText({ logs: [null] })],
    [
      'Log 2: missing or invalid opponent score.',
      buildRawBackupText({ logs: [log, buildBoutLog({ oppScore: 99 })] }),
    ],
    ['Log 2 has the same ID as an earlier one.', buildRawBackupText({ logs: [log, log] })],
  ])('changes nothing and says "%s"', async (expectedCause, text) => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });

    await previewRestore(services, text);

    expect(screen.getByText('Clipboard does not contain a valid backup')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(services.storage.mutationCount).toBe(0);
  });

  it('reports a rejected clipboard read as an empty clipboard', async () => {
    const { clipboard } = await renderSettings();
    jest.spyOn(clipboard, 'readText').mockRejectedValue(new Error('permission denied'));

    await pressButton('Restore from clipboard');

    expect(screen.getByText(/pasting was not allowed/)).toBeOnTheScreen();
  });
});

describe('restore preview', () => {
  it('shows the date and the counts beside those of the phone', async () => {
    const services = await renderSettings({ logbook: { logs: [buildBoutLog()] } });

    await previewRestore(services, buildBackupText());

    expect(screen.getByText(/^Copied on 28 December 2026\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Logs: 1 on phone, 2 in backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gear: 0 on phone, 1 in backup')).toBeOnTheScreen();
  });

  it.each([
    ['2 logs on this phone are not in the backup.', { logs: [buildBoutLog(), buildBoutLog()] }],
    [
      '1 log will lose its latest changes.',
      { logs: [buildBoutLog({ id: 'bout', updatedAt: '2026-01-01T00:00:00.000Z' })] },
    ],
    [
      '1 log will lose its links to missing gear, templates or opponents.',
      { ...LINKED_LOGBOOK, gear: [] },
    ],
    [
      '1 opponent is merged with another of the same name.',
      { opponents: [buildOpponent(), buildOpponent()] },
    ],
    ['1 empty template gets a first segment.', { templates: [buildTemplate({ segments: [] })] }],
  ])('says "%s"', async (expectedText, backupLogbook) => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });

    await previewRestore(services, buildBackupText(backupLogbook));

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });

    await previewRestore(services, buildBackupText({}));
    await pressButton('Cancel');

    expect(services.storage.mutationCount).toBe(0);
  });

  it('cannot be closed while the data is being replaced', async () => {
    const services = await renderSettings();
    services.storage.suspendWrites();

    await restoreText(services, buildBackupText());
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Replacing…' })).toBeDisabled();
  });

  it('stays open, with the data unchanged, if the write fails', async () => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });
    services.storage.rejectOnceAfter(2);

    await restoreText(services, buildBackupText({}));

    expect(screen.getByRole('button', { name: 'Replace all data' })).toBeEnabled();
    expect(await readStoredLogbook(services.storage)).toEqual(LINKED_LOGBOOK);
  });
});

describe('after a restore', () => {
  it('counts the restored backup as the last one', async () => {
    const services = await renderSettings();

    await restoreText(services, buildBackupText());

    expect(screen.getByText('Last copied 12 days ago')).toBeOnTheScreen();
  });

  it('returns the previous data on undo', async () => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });
    await restoreText(services, buildBackupText({}));

    await pressButton('Undo');

    expect(screen.queryByText('Backup restored')).toBeNull();
    expect(await readStoredLogbook(services.storage)).toEqual(LINKED_LOGBOOK);
  });

  it('still offers the undo after its write fails', async () => {
    const services = await renderSettings({ logbook: LINKED_LOGBOOK });
    await restoreText(services, buildBackupText({}));
    services.storage.rejectWrites();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
