import { screen } from '@testing-library/react-native';
import type { TouchSide } from '../../src/domain/bout/touch';
import type { FakeServices } from '../fakes/services';
import { openTab, pressButton, selectOption } from './interactions';
import { advanceTime, renderApp, restartApp } from './renderApp';

const PRESS_GUARD_MS = 400;

export const TOUCH_BUTTON_NAMES = {
  me: /^Touch for me/,
  opp: /^Touch for opponent/,
  double: 'Double',
};

export async function renderScorer(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openTab('Scorer');
  return services;
}

export async function restartScorer(services: FakeServices) {
  await restartApp(services);
  await openTab('Scorer');
}

/** Selects each of `optionNames` in the setup, then starts the bout. */
export async function startBout(...optionNames: string[]) {
  for (const optionName of optionNames) await selectOption(optionName);
  await pressButton('Start bout');
}

export async function renderBout(...optionNames: string[]) {
  const services = await renderScorer();
  await startBout(...optionNames);
  return services;
}

export async function scoreTouches(sides: readonly TouchSide[]) {
  for (const side of sides) await pressButton(TOUCH_BUTTON_NAMES[side]);
}

export async function selectMenuAction(name: string) {
  await pressButton('Bout menu');
  await pressButton(name);
}

export async function waitForPressGuard() {
  await advanceTime(PRESS_GUARD_MS);
}

/** Moves the wall clock by `durationMs` and runs only the ticks of the last 100 ms. */
export async function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - 100);
  await advanceTime(100);
}

function getButtonLabel(name: RegExp): string {
  return screen.getByRole('button', { name }).props.accessibilityLabel;
}

/** Returns the score on the panels, such as "4–2". */
export function readScore(): string {
  const labels = [TOUCH_BUTTON_NAMES.me, TOUCH_BUTTON_NAMES.opp].map(getButtonLabel);
  return labels.map((label) => /score (\d+)/.exec(label)?.[1]).join('–');
}

/** Returns the clock's time and caption, such as "2:58, Running". */
export function readClock(): string {
  return getButtonLabel(/^Bout clock/).replace('Bout clock, ', '');
}

/** Returns the labels of the touch list, newest first. */
export function readTouchRows(): string[] {
  return screen.queryAllByLabelText(/^Touch \d+:/).map((row) => row.props['aria-label']);
}
