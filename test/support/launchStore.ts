import { loadAppStore } from '../../src/store/loadAppStore';
import { FakeStorage } from '../fakes/FakeStorage';
import { createFakeServices } from '../fakes/services';

/** Launches the real stores and repository on `storage`, without React. */
export async function launchStore(storage = new FakeStorage(), serviceOverrides = {}) {
  const services = { ...createFakeServices(storage), ...serviceOverrides };
  const onWriteError = jest.fn();
  const result = await loadAppStore(services, onWriteError);
  if (result.status !== 'loaded') {
    throw new Error(`Launch failed: ${JSON.stringify(result.failures)}`);
  }
  return { ...result, services, storage, onWriteError, getLogbook: result.stores.logbook.getState };
}

/** Returns the logbook that a new process would load from `storage`. */
export async function readStoredLogbook(storage: FakeStorage) {
  const { getLogbook } = await launchStore(storage.clone());
  return getLogbook();
}
