import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../types';
import { getCalendarSettings } from './calendar';
import { clipboard } from './clipboard';
import { createCues } from './cues';
import { createDateTimePicker } from './dateTimePicker';
import { keepAwake } from './keepAwake';
import { shareText } from './share';

export function createDeviceServices(): Services {
  const calendar = getCalendarSettings();
  return {
    storage: AsyncStorage,
    clipboard,
    clock: { getTimeMs: () => Date.now() },
    cues: createCues(),
    keepAwake,
    calendar,
    dateTimePicker: createDateTimePicker(calendar),
    generateId: randomUUID,
    shareText,
  };
}
