import { SeededRandom } from '../../../../dev/demo/SeededRandom';
import { buildBackupText, buildThreeParts, LINKED_LOGBOOK } from '../../../../test/builders/backup';
import { readCompleteBackup } from '../../../../test/support/backup';
import { formatBackupProblem } from '../../../i18n/formatBackup';
import type { Logbook } from '../../logbook';
import { BackupError } from '../BackupError';
import { compressText, decompressText } from '../gzip';
import { ignoreProgress } from '../progress';
import { readBackup } from '../readBackup';

const SEED = 6;
const MUTATION_COUNT = 2_000;
const INSERTED_TEXTS = [...'{}[]",:\\-.019aZ+/= \n“\u0000🤺', 'null', '1e999'];
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  2,
  1.5,
  99,
  1e21,
  '',
  'mask',
  '__proto__',
  [],
  [null],
  {},
];

function mutateText(text: string, random: SeededRandom): string {
  const startIndex = random.getInteger(0, text.length - 1);
  const head = text.slice(0, startIndex);
  const tail = text.slice(startIndex);
  const insertion = random.pickElement(INSERTED_TEXTS);
  const rangeLength = random.getInteger(1, 60);
  const mutations = {
    truncation: head,
    insertion: head + insertion + tail,
    substitution: head + insertion + tail.slice(1),
    deletion: head + tail.slice(rangeLength),
    duplication: head + tail.slice(0, rangeLength) + tail,
  };
  return random.pickElement(Object.values(mutations));
}

/** Replaces one value, so the result is still JSON. */
function mutateValue(json: string, random: SeededRandom): string {
  // A value follows each comma and opening bracket, which makes this count an upper bound.
  const targetIndex = random.getInteger(1, json.split(/[,[{]/).length);
  let valueIndex = 0;
  return JSON.stringify(JSON.parse(json), (_key, value) =>
    valueIndex++ === targetIndex ? random.pickElement(REPLACEMENT_VALUES) : value,
  );
}

/** Reads each generated text. Rejects if any fails other than with a readable cause. */
async function readMutations(generateText: (random: SeededRandom) => string | Promise<string>) {
  const random = new SeededRandom(SEED);
  const logbooks: Logbook[] = [];
  const problemCodes = new Set<string>();
  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    try {
      const result = await readBackup(await generateText(random));
      if (result.status === 'complete') logbooks.push(result.backup.logbook);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      expect(formatBackupProblem(error.problem)).not.toMatch(/backup\.\w|undefined|\{\{/);
      problemCodes.add(error.problem.code);
    }
  }
  return { logbooks, problemCodes: [...problemCodes] };
}

describe('mutated backups', () => {
  const json = buildBackupText();

  it.each([
    ['text', mutateText, ['truncated', 'malformed', 'invalidRecordField']],
    ['values', mutateValue, ['invalidBackupField', 'invalidRecord', 'invalidRecordField']],
  ])(
    'refuses a plain backup with mutated %s, or restores a valid logbook',
    async (_target, mutate, expectedCodes) => {
      const { logbooks, problemCodes } = await readMutations((random) => mutate(json, random));

      expect(problemCodes).toEqual(expect.arrayContaining(expectedCodes));
      expect(logbooks.length).toBeGreaterThan(100);
      for (const logbook of logbooks) {
        expect((await readCompleteBackup(buildBackupText(logbook))).logbook).toEqual(logbook);
      }
    },
  );

  it('refuses mutated compact parts, or restores exactly the original', async () => {
    const text = (await buildThreeParts()).join('');

    const { logbooks, problemCodes } = await readMutations((random) => mutateText(text, random));

    expect(problemCodes).toEqual(expect.arrayContaining(['truncatedPart', 'corruptPart']));
    expect(logbooks.length).toBeGreaterThan(10);
    for (const logbook of logbooks) expect(logbook).toEqual(LINKED_LOGBOOK);
  });

  it('gives a cause for a corrupt gzip stream that the part checksums have passed', async () => {
    const gzipBytes = await compressText(json, ignoreProgress);

    const { problemCodes } = await readMutations((random) => {
      const corruptBytes = gzipBytes.slice();
      corruptBytes[random.getInteger(0, gzipBytes.length - 1)] = random.getInteger(0, 255);
      return decompressText(corruptBytes, ignoreProgress);
    });

    expect(problemCodes).toEqual(expect.arrayContaining(['malformed', 'tooLarge']));
  });
});
