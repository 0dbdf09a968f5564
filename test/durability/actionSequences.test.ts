import fc from 'fast-check';
import { EMPTY_LOGBOOK } from '../../src/domain/logbook';
import { buildBoutLog, buildGearItem, buildTemplate, buildTrainingLog } from '../builders/records';
import { launchStore } from '../support/launchStore';
import { ReferenceModel } from './ReferenceModel';

const OPPONENT_NAMES = ['moreau', 'rossi', 'tanaka'];

const logId = fc.nat(110).map((index) => `log-${index}`);
const gearId = fc.constantFrom('mask', 'glove');
const templateId = fc.constantFrom('ladder', 'tempo');
const sharedFields = {
  id: logId,
  durationMin: fc.integer({ min: 1, max: 600 }),
  gearIds: fc.uniqueArray(gearId),
};

/** Each command applies one operation to the model and to the app. */
const COMMANDS = {
  saveBout: {
    input: fc.record({
      ...sharedFields,
      opponentName: fc.constantFrom(null, ' MOREAU ', ...OPPONENT_NAMES),
    }),
    run({ model, app }, { opponentName, ...fields }) {
      model.saveLog(fields.id, { ...fields, opponentName, templateId: null });
      return app.actions.saveLog({ log: buildBoutLog(fields), opponentName });
    },
  },
  saveTraining: {
    input: fc.record({ ...sharedFields, templateId }),
    run({ model, app }, fields) {
      model.saveLog(fields.id, { ...fields, opponentName: null });
      return app.actions.saveLog({ log: buildTrainingLog(fields), opponentName: null });
    },
  },
  deleteLog: {
    input: logId,
    run({ model, app }, id) {
      model.deleteLog(id);
      return app.actions.deleteLog(id);
    },
  },
  saveGearItem: {
    input: gearId,
    run({ model, app }, id) {
      model.gearIds.add(id);
      return app.actions.saveGearItem(buildGearItem({ id }));
    },
  },
  deleteGearItem: {
    input: gearId,
    run({ model, app }, id) {
      model.deleteGearItem(id);
      return app.actions.deleteGearItem(id);
    },
  },
  saveTemplate: {
    input: templateId,
    run({ model, app }, id) {
      model.templateIds.add(id);
      return app.actions.saveTemplate(buildTemplate({ id }));
    },
  },
  deleteTemplate: {
    input: templateId,
    run({ model, app }, id) {
      model.deleteTemplate(id);
      return app.actions.deleteTemplate(id);
    },
  },
  mergeOpponents: {
    input: fc.shuffledSubarray(OPPONENT_NAMES, { minLength: 2, maxLength: 2 }),
    async run({ model, app }, names) {
      if (!names.every((name) => model.opponentNames.has(name))) return;
      model.mergeOpponents(...names);
      const { opponents } = app.getLogbook();
      const [source, target] = names.map((name) =>
        opponents.find((opponent) => opponent.name.toLowerCase() === name),
      );
      await app.actions.mergeOpponents(source.id, target);
    },
  },
  restore: {
    // Counts near a page boundary, so that later saves start a new page.
    input: fc.constantFrom(48, 49, 50, 51, 99, 100),
    run({ model, app }, logCount) {
      const logs = Array.from({ length: logCount }, (_, index) =>
        buildTrainingLog({ id: `log-${index * 2}` }),
      );
      model.deleteAllData();
      logs.forEach((log) => model.saveLog(log.id, { ...log, opponentName: null }));
      return app.actions.replaceLogbook({ ...EMPTY_LOGBOOK, logs });
    },
  },
  deleteAllData: {
    input: fc.constant(null),
    run({ model, app }) {
      model.deleteAllData();
      return app.actions.deleteAllData();
    },
  },
  restart: {
    input: fc.constant(null),
    async run(system) {
      system.app = await launchStore(system.app.storage.clone());
    },
  },
};

const COMMAND_WEIGHTS = { saveBout: 12, saveTraining: 8, deleteAllData: 1, restore: 2 };
const DEFAULT_WEIGHT = 3;

const step = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { input }]) => ({
    arbitrary: fc.record({ name: fc.constant(name), input }),
    weight: COMMAND_WEIGHTS[name] ?? DEFAULT_WEIGHT,
  })),
);

function convertToModel({ logs, opponents, templates, gear }) {
  const namesById = new Map(opponents.map(({ id, name }) => [id, name.toLowerCase()]));
  const convertLog = ({ durationMin, gearIds, opponentId, templateId = null }) => ({
    durationMin,
    gearIds,
    templateId,
    opponentName: opponentId ? namesById.get(opponentId) : null,
  });
  return {
    logsById: Object.fromEntries(logs.map((log) => [log.id, convertLog(log)])),
    opponentNames: new Set(namesById.values()),
    templateIds: new Set(templates.map((template) => template.id)),
    gearIds: new Set(gear.map((item) => item.id)),
  };
}

it('matches the reference model after each step of random action sequences with restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }),
    async (steps) => {
      const system = { model: new ReferenceModel(), app: await launchStore() };
      for (const { name, input } of [...steps, { name: 'restart' }]) {
        await COMMANDS[name].run(system, input);
        expect(convertToModel(system.app.getLogbook())).toEqual({ ...system.model });
      }
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
