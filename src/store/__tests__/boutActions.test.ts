import { launchStore } from '../../../test/support/launchStore';
import { DEFAULT_BOUT_SETUP } from '../../domain/bout/setup';

async function launchWithBout() {
  const { actions, stores, storage } = await launchStore();
  actions.startBout(DEFAULT_BOUT_SETUP, 'Moreau');
  return { actions, storage, getBout: () => stores.liveRecords.getState().liveBout };
}

describe('bout actions', () => {
  it('records a touch without waiting for storage', async () => {
    const { actions, storage, getBout } = await launchWithBout();
    storage.suspendWrites();

    actions.recordTouch('me');

    expect(getBout()?.touches).toHaveLength(1);
  });

  it('does not replace an open bout', async () => {
    const { actions, getBout } = await launchWithBout();

    actions.startBout(DEFAULT_BOUT_SETUP, 'Tanaka');

    expect(getBout()?.opponentName).toBe('Moreau');
  });

  it('ignores a touch after the bout is discarded', async () => {
    const { actions, getBout } = await launchWithBout();
    actions.discardBout();

    actions.recordTouch('me');

    expect(getBout()).toBeNull();
  });
});
