import { EMPTY_LOGBOOK, type Logbook } from '../../src/domain/logbook';
import { Repository } from '../../src/services/repository/Repository';
import { FakeStorage } from '../fakes/FakeStorage';

export async function buildStorage(logbook: Partial<Logbook>): Promise<FakeStorage> {
  const storage = new FakeStorage();
  await new Repository(storage).replaceLogbook({ ...EMPTY_LOGBOOK, ...logbook });
  return storage.clone();
}
