import { launchStore } from '../../../test/support/launchStore';
import { DEFAULT_BOUT_SETUP } from '../../domain/bout/setup';
import { EMPTY_LOGBOOK } from '../../domain/logbook';

const flushWrites = () => jest.advanceTimersByTimeAsync(0);

async function launchWithBout() {
  jest.useFakeTimers();
  const app = await launchStore();
  app.actions.startBout(DEFAULT_BOUT_SETUP, null);
  await flushWrites();
  return app;
}

it('updates memory while a write is pending', async () => {
  const { actions, storage, stores } = await launchWithBout();
  storage.suspendWrites();

  actions.discardBout();

  expect(stores.liveRecords.getState().liveBout).toBeNull();
});

it('reports consecutive failed writes once', async () => {
  const { actions, storage, onWriteError } = await launchWithBout();
  storage.rejectWrites();

  actions.recordTouch('me');
  actions.recordTouch('opp');
  await flushWrites();

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('reports a new failure after a successful write', async () => {
  const { actions, storage, onWriteError } = await launchWithBout();
  storage.rejectOnceAfter(0);
  actions.recordTouch('me');
  actions.recordTouch('me');
  await flushWrites();

  storage.rejectWrites();
  actions.recordTouch('me');
  await flushWrites();

  expect(onWriteError).toHaveBeenCalledTimes(2);
});

it('does not write a bout into the slot of a restore that was queued before it', async () => {
  const { actions, storage } = await launchWithBout();

  void actions.replaceLogbook(EMPTY_LOGBOOK);
  actions.recordTouch('me');
  await flushWrites();

  const { stores } = await launchStore(storage.clone());
  expect(stores.liveRecords.getState().liveBout).toBeNull();
});
