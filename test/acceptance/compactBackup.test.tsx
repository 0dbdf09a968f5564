import { screen } from '@testing-library/react-native';
import { generateLogbook } from '../../dev/demo/generateLogbook';
import { buildBackupText, buildThreeParts, LINKED_LOGBOOK } from '../builders/backup';
import type { FakeServices } from '../fakes/services';
import { readCompleteBackup } from '../support/backup';
import { pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { advanceTime } from '../support/renderApp';
import { deleteAllData, previewRestore, renderSettings, runBackupTask } from '../support/settings';

function renderWithLogs(logCount: number) {
  return renderSettings({ logbook: generateLogbook({ logCount, nowMs: Date.UTC(2027, 0, 9) }) });
}

async function copyNextPart({ clipboard }: FakeServices) {
  await pressButton(/^Copy part/);
  await advanceTime(1_000);
  return clipboard.text;
}

async function addPart({ clipboard }: FakeServices, partText: string) {
  clipboard.text = partText;
  await runBackupTask('Add part from clipboard');
}

describe('copying a compact backup', () => {
  it('is not offered for a small logbook', async () => {
    await renderWithLogs(100);

    expect(screen.queryByText('Copy compact backup')).toBeNull();
  });

  it('is offered after a failed copy, and fits where the plain backup did not', async () => {
    const { clipboard } = await renderSettings({ logbook: LINKED_LOGBOOK });
    clipboard.maxLength = 1_200;

    await pressButton('Copy backup');
    await runBackupTask('Copy compact backup');

    expect((await readCompleteBackup(clipboard.text)).logbook).toEqual(LINKED_LOGBOOK);
  });

  it('shows progress between chunks', async () => {
    await renderWithLogs(2_000);

    await pressButton('Copy compact backup');
    await advanceTime(10);

    expect(screen.getByRole('progressbar')).toHaveTextContent(/^[1-8]\d%$/);
  });

  it('copies nothing after it is cancelled', async () => {
    const { clipboard } = await renderWithLogs(500);

    await pressButton('Copy compact backup');
    await runBackupTask('Cancel');

    expect(clipboard.text).toBe('');
    expect(screen.queryByText('Could not copy the backup')).toBeNull();
  });

  it('does not skip a part on a double tap', async () => {
    const { clipboard } = await renderWithLogs(2_000);
    await runBackupTask('Copy compact backup');

    await pressButton(/^Copy part/);
    await pressButton(/^Copy part/);

    expect(clipboard.text).toMatch(/^Sixte backup v1, part 1 of 2/);
  });

  it('continues with the next part after the sheet is closed and reopened', async () => {
    const services = await renderWithLogs(2_000);
    await runBackupTask('Copy compact backup');
    await copyNextPart(services);

    await pressButton('Close');
    await pressButton('Copy compact backup');

    expect(screen.getByRole('button', { name: 'Copy part 2 of 2' })).toBeOnTheScreen();
  });

  it.each([
    ['Never copied', 1],
    ['Last copied today', 2],
  ])('shows "%s" after %i of 2 parts', async (expectedText, copiedCount) => {
    const services = await renderWithLogs(2_000);
    await runBackupTask('Copy compact backup');

    for (let index = 0; index < copiedCount; index += 1) await copyNextPart(services);
    await pressButton('Close');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('restoring a compact backup', () => {
  let first: string;
  let second: string;

  beforeAll(async () => {
    [first, second] = await buildThreeParts();
  });

  it('says which parts are missing', async () => {
    await previewRestore(await renderSettings(), second);

    expect(screen.getByText('Parts 1 and 3 are missing')).toBeOnTheScreen();
  });

  it.each<[string, () => string | Promise<string>]>([
    ['You have already added that part', () => first],
    ['Part 2 is cut off. Copy it again, right to the end.', () => second.slice(0, 100)],
    ['Part 2 is damaged. Copy all of it again.', () => second.replace('\n', '\nAAAA')],
    ['Part 2 is from another backup.', async () => (await buildThreeParts(buildBackupText({})))[1]],
  ])('keeps the parts so far and says "%s"', async (expectedText, buildText) => {
    const services = await renderSettings();
    await previewRestore(services, first);

    await addPart(services, await buildText());

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 parts added')).toBeOnTheScreen();
  });

  it('asks before it discards several parts', async () => {
    await previewRestore(await renderSettings(), first + second);

    await pressButton('Cancel');
    await pressButton('Keep adding parts');

    expect(screen.getByText('Part 3 is missing')).toBeOnTheScreen();
  });

  it('round-trips 12,000 logs through a clipboard of 500,000 characters', async () => {
    const services = await renderWithLogs(12_000);
    services.clipboard.maxLength = 500_000;
    const originalLogbook = await readStoredLogbook(services.storage);

    await runBackupTask('Copy backup');
    await runBackupTask('Copy compact backup');
    const partTexts: string[] = [];
    while (screen.queryByText(/^Copy part/)) partTexts.push(await copyNextPart(services));
    await pressButton('Done');
    await deleteAllData();
    await pressButton('Settings');
    await runBackupTask('Restore from clipboard');
    for (const partText of partTexts.slice(0, -1)) await addPart(services, partText);
    await pressButton('Replace all data');

    const restoredLogbook = await readStoredLogbook(services.storage);
    expect(restoredLogbook.logs).toHaveLength(12_000);
    expect(restoredLogbook).toEqual(originalLogbook);
  });
});
