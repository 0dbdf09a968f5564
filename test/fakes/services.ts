import type { CalendarSettings, DateTimeRequest, Services } from '../../src/services/types';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeStorage } from './FakeStorage';

let generatedIdCount = 0;

export function createFakeServices(storage = new FakeStorage()) {
  const calendar: CalendarSettings = { weekStartsOn: 1, uses24HourClock: true };
  return {
    storage,
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    cues: { playHaptic: jest.fn(), vibrate: jest.fn(), playTone: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    calendar,
    dateTimePicker: {
      kind: 'dialog',
      open: jest.fn<Promise<Date | null>, [DateTimeRequest]>(async () => null),
    },
    generateId: () => `id-${String(++generatedIdCount).padStart(6, '0')}`,
    shareText: jest.fn<Promise<void>, [string]>(async () => {}),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
