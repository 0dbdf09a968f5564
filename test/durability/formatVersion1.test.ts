import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readBackup } from '../../src/domain/backup/readBackup';
import { FakeStorage } from '../fakes/FakeStorage';
import { launchStore } from '../support/launchStore';

// The files in fixtures/v1 are what format version 1 wrote. They must never change.
function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/v1', fileName), 'utf8');
}

const EXPECTED = JSON.parse(readFixture('expected.json'));

describe('a version 1 storage snapshot', () => {
  it.each(['logbook', 'preferences', 'liveRecords'])(
    'loads every field of the %s store',
    async (storeName) => {
      const storage = new FakeStorage(Object.entries(JSON.parse(readFixture('storage.json'))));

      const { stores } = await launchStore(storage);

      expect(stores[storeName].getState()).toMatchObject(EXPECTED[storeName]);
    },
  );
});

describe('a version 1 backup', () => {
  it.each(['backup.json', 'backup-compact.txt'])(
    'restores every field from %s',
    async (fileName) => {
      const { backup } = await readBackup(readFixture(fileName));

      expect(backup.logbook).toMatchObject(EXPECTED.logbook);
    },
  );
});
