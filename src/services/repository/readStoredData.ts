import { liveBoutSchema, type LiveBout } from '../../domain/bout/liveBout';
import type { GearItem } from '../../domain/gear/gearItem';
import type { Log } from '../../domain/log/log';
import type { Logbook } from '../../domain/logbook';
import type { Opponent } from '../../domain/opponent/opponent';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '../../domain/preferences';
import { liveSessionSchema, type LiveSession } from '../../domain/training/liveSession';
import type { Template } from '../../domain/training/template';
import type { KeyValueStorage } from '../types';
import { getLiveRecordKey, PREFERENCES_KEY } from './keys';
import { inferActiveSlot, readActiveSlot } from './slots';
import { SlotWriter } from './SlotWriter';
import { StorageReader, type ReadFailure } from './StorageReader';

export interface StoredData {
  logbook: Logbook;
  preferences: Preferences;
  liveBout: LiveBout | null;
  liveSession: LiveSession | null;
}

interface ReadResult {
  /** Incomplete unless `failures` is empty. */
  data: StoredData;
  failures: ReadFailure[];
  writer: SlotWriter;
}

/** Reads the active slot and the preferences. Writes nothing. */
export async function readStoredData(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
): Promise<ReadResult> {
  const reader = new StorageReader(storage, storedKeys);
  const slot =
    (await readActiveSlot(reader, storedKeys)) ?? (await inferActiveSlot(storage, storedKeys));
  const boutKey = getLiveRecordKey(slot, 'liveBout');
  const sessionKey = getLiveRecordKey(slot, 'liveSession');

  const [templates, logs, opponents, gear, liveBout, liveSession, preferences] = await Promise.all([
    reader.readPages<Template>(slot, 'templates'),
    reader.readPages<Log>(slot, 'logs'),
    reader.readPages<Opponent>(slot, 'opponents'),
    reader.readPages<GearItem>(slot, 'gear'),
    reader.readOptional('liveBout', boutKey, liveBoutSchema.nullable()),
    reader.readOptional('liveSession', sessionKey, liveSessionSchema.nullable()),
    reader.readOptional('preferences', PREFERENCES_KEY, preferencesSchema),
  ]);

  const writer = new SlotWriter(storage, slot, { templates, logs, opponents, gear });
  const data = {
    logbook: writer.getLogbook(),
    preferences: preferences ?? DEFAULT_PREFERENCES,
    liveBout,
    liveSession,
  };
  return { data, failures: reader.failures, writer };
}
