import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler, Platform } from 'react-native';
import { buildGearItem } from '../builders/records';
import { createFakeServices } from '../fakes/services';
import { openTab, pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

describe('splash screen', () => {
  async function launchOnSlowStorage() {
    const services = createFakeServices();
    const resumeWrites = services.storage.suspendWrites();
    await renderApp({ services });
    return resumeWrites;
  }

  it('stays visible while storage is loading', async () => {
    await launchOnSlowStorage();

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides once storage has loaded', async () => {
    const resumeWrites = await launchOnSlowStorage();

    resumeWrites();
    await advanceTime(0);

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('error boundary', () => {
  async function crashGearEditor() {
    const services = await renderApp({ logbook: { gear: [buildGearItem({ name: 'Club mask' })] } });
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    services.generateId = () => {
      throw new Error('generateId failed');
    };
    await openTab('Bag');
    await pressButton('Add gear');
  }

  it('replaces a screen that throws with a message', async () => {
    await crashGearEditor();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the app with its data', async () => {
    await crashGearEditor();

    await pressButton('Back to Sixte');
    await openTab('Bag');

    expect(screen.getByText('Club mask')).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  async function openAppearanceSheet() {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Appearance/);
  }

  it('hides the screen behind it from screen readers', async () => {
    await openAppearanceSheet();

    expect(screen.queryByRole('button', { name: 'Copy backup' })).not.toBeOnTheScreen();
  });

  it("closes on the platform's back gesture", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openAppearanceSheet();
    const [dialog] = screen.getAllByLabelText('Appearance');
    const handleBack = Platform.select({
      ios: dialog.props.onAccessibilityEscape,
      android: addBackListener.mock.lastCall[1],
    });

    await act(async () => handleBack());

    expect(screen.getByRole('button', { name: 'Copy backup' })).toBeOnTheScreen();
  });
});

it.each(['Training', 'Scorer', 'Log', 'Insights', 'Bag'])(
  'opens Settings from the %s tab',
  async (tabName) => {
    await renderApp();
    await openTab(tabName);

    await pressButton('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  },
);
