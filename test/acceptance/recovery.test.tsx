import { screen } from '@testing-library/react-native';
import { EMPTY_LOGBOOK } from '../../src/domain/logbook';
import { buildBackupText, LINKED_LOGBOOK } from '../builders/backup';
import { buildBoutLog } from '../builders/records';
import { buildStorage } from '../builders/storage';
import type { FakeStorage } from '../fakes/FakeStorage';
import { createFakeServices } from '../fakes/services';
import { readCompleteBackup } from '../support/backup';
import { getTab, pressButton } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { renderApp } from '../support/renderApp';
import { deleteAllData, previewRestore, restoreText } from '../support/settings';

/** Every stored key, with the name that the recovery screen gives it. */
const SUBJECTS_BY_KEY = {
  schemaVersion: 'Logbook details',
  preferences: 'Preferences',
  'b/liveBout': 'Open bout',
  'b/liveSession': 'Open training session',
  'b/templates': 'Templates',
  'b/templates/0': 'Templates',
  'b/logs': 'Logs',
  'b/logs/0': 'Logs',
  'b/logs/1': 'Logs',
  'b/opponents': 'Opponents',
  'b/opponents/0': 'Opponents',
  'b/gear': 'Gear',
  'b/gear/0': 'Gear',
};

/** 52 logs: 50 in the first page and 2 in the second. */
async function buildFullStorage() {
  const logs = [...LINKED_LOGBOOK.logs, ...Array.from({ length: 50 }, () => buildBoutLog())];
  const storage = await buildStorage({ ...LINKED_LOGBOOK, logs });
  storage.values.set('preferences', '{}').set('b/liveBout', 'null').set('b/liveSession', 'null');
  return storage;
}

async function renderWithFault(injectFault: (storage: FakeStorage) => unknown) {
  const storage = await buildFullStorage();
  injectFault(storage);
  return renderApp({ services: createFakeServices(storage) });
}

function renderWithCorruptKey(key: string) {
  return renderWithFault((storage) => storage.values.set(key, '[{"id":'));
}

it('covers every stored key', async () => {
  const storedKeys = await (await buildFullStorage()).getAllKeys();

  expect(Object.keys(SUBJECTS_BY_KEY).sort()).toEqual(storedKeys.sort());
});

describe.each(Object.entries(SUBJECTS_BY_KEY))('with key "%s" corrupt', (key, expectedSubject) => {
  it(`names "${expectedSubject}" and writes nothing`, async () => {
    const { storage } = await renderWithCorruptKey(key);

    expect(screen.getByText('Some data could not be read')).toBeOnTheScreen();
    expect(screen.getByText(expectedSubject)).toBeOnTheScreen();
    expect(storage.mutationCount).toBe(0);
  });

  it('opens the app after a restore', async () => {
    const services = await renderWithCorruptKey(key);

    await restoreText(services, buildBackupText());

    expect(getTab('Log')).toBeOnTheScreen();
    expect(await readStoredLogbook(services.storage)).toEqual(LINKED_LOGBOOK);
  });

  it('opens the app after all data is deleted', async () => {
    const { storage } = await renderWithCorruptKey(key);

    await deleteAllData();

    expect(screen.getByText('Create your first template')).toBeOnTheScreen();
    expect(await readStoredLogbook(storage)).toEqual(EMPTY_LOGBOOK);
  });
});

describe('causes', () => {
  it.each<[string, (storage: FakeStorage) => unknown]>([
    ['Some saved data is damaged', (storage) => storage.values.set('b/gear/0', '7')],
    ['Some saved data is missing', (storage) => storage.values.delete('b/gear/0')],
    [
      'The phone could not open some saved data',
      (storage) => storage.unreadableKeys.add('b/gear/0'),
    ],
  ])('says "%s"', async (expectedCause, injectFault) => {
    await renderWithFault(injectFault);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('asks for an update, and does not offer to rewrite the data of a newer version', async () => {
    await renderWithFault((storage) => storage.values.set('schemaVersion', '{"version":2}'));

    expect(screen.getByText('Update Sixte to continue')).toBeOnTheScreen();
    expect(screen.queryByText('Keep what is readable')).toBeNull();
  });
});

describe('try again', () => {
  it('opens the app once the read succeeds', async () => {
    const { storage } = await renderWithFault(({ unreadableKeys }) =>
      unreadableKeys.add('b/logs/0'),
    );
    storage.unreadableKeys.clear();

    await pressButton('Try again');

    expect(getTab('Log')).toBeOnTheScreen();
  });

  it('says so if the read fails again', async () => {
    await renderWithCorruptKey('b/logs/0');

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/still cannot be read/);
  });
});

describe('readable data', () => {
  it('is copied as a valid backup', async () => {
    const { clipboard } = await renderWithCorruptKey('b/logs/1');

    await pressButton('Copy what is readable');

    expect((await readCompleteBackup(clipboard.text)).logbook.logs).toHaveLength(50);
  });

  it('is kept without its references to unreadable records', async () => {
    const { storage } = await renderWithCorruptKey('b/gear/0');

    await pressButton('Keep what is readable');
    await pressButton('Delete the rest');

    const { logs } = await readStoredLogbook(storage);
    expect(logs).toHaveLength(52);
    expect(logs.flatMap((log) => log.gearIds)).toEqual([]);
  });

  it('is not overwritten by any step before a confirmation', async () => {
    const services = await renderWithCorruptKey('b/logs/1');

    await pressButton('Try again');
    await pressButton('Copy what is readable');
    await pressButton('Keep what is readable');
    await pressButton('Cancel');
    await previewRestore(services, buildBackupText());

    expect(services.storage.mutationCount).toBe(0);
  });
});
