import fc from 'fast-check';
import { buildBackupText, buildThreeParts } from '../../../../test/builders/backup';
import { logbookArbitrary } from '../../../../test/builders/logbookArbitrary';
import { buildStorage } from '../../../../test/builders/storage';
import { readCompleteBackup } from '../../../../test/support/backup';
import { launchStore, readStoredLogbook } from '../../../../test/support/launchStore';

describe('backup, deletion and restore', () => {
  it.each<[string, (json: string) => Promise<string[]>]>([
    ['plain', async (json) => [json]],
    ['compact', buildThreeParts],
  ])('returns any logbook deeply equal in the %s form', async (_form, encodeTexts) => {
    const property = fc.asyncProperty(logbookArbitrary, async (logbook) => {
      const { actions, storage, getLogbook } = await launchStore(await buildStorage(logbook));

      const texts = await encodeTexts(buildBackupText(getLogbook()));
      await actions.deleteAllData();
      await actions.restoreBackup(await readCompleteBackup(...texts));

      expect(await readStoredLogbook(storage)).toEqual(logbook);
    });

    await fc.assert(property, { seed: 6, numRuns: 200 });
  });
});
