import { fireEvent, screen } from '@testing-library/react-native';
import type { Logbook } from '../../src/domain/logbook';
import type { FakeServices } from '../fakes/services';
import { fillField, openTab, pressButton, selectOption } from './interactions';
import { readStoredLogbook } from './launchStore';
import { advanceTime, renderApp } from './renderApp';

/** The accessible name of a log row ends with its start time. */
const LOG_ROW_NAME = /, \d\d:\d\d$/;

export function getLogRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: LOG_ROW_NAME })
    .map((row) => row.props.accessibilityLabel);
}

export async function openLogTab(logbook: Partial<Logbook> = {}) {
  const services = await renderApp({ logbook });
  await openTab('Log');
  return services;
}

/** `logbook` must hold exactly one log. */
export async function openLogDetail(logbook: Partial<Logbook>) {
  const services = await openLogTab(logbook);
  await pressButton(LOG_ROW_NAME);
  return services;
}

export async function openBlankEditor(kind: 'Training' | 'Bout', logbook?: Partial<Logbook>) {
  const services = await openLogTab(logbook);
  await pressButton('New log');
  await selectOption(kind);
  return services;
}

export async function fillScores(myScore: string, opponentScore: string) {
  await fillField('My score', myScore);
  await fillField('Opponent score', opponentScore);
}

export async function setSlider(label: string, position: number) {
  fireEvent(screen.getByLabelText(label).findByType('RNCSlider'), 'valueChange', position);
  await advanceTime(0);
}

export async function confirmTags(text: string) {
  await fillField('Tags', text);
  fireEvent(screen.getByLabelText('Tags'), 'submitEditing');
  await advanceTime(0);
}

/** Presses Save and returns the stored logs, newest first. */
export async function saveAndReadLogs({ storage }: FakeServices) {
  await pressButton('Save');
  return (await readStoredLogbook(storage)).logs;
}
