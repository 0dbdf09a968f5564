import { buildBackupText, buildRawBackupText } from '../../../test/builders/backup';
import { buildTemplate } from '../../../test/builders/records';
import type { FakeStorage } from '../../../test/fakes/FakeStorage';
import { launchStore } from '../../../test/support/launchStore';
import { parseBackup } from '../../domain/backup/parseBackup';
import { DEFAULT_BOUT_SETUP } from '../../domain/bout/setup';
import { createRestorePoint } from '../settingsActions';

const NO_LIVE_RECORDS = { liveBout: null, liveSession: null };

async function launchWithLiveRecords() {
  const store = await launchStore();
  store.actions.startBout(DEFAULT_BOUT_SETUP, null);
  store.actions.recordTouch('me');
  store.actions.startSession(buildTemplate());
  return store;
}

async function readStoredLiveRecords(storage: FakeStorage) {
  const { stores } = await launchStore(storage.clone());
  return stores.liveRecords.getState();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') });
});

describe('deleteAllData', () => {
  it('clears the live bout and session', async () => {
    const { actions, storage } = await launchWithLiveRecords();

    await actions.deleteAllData();

    expect(await readStoredLiveRecords(storage)).toEqual(NO_LIVE_RECORDS);
  });
});

describe('restoreBackup', () => {
  it('clears the live bout and session', async () => {
    const { actions, storage } = await launchWithLiveRecords();

    await actions.restoreBackup(await parseBackup(buildBackupText()));

    expect(await readStoredLiveRecords(storage)).toEqual(NO_LIVE_RECORDS);
  });

  it.each([
    ['an earlier', '2026-12-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z'],
    ['a later', '2027-01-05T00:00:00.000Z', '2027-01-05T00:00:00.000Z'],
    ['a future', '2030-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z'],
  ])('keeps the latest past backup time for %s backup', async (_age, exportedAt, expected) => {
    const { actions, stores } = await launchStore();
    await actions.updatePreferences({ lastBackupAt: '2027-01-01T00:00:00.000Z' });

    await actions.restoreBackup(await parseBackup(buildRawBackupText({ exportedAt })));

    expect(stores.preferences.getState().lastBackupAt).toBe(expected);
  });
});

describe('undoRestore', () => {
  async function restoreAndUndo() {
    const store = await launchWithLiveRecords();
    const restorePoint = createRestorePoint(store.stores);
    await store.actions.restoreBackup(await parseBackup(buildBackupText()));
    await store.actions.undoRestore(restorePoint);
    return store;
  }

  it('stores the live bout and session again', async () => {
    const { storage } = await restoreAndUndo();

    expect(await readStoredLiveRecords(storage)).toMatchObject({
      liveBout: { touches: [{ side: 'me' }] },
      liveSession: { logId: expect.any(String) },
    });
  });

  it('reverts the last backup time', async () => {
    const { stores } = await restoreAndUndo();

    expect(stores.preferences.getState().lastBackupAt).toBeNull();
  });
});
