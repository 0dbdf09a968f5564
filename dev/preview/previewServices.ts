import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendarSettings } from '../../src/services/device/calendar';
import { clipboard } from '../../src/services/device/clipboard';
import { Repository } from '../../src/services/repository/Repository';
import type { KeyValueStorage, Services } from '../../src/services/types';
import { generateLogbook } from '../demo/generateLogbook';
import { createMemoryStorage } from '../demo/memoryStorage';
import { browserCues } from './browserCues';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const DEFAULT_DEMO_LOG_COUNT = 360;

async function createDemoStorage(logCount: number): Promise<KeyValueStorage> {
  const storage = createMemoryStorage();
  await new Repository(storage).replaceLogbook(generateLogbook({ logCount, nowMs: Date.now() }));
  return storage;
}

/** `crypto.randomUUID` is unavailable when the preview is opened by its LAN address. */
function generateId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** `?demo` loads a generated season into memory, and `?demo=12000` sets its log count. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const demoLogCount = Number(query.get('demo')) || DEFAULT_DEMO_LOG_COUNT;
  return {
    storage: query.has('demo') ? await createDemoStorage(demoLogCount) : AsyncStorage,
    clipboard,
    clock: { getTimeMs: () => Date.now() },
    cues: browserCues,
    keepAwake: { activate() {}, deactivate() {} },
    calendar: getCalendarSettings(),
    dateTimePicker: { kind: 'inline', Picker: BrowserDateTimePicker },
    generateId,
    shareText: async (text) => window.alert(text),
  };
}
