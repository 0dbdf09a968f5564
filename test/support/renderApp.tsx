import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Logbook } from '../../src/domain/logbook';
import { buildStorage } from '../builders/storage';
import { createFakeServices, type FakeServices } from '../fakes/services';

const DEFAULT_NOW = '2027-01-09T10:42:00';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Runs the timers due in the next `durationMs`, and every pending promise and render. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime(0);
}

async function mountApp(services: FakeServices, wrapper?: RenderOptions['wrapper']) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
    { wrapper },
  );
  await advanceTime(0);
}

interface RenderOptions {
  /** The records in storage at launch. Ignored if `services` is given. */
  logbook?: Partial<Logbook>;
  services?: FakeServices;
  /** The local time at launch. */
  now?: string;
  wrapper?: ComponentType<PropsWithChildren>;
}

/** Launches the real App on fake services and fake timers. */
export async function renderApp({
  logbook,
  services,
  now = DEFAULT_NOW,
  wrapper,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const appServices = services ?? createFakeServices(logbook && (await buildStorage(logbook)));
  await mountApp(appServices, wrapper);
  return appServices;
}

/** Terminates the app and launches it again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await mountApp(services);
}
