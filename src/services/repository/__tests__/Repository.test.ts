import { randomUUID } from 'node:crypto';
import {
  buildBoutLog,
  buildBoutLogs,
  buildSegment,
  buildTemplate,
} from '../../../../test/builders/records';
import { buildStorage } from '../../../../test/builders/storage';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { readStoredLogbook } from '../../../../test/support/launchStore';
import { EMPTY_LOGBOOK } from '../../../domain/logbook';
import { Repository } from '../Repository';
import { ValueTooLargeError } from '../values';

async function loadRepository(storage = new FakeStorage()) {
  const repository = new Repository(storage);
  const result = await repository.loadData();
  const saveLog = (log) => repository.runWrite((writer) => writer.logs.saveRecord(log));
  const getWrittenKeys = () => storage.writes.map(({ key }) => key);
  return { repository, storage, result, saveLog, getWrittenKeys };
}

describe('first launch', () => {
  it('writes four page counts and then the schema version', async () => {
    const { storage } = await loadRepository();

    expect(storage.writes.map(({ key, value }) => [key, value.trim()])).toEqual([
      ['a/templates', '0'],
      ['a/logs', '0'],
      ['a/opponents', '0'],
      ['a/gear', '0'],
      ['schemaVersion', '{"version":1,"slot":"a"}'],
    ]);
  });

  it.each([0, 1, 2, 3, 4])('completes after a termination at write %i', async (writeIndex) => {
    const storage = new FakeStorage();
    storage.terminateAfter(writeIndex);
    await loadRepository(storage);

    const { result } = await loadRepository(storage.clone());

    expect(result.status).toBe('loaded');
  });

  describe('on a full disk', () => {
    function loadFullStorage() {
      const storage = new FakeStorage();
      storage.capacityBytes = 2_500;
      return loadRepository(storage);
    }

    it('loads an empty logbook', async () => {
      const { result } = await loadFullStorage();

      expect(result).toMatchObject({ status: 'loaded', data: { logbook: EMPTY_LOGBOOK } });
    });

    it('rejects a save with the storage error', async () => {
      const { saveLog } = await loadFullStorage();

      await expect(saveLog(buildBoutLog())).rejects.toThrow('disk is full');
    });

    it('stores a save once there is free space', async () => {
      const { saveLog, storage } = await loadFullStorage();
      storage.capacityBytes = Infinity;

      await saveLog(buildBoutLog());

      expect((await readStoredLogbook(storage)).logs).toHaveLength(1);
    });
  });
});

describe('paging', () => {
  it('writes only the last page for a new record', async () => {
    const { saveLog, getWrittenKeys } = await loadRepository(
      await buildStorage({ logs: buildBoutLogs(120) }),
    );

    await saveLog(buildBoutLog());

    expect(getWrittenKeys()).toEqual(['b/logs/2']);
  });

  it('writes only the page that holds an edited record', async () => {
    const logs = buildBoutLogs(120);
    const { saveLog, getWrittenKeys } = await loadRepository(await buildStorage({ logs }));

    await saveLog({ ...logs[60], notes: 'Edited' });

    expect(getWrittenKeys()).toEqual(['b/logs/1']);
  });

  it('writes a new page before the count that includes it', async () => {
    const { saveLog, getWrittenKeys } = await loadRepository(
      await buildStorage({ logs: buildBoutLogs(50) }),
    );

    await saveLog(buildBoutLog());

    expect(getWrittenKeys()).toEqual(['b/logs/1', 'b/logs']);
  });

  it('keeps every record of concurrent saves', async () => {
    const { saveLog, storage } = await loadRepository();

    await Promise.all(buildBoutLogs(60).map(saveLog));

    expect((await readStoredLogbook(storage)).logs).toHaveLength(60);
  });

  it('continues with the next write after a rejected one', async () => {
    const { saveLog, storage } = await loadRepository();
    storage.rejectOnceAfter(0);

    await Promise.allSettled([saveLog(buildBoutLog()), saveLog(buildBoutLog({ id: 'second' }))]);

    expect((await readStoredLogbook(storage)).logs).toMatchObject([{ id: 'second' }]);
  });
});

