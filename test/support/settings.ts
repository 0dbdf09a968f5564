import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/services';
import { fillField, pressButton } from './interactions';
import { advanceTime, renderApp } from './renderApp';

export async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

/** Presses a button and runs the backup task that it starts to its end. */
export async function runBackupTask(buttonName: string) {
  await pressButton(buttonName);
  while (screen.queryByRole('progressbar')) await advanceTime(100);
}

export async function previewRestore({ clipboard }: FakeServices, text: string) {
  clipboard.text = text;
  await runBackupTask('Restore from clipboard');
}

export async function restoreText(services: FakeServices, text: string) {
  await previewRestore(services, text);
  await pressButton('Replace all data');
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
