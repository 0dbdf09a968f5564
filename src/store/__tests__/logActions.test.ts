import { buildBoutLog, buildOpponent, buildTrainingLog } from '../../../test/builders/records';
import { buildStorage } from '../../../test/builders/storage';
import { launchStore } from '../../../test/support/launchStore';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T12:00:00Z') }));

describe('saveLog', () => {
  it('keeps logs sorted newest first', async () => {
    const { actions, getLogbook } = await launchStore();

    for (const day of ['02', '03', '01']) {
      await actions.saveLog({
        log: buildBoutLog({ id: day, startedAt: `2027-01-${day}T10:00:00.000Z` }),
        opponentName: null,
      });
    }

    expect(getLogbook().logs.map((log) => log.id)).toEqual(['03', '02', '01']);
  });

  it('stores one log and one opponent when the same draft is saved twice at once', async () => {
    const { actions, getLogbook } = await launchStore();
    const draft = { log: buildBoutLog(), opponentName: 'Rossi' };

    await Promise.all([actions.saveLog(draft), actions.saveLog(draft)]);

    expect(getLogbook()).toMatchObject({
      logs: [{ id: draft.log.id }],
      opponents: [{ name: 'Rossi' }],
    });
  });

  it('reuses the opponent whose name matches', async () => {
    const { actions, getLogbook } = await launchStore(
      await buildStorage({ opponents: [buildOpponent({ id: 'moreau' })] }),
    );

    await actions.saveLog({ log: buildBoutLog(), opponentName: ' MOREAU ' });

    expect(getLogbook().logs).toMatchObject([{ opponentId: 'moreau' }]);
  });

  it('creates no opponent for a blank name', async () => {
    const { actions, getLogbook } = await launchStore();

    await actions.saveLog({ log: buildBoutLog(), opponentName: ' \u200B ' });

    expect(getLogbook().opponents).toEqual([]);
  });

  it('changes only updatedAt of the two record timestamps on an edit', async () => {
    const log = buildBoutLog({ createdAt: '2026-05-01T08:00:00.000Z' });
    const { actions, getLogbook } = await launchStore(await buildStorage({ logs: [log] }));

    await actions.saveLog({ log, opponentName: null });

    expect(getLogbook().logs).toMatchObject([
      { createdAt: '2026-05-01T08:00:00.000Z', updatedAt: '2027-02-01T12:00:00.000Z' },
    ]);
  });

  it('drops references to deleted records', async () => {
    const { actions, getLogbook } = await launchStore();

    await actions.saveLog({
      log: buildTrainingLog({ templateId: 'deleted', gearIds: ['deleted'] }),
      opponentName: null,
    });

    expect(getLogbook().logs).toMatchObject([{ templateId: null, gearIds: [] }]);
  });

  it('keeps the last state while the write is pending', async () => {
    const { actions, storage, getLogbook } = await launchStore();
    storage.suspendWrites();

    void actions.saveLog({ log: buildBoutLog(), opponentName: null });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLogbook().logs).toEqual([]);
  });

  it('reports a rejected write', async () => {
    const { actions, storage, onWriteError } = await launchStore();
    storage.rejectWrites();

    await actions.saveLog({ log: buildBoutLog(), opponentName: null });

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });
});
