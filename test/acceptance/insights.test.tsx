import { screen } from '@testing-library/react-native';
import { buildBoutLog } from '../builders/records';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('shows the win rate and touch differential of a single bout', async () => {
  await renderApp({ logbook: { logs: [buildBoutLog({ myScore: 5, oppScore: 3, attack: 3 })] } });
  await openTab('Insights');

  expect(screen.getByLabelText('Win rate: 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Touch differential: +2')).toBeOnTheScreen();
});
