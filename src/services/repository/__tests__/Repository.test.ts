import { buildBoutLog, buildBoutLogs, buildOpponent } from '../../../../test/builders/records';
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
});

describe('damaged storage', () => {
  async function loadDamagedStorage(applyDamage) {
    const storage = await buildStorage({ logs: buildBoutLogs(120), opponents: [buildOpponent()] });
    applyDamage(storage);
    return loadRepository(storage);
  }

  it.each([
    ['b/logs/1', '[{"id":', 'invalid'],
    ['b/logs/1', '[null]', 'invalid'],
    ['b/logs/1', '{}', 'invalid'],
    ['b/logs', '0', 'invalid'],
    ['b/logs', '1e9', 'invalid'],
    ['b/liveBout', '{}', 'invalid'],
    ['preferences', '', 'invalid'],
    ['schemaVersion', '{"version":1}', 'invalid'],
    ['schemaVersion', '{"version":2}', 'newerVersion'],
  ])('reports %s holding "%s" as %s', async (key, value, cause) => {
    const { result } = await loadDamagedStorage((storage) => storage.values.set(key, value));

    expect(result).toMatchObject({ status: 'unreadable', failures: [{ key, cause }] });
  });

  it.each(['b/logs/1', 'b/logs', 'b/gear', 'schemaVersion'])(
    'reports %s as missing',
    async (key) => {
      const { result } = await loadDamagedStorage((storage) => storage.values.delete(key));

      expect(result).toMatchObject({ status: 'unreadable', failures: [{ key, cause: 'missing' }] });
    },
  );

  it('reports a rejected read', async () => {
    const { result } = await loadDamagedStorage((storage) =>
      storage.unreadableKeys.add('b/logs/0'),
    );

    expect(result.failures).toEqual([{ subject: 'logs', key: 'b/logs/0', cause: 'readFailed' }]);
  });

  it('returns the records of the readable pages', async () => {
    const { result } = await loadDamagedStorage((storage) => storage.values.delete('b/logs/1'));

    expect(result.readableLogbook.logs).toHaveLength(70);
  });

  it('returns every record when only the schema version is missing', async () => {
    const { result } = await loadDamagedStorage((storage) =>
      storage.values.delete('schemaVersion'),
    );

    expect(result.readableLogbook.logs).toHaveLength(120);
  });

  it('changes nothing while loading', async () => {
    const { storage } = await loadDamagedStorage(({ values }) => values.delete('schemaVersion'));

    expect(storage.mutationCount).toBe(0);
  });

  it('blocks writes', async () => {
    const { saveLog } = await loadDamagedStorage((storage) => storage.values.delete('b/logs/1'));

    await expect(saveLog(buildBoutLog())).rejects.toThrow('Writes are blocked');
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
