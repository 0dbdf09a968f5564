import { buildBoutLogs, buildOpponent } from '../../../../test/builders/records';
import { buildStorage } from '../../../../test/builders/storage';
import { readStoredLogbook } from '../../../../test/support/launchStore';
import { EMPTY_LOGBOOK } from '../../../domain/logbook';
import { Repository } from '../Repository';

describe('corrupt storage', () => {
  async function loadWithFault(injectFault) {
    const storage = await buildStorage({ logs: buildBoutLogs(120), opponents: [buildOpponent()] });
    injectFault(storage);
    const repository = new Repository(storage);
    return { repository, storage, result: await repository.loadData() };
  }

  it.each([
    ['b/logs/1', '[{"id":', 'invalid'],
    ['b/logs/1', '[null]', 'invalid'],
    ['b/logs/1', '{}', 'invalid'],
    ['b/logs', '0', 'invalid'],
    ['b/logs', '2', 'invalid'],
    ['b/logs', '1e9', 'invalid'],
    ['b/liveBout', '{}', 'invalid'],
    ['preferences', '', 'invalid'],
    ['schemaVersion', '{"version":1}', 'invalid'],
    ['schemaVersion', '{"version":2}', 'newerVersion'],
  ])('reports %s holding "%s" as %s', async (key, value, cause) => {
    const { result } = await loadWithFault((storage) => storage.values.set(key, value));

    expect(result).toMatchObject({ status: 'unreadable', failures: [{ key, cause }] });
  });

  it.each(['b/logs/1', 'b/logs', 'b/gear', 'schemaVersion'])(
    'reports %s as missing',
    async (key) => {
      const { result } = await loadWithFault((storage) => storage.values.delete(key));

      expect(result).toMatchObject({ status: 'unreadable', failures: [{ key, cause: 'missing' }] });
    },
  );

  it('reports a rejected read', async () => {
    const { result } = await loadWithFault((storage) => storage.unreadableKeys.add('b/logs/0'));

    expect(result.failures).toEqual([{ subject: 'logs', key: 'b/logs/0', cause: 'readFailed' }]);
  });

  it('returns the records of the readable pages', async () => {
    const { result } = await loadWithFault((storage) => storage.values.delete('b/logs/1'));

    expect(result.readableLogbook.logs).toHaveLength(70);
  });

  it('returns the page that a count one too low omits', async () => {
    const { result } = await loadWithFault((storage) => storage.values.set('b/logs', '2'));

    expect(result.readableLogbook.logs).toHaveLength(120);
  });

  it('returns the last page when the count and an earlier page are missing', async () => {
    const { result } = await loadWithFault(({ values }) => {
      values.delete('b/logs');
      values.delete('b/logs/1');
    });

    expect(result.readableLogbook.logs).toHaveLength(70);
  });

  it('returns every record when only the schema version is missing', async () => {
    const { result } = await loadWithFault((storage) => storage.values.delete('schemaVersion'));

    expect(result.readableLogbook.logs).toHaveLength(120);
  });

  it('changes nothing while loading', async () => {
    const { storage } = await loadWithFault(({ values }) => values.delete('schemaVersion'));

    expect(storage.mutationCount).toBe(0);
  });

  it('blocks writes', async () => {
    const { repository } = await loadWithFault((storage) => storage.values.delete('b/logs/1'));

    await expect(repository.runWrite(async () => {})).rejects.toThrow('Writes are blocked');
  });
});

describe('an unreadable schemaVersion after an interrupted restore', () => {
  async function interruptRestore({ storedLogCount, restoredLogCount, mutationCount }) {
    const storage = await buildStorage({ logs: buildBoutLogs(storedLogCount) });
    const logbook = { ...EMPTY_LOGBOOK, logs: buildBoutLogs(restoredLogCount) };
    storage.terminateAfter(mutationCount);
    await Promise.allSettled([new Repository(storage).replaceLogbook(logbook)]);
    storage.acceptWrites();
    storage.unreadableKeys.add('schemaVersion');
    return storage;
  }

  const PARTLY_FILLED = { storedLogCount: 3, restoredLogCount: 600, mutationCount: 10 };
  const PARTLY_CLEARED = { storedLogCount: 600, restoredLogCount: 3, mutationCount: 10 };

  it.each([
    ['filled', PARTLY_FILLED],
    ['cleared', PARTLY_CLEARED],
  ])('prefers the complete slot to a larger, partly %s one', async (_slotState, scenario) => {
    const storage = await interruptRestore(scenario);

    const result = await new Repository(storage).loadData();

    expect(result.readableLogbook.logs).toHaveLength(3);
  });

  it('keeps the complete slot when a second restore fails', async () => {
    const storage = await interruptRestore(PARTLY_FILLED);
    storage.capacityBytes = 0;

    await Promise.allSettled([new Repository(storage).replaceLogbook(EMPTY_LOGBOOK)]);

    expect((await readStoredLogbook(storage)).logs).toHaveLength(3);
  });
});

// After a rejected write, iOS returns the rejected value from its cache until the process ends.
describe('a schemaVersion that names a slot without keys', () => {
  it('returns the records of the other slot', async () => {
    const storage = await buildStorage({ logs: buildBoutLogs(3) });
    storage.values.set('schemaVersion', '{"version":1,"slot":"a"}');

    const result = await new Repository(storage).loadData();

    expect(result.readableLogbook.logs).toHaveLength(3);
  });
});