describe('value size', () => {
  it('pads a short value to 1,025 characters', async () => {
    const { storage } = await loadRepository();

    expect(storage.values.get('a/logs')).toHaveLength(1025);
  });

  it('refuses a value above 1.9 MB of UTF-8', async () => {
    const { saveLog } = await loadRepository();

    const save = saveLog(buildBoutLog({ notes: '剣'.repeat(640_000) }));

    await expect(save).rejects.toThrow(ValueTooLargeError);
  });

  it('accepts the same number of single-byte characters', async () => {
    const { saveLog, storage } = await loadRepository();

    await saveLog(buildBoutLog({ notes: 'a'.repeat(640_000) }));

    expect((await readStoredLogbook(storage)).logs).toHaveLength(1);
  });

  describe('of 50 templates at their length limits', () => {
    const segments = Array.from({ length: 200 }, () =>
      buildSegment({ id: randomUUID(), label: '🤺'.repeat(30) }),
    );
    const templates = Array.from({ length: 50 }, () => buildTemplate({ segments }));

    it('does not block a save', async () => {
      const { repository, storage } = await loadRepository();

      for (const template of templates) {
        await repository.runWrite((writer) => writer.templates.saveRecord(template));
      }

      expect((await readStoredLogbook(storage)).templates).toEqual(templates);
    });

    it('does not block a restore', async () => {
      const { repository, storage } = await loadRepository();

      await repository.replaceLogbook({ ...EMPTY_LOGBOOK, templates });

      expect((await readStoredLogbook(storage)).templates).toEqual(templates);
    });
  });

  it('refuses a restore in which one record exceeds the limit', async () => {
    const { repository } = await loadRepository();
    const logs = [buildBoutLog(), buildBoutLog({ notes: '剣'.repeat(640_000) })];

    const restore = repository.replaceLogbook({ ...EMPTY_LOGBOOK, logs });

    await expect(restore).rejects.toThrow(ValueTooLargeError);
  });
});

describe('slot switch', () => {
  it('writes the schema version after every page of a restore', async () => {
    const { repository, getWrittenKeys } = await loadRepository(await buildStorage({}));

    await repository.replaceLogbook({ ...EMPTY_LOGBOOK, logs: buildBoutLogs(51) });

    expect(getWrittenKeys()).toEqual([
      'a/templates',
      'a/logs/0',
      'a/logs/1',
      'a/logs',
      'a/opponents',
      'a/gear',
      'schemaVersion',
    ]);
  });

  it('keeps the old records when a restore exceeds the database size', async () => {
    const { repository, storage } = await loadRepository(
      await buildStorage({ logs: buildBoutLogs(3) }),
    );
    storage.capacityBytes = 100_000;

    await Promise.allSettled([
      repository.replaceLogbook({ ...EMPTY_LOGBOOK, logs: buildBoutLogs(500) }),
    ]);

    expect((await readStoredLogbook(storage)).logs).toHaveLength(3);
  });

  it('frees the space that a failed restore used', async () => {
    const { repository, storage } = await loadRepository(await buildStorage({}));
    storage.capacityBytes = 100_000;

    await Promise.allSettled([
      repository.replaceLogbook({ ...EMPTY_LOGBOOK, logs: buildBoutLogs(500) }),
    ]);

    expect(await storage.getAllKeys()).not.toContain('a/logs/0');
  });

  it('clears the filled slot if the schemaVersion write is rejected', async () => {
    const { repository, storage } = await loadRepository(await buildStorage({}));
    // One page and four page counts precede schemaVersion.
    storage.rejectOnceAfter(5);

    await Promise.allSettled([
      repository.replaceLogbook({ ...EMPTY_LOGBOOK, logs: buildBoutLogs(3) }),
    ]);

    expect(await storage.getAllKeys()).not.toContain('a/logs/0');
  });

  it('removes a key outside the slots when deleting all data', async () => {
    const { repository, storage } = await loadRepository();
    storage.values.set('keyOfNewerVersion', '[]');

    await repository.deleteAllData();

    expect(await storage.getAllKeys()).not.toContain('keyOfNewerVersion');
  });

  it('deletes all data with free space for only four page counts', async () => {
    const { repository, storage } = await loadRepository(
      await buildStorage({ logs: buildBoutLogs(60) }),
    );
    storage.capacityBytes = [...storage.values.values()].join('').length + 4 * 1_025;

    await expect(repository.deleteAllData()).resolves.toBeUndefined();
  });

  it('leaves no page after deleting all data', async () => {
    const { repository, storage } = await loadRepository(
      await buildStorage({ logs: buildBoutLogs(60) }),
    );

    await repository.deleteAllData();

    expect((await storage.getAllKeys()).sort()).toEqual([
      'a/gear',
      'a/logs',
      'a/opponents',
      'a/templates',
      'preferences',
      'schemaVersion',
    ]);
  });
});
