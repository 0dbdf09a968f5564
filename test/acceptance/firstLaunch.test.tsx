import { screen } from '@testing-library/react-native';
import { openTab } from '../support/interactions';
import { readStoredLogbook } from '../support/launchStore';
import { renderApp } from '../support/renderApp';

describe('fresh install', () => {
  it.each([
    ['Training', 'Create your first template'],
    ['Log', 'Your logbook starts here'],
    ['Insights', 'Log sessions to see insights'],
    ['Bag', 'Add your gear'],
  ])('shows the empty state of the %s tab', async (tabName, expectedText) => {
    await renderApp();

    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stores no sample data', async () => {
    const { storage } = await renderApp();

    expect(await readStoredLogbook(storage)).toEqual({
      templates: [],
      logs: [],
      opponents: [],
      gear: [],
    });
  });
});
