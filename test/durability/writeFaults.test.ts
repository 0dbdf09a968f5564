import { DEFAULT_BOUT_SETUP } from '../../src/domain/bout/setup';
import { COLLECTION_NAMES, EMPTY_LOGBOOK } from '../../src/domain/logbook';
import {
  buildBoutLog,
  buildBoutLogs,
  buildGearItem,
  buildOpponent,
  buildTemplate,
  buildTrainingLog,
} from '../builders/records';
import { buildStorage } from '../builders/storage';
import { launchStore, readStoredLogbook } from '../support/launchStore';
import { findDanglingIds } from './references';

const KOVACS = buildOpponent({ id: 'kovacs', name: 'Kovács' });

/** Three full pages of logs, each of which references the mask, the template and Moreau. */
const INITIAL_LOGBOOK = {
  templates: [buildTemplate({ id: 'ladder' })],
  gear: [buildGearItem({ id: 'mask' })],
  opponents: [buildOpponent({ id: 'moreau' }), KOVACS],
  logs: Array.from({ length: 75 }).flatMap(() => [
    buildBoutLog({ opponentId: 'moreau', gearIds: ['mask'] }),
    buildTrainingLog({ templateId: 'ladder' }),
  ]),
};

const RESTORED_LOGBOOK = {
  ...EMPTY_LOGBOOK,
  opponents: [buildOpponent({ id: 'rossi', name: 'Rossi' })],
  logs: buildBoutLogs(110, { opponentId: 'rossi' }),
};

const NEW_BOUT = buildBoutLog();
const NEW_TEMPLATE = buildTemplate();
const NEW_ITEM = buildGearItem();

const ATOMIC_ACTIONS = {
  restore: (actions) => actions.replaceLogbook(RESTORED_LOGBOOK),
  'delete all data': (actions) => actions.deleteAllData(),
};

const ACTIONS = {
  'save a log with a new opponent': (actions) =>
    actions.saveLog({ log: NEW_BOUT, opponentName: 'Tanaka' }),
  'edit a log': (actions) =>
    actions.saveLog({ log: { ...INITIAL_LOGBOOK.logs[0], myScore: 1 }, opponentName: 'Kovács' }),
  'delete a log': (actions) => actions.deleteLog(INITIAL_LOGBOOK.logs[70].id),
  'merge opponents': (actions) => actions.mergeOpponents('moreau', KOVACS),
  'delete an opponent': (actions) => actions.deleteOpponent('kovacs'),
  'save gear': (actions) => actions.saveGearItem(NEW_ITEM),
  'delete gear': (actions) => actions.deleteGearItem('mask'),
  'save a template': (actions) => actions.saveTemplate(NEW_TEMPLATE),
  'delete a template': (actions) => actions.deleteTemplate('ladder'),
  ...ATOMIC_ACTIONS,
};

const FAULTS = {
  termination: (storage, mutationIndex) => storage.terminateAfter(mutationIndex),
  'rejected write': (storage, mutationIndex) => storage.rejectOnceAfter(mutationIndex),
};

async function runAction(performAction, injectFault = (storage) => storage.acceptWrites()) {
  const app = await launchStore(await buildStorage(INITIAL_LOGBOOK), {
    generateId: () => 'generated',
  });
  const initialLogbook = app.getLogbook();
  injectFault(app.storage);
  const isAcknowledged = await performAction(app.actions);
  return {
    ...app,
    initialLogbook,
    isAcknowledged,
    storedLogbook: await readStoredLogbook(app.storage),
  };
}

/** Runs the action once without a fault, then once with a fault at each of its mutations. */
async function runWithFaultAtEachMutation(performAction, injectFault) {
  const { storage, initialLogbook, storedLogbook: finalLogbook } = await runAction(performAction);
  const runs = [];
  for (let mutationIndex = 0; mutationIndex <= storage.mutationCount; mutationIndex += 1) {
    runs.push(await runAction(performAction, (target) => injectFault(target, mutationIndex)));
  }
  return { runs, initialLogbook, finalLogbook };
}

