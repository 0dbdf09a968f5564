import { screen } from '@testing-library/react-native';
import packageJson from '../../package.json';
import { EMPTY_LOGBOOK } from '../../src/domain/logbook';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { LINKED_LOGBOOK } from '../builders/backup';
import { buildBoutLog } from '../builders/records';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { launchStore, readStoredLogbook } from '../support/launchStore';
import { renderApp, restartApp } from '../support/renderApp';
import { deleteAllData, renderSettings } from '../support/settings';

describe('preferences', () => {
  it('applies the dark appearance', async () => {
    await renderSettings();

    await pressButton('Appearance: System');
    await selectOption('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F5F9' });
  });

  it.each(['Sounds', 'Vibration'])('keeps %s off after a restart', async (name) => {
    const services = await renderSettings();

    await pressControl('switch', name);
    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it.each([
    ['Sounds', 'playTone'],
    ['Vibration', 'vibrate'],
  ] as const)('plays a sample only when %s is turned on', async (name, cueName) => {
    const { cues } = await renderSettings();

    await pressControl('switch', name);
    await pressControl('switch', name);

    expect(cues[cueName]).toHaveBeenCalledTimes(1);
  });

  it('leaves a switch unchanged if the write fails', async () => {
    const { storage } = await renderSettings();
    storage.rejectWrites();

    await pressControl('switch', 'Sounds');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Sounds' })).toBeChecked();
  });

  it('opens the list of opponents', async () => {
    await renderSettings({ logbook: LINKED_LOGBOOK });

    await pressButton('Opponents: 1');

    expect(screen.getByRole('heading', { name: 'Opponents' })).toBeOnTheScreen();
  });
});

describe('about', () => {
  it.each([
    'does not replace refereeing, coaching or equipment safety checks',
    `Version ${packageJson.version}`,
    'SIL Open Font License',
  ])('shows "%s"', async (text) => {
    await renderSettings();

    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  it.each(['', 'DELET', 'delete'])('stays disabled with "%s" typed', async (text) => {
    await renderSettings();

    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('accepts the space that a keyboard adds after DELETE', async () => {
    await renderSettings();

    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE ');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });

  it('returns to the first-run state', async () => {
    const { storage } = await renderSettings({ logbook: LINKED_LOGBOOK });

    await deleteAllData();

    expect(screen.getByText('Create your first template')).toBeOnTheScreen();
    expect(await readStoredLogbook(storage)).toEqual(EMPTY_LOGBOOK);
  });

  it('resets the preferences', async () => {
    const { storage } = await renderSettings();
    await pressControl('switch', 'Sounds');
    await pressButton('Copy backup');

    await deleteAllData();

    const { stores } = await launchStore(storage.clone());
    expect(stores.preferences.getState()).toEqual(DEFAULT_PREFERENCES);
  });

  it('keeps the data and the sheet if the write fails', async () => {
    const { storage } = await renderSettings({ logbook: LINKED_LOGBOOK });
    storage.rejectWrites();

    await deleteAllData();

    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
    expect(await readStoredLogbook(storage)).toEqual(LINKED_LOGBOOK);
  });
});

describe('backup reminder', () => {
  async function renderLogTab(logCount: number) {
    const logs = Array.from({ length: logCount }, () => buildBoutLog());
    const services = await renderApp({ logbook: { logs } });
    await openTab('Log');
    return services;
  }

  it('is absent with 24 new logs', async () => {
    await renderLogTab(24);

    expect(screen.queryByText('Back up your logbook')).toBeNull();
  });

  it('appears with 25 new logs', async () => {
    await renderLogTab(25);

    expect(screen.getByText('25 logs are only on this phone')).toBeOnTheScreen();
  });

  it('disappears after a backup is copied', async () => {
    await renderLogTab(25);

    await pressButton(/^Back up your logbook/);
    await pressButton('Copy backup');
    await pressButton('Back');

    expect(screen.queryByText('Back up your logbook')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderLogTab(25);

    await pressButton('Dismiss backup reminder');
    await restartApp(services);
    await openTab('Log');

    expect(screen.queryByText('Back up your logbook')).toBeNull();
  });
});
