import { buildBoutLog, buildOpponent } from '../../../test/builders/records';
import { buildStorage } from '../../../test/builders/storage';
import { launchStore, readStoredLogbook } from '../../../test/support/launchStore';
import type { Actions } from '../loadAppStore';

const moreau = buildOpponent({ name: 'Moreau' });
const tanaka = buildOpponent({ name: 'Tanaka' });
const logbook = { opponents: [moreau, tanaka], logs: [buildBoutLog({ opponentId: moreau.id })] };

describe('opponent actions', () => {
  it.each<[string, (actions: Actions) => Promise<boolean>]>([
    ['save a duplicate name', (actions) => actions.saveOpponent({ ...tanaka, name: 'MOREAU' })],
    ['merge an opponent with itself', (actions) => actions.mergeOpponents(tanaka.id, tanaka)],
    ['delete an opponent that has bouts', (actions) => actions.deleteOpponent(moreau.id)],
  ])('refuse to %s', async (_description, runAction) => {
    const { actions, storage } = await launchStore(await buildStorage(logbook));

    const isSuccessful = await runAction(actions);

    expect(isSuccessful).toBe(false);
    expect(await readStoredLogbook(storage)).toMatchObject(logbook);
  });
});