function serializeRecordsById(logbook) {
  const records = COLLECTION_NAMES.flatMap((name) => logbook[name]);
  return new Map(records.map((record) => [record.id, JSON.stringify(record)]));
}

/** Returns the ids whose stored record, or its absence, matches neither the initial nor the final logbook. */
function findCorruptIds(...logbooks) {
  const [stored, initial, final] = logbooks.map(serializeRecordsById);
  const ids = new Set([...stored.keys(), ...initial.keys(), ...final.keys()]);
  return [...ids].filter(
    (id) => stored.get(id) !== initial.get(id) && stored.get(id) !== final.get(id),
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));

describe.each(Object.entries(FAULTS))('a %s at any mutation', (_faultName, injectFault) => {
  describe.each(Object.entries(ACTIONS))('of "%s"', (_actionName, performAction) => {
    it('leaves each record in its state before or after the action', async () => {
      const { runs, initialLogbook, finalLogbook } = await runWithFaultAtEachMutation(
        performAction,
        injectFault,
      );

      expect(
        runs.flatMap((run) => findCorruptIds(run.storedLogbook, initialLogbook, finalLogbook)),
      ).toEqual([]);
    });

    it('leaves no dangling reference', async () => {
      const { runs } = await runWithFaultAtEachMutation(performAction, injectFault);

      expect(runs.flatMap((run) => findDanglingIds(run.storedLogbook))).toEqual([]);
    });

    it('is acknowledged only if the whole action is stored', async () => {
      const { runs, finalLogbook } = await runWithFaultAtEachMutation(performAction, injectFault);

      const acknowledgedStates = runs
        .filter((run) => run.isAcknowledged)
        .map((run) => JSON.stringify(run.storedLogbook));
      expect(new Set(acknowledgedStates)).toEqual(new Set([JSON.stringify(finalLogbook)]));
    });
  });

  it.each(Object.entries(ATOMIC_ACTIONS))(
    'leaves "%s" all or nothing',
    async (_actionName, performAction) => {
      const { runs, initialLogbook, finalLogbook } = await runWithFaultAtEachMutation(
        performAction,
        injectFault,
      );

      const storedStates = new Set(runs.map((run) => JSON.stringify(run.storedLogbook)));
      expect(storedStates).toEqual(
        new Set([JSON.stringify(initialLogbook), JSON.stringify(finalLogbook)]),
      );
    },
  );
});

describe.each(Object.entries(ACTIONS))(
  'after a rejected write in "%s"',
  (_actionName, performAction) => {
    it('keeps memory equal to storage through a further save', async () => {
      const { runs } = await runWithFaultAtEachMutation(performAction, FAULTS['rejected write']);

      for (const { actions, storage, getLogbook } of runs) {
        await actions.saveLog({ log: buildTrainingLog(), opponentName: null });
        expect(await readStoredLogbook(storage)).toEqual(getLogbook());
      }
    });

    it('completes the action on a retry', async () => {
      const { runs, finalLogbook } = await runWithFaultAtEachMutation(
        performAction,
        FAULTS['rejected write'],
      );

      for (const { actions, storage } of runs) {
        await performAction(actions);
        expect(await readStoredLogbook(storage)).toEqual(finalLogbook);
      }
    });
  },
);

describe('a termination while a live bout is saved', () => {
  it.each([0, 1, 2, 3, 4])(
    'keeps either the live bout or its log after %i mutations',
    async (mutationCount) => {
      const { actions, stores, storage } = await launchStore();
      actions.startBout(DEFAULT_BOUT_SETUP, 'Moreau');
      await jest.advanceTimersByTimeAsync(0);
      storage.terminateAfter(mutationCount);

      const log = buildBoutLog({ id: stores.liveRecords.getState().liveBout.logId });
      await actions.saveLog({ log, opponentName: 'Moreau' });
      await jest.advanceTimersByTimeAsync(0);

      const relaunchedApp = await launchStore(storage.clone());
      const { liveBout } = relaunchedApp.stores.liveRecords.getState();
      expect([liveBout, ...relaunchedApp.getLogbook().logs].filter(Boolean)).toHaveLength(1);
    },
  );
});
