import type { Logbook } from '../../src/domain/logbook';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function renderOpponentList(logbook: Partial<Logbook>) {
  const services = await renderApp({ logbook });
  await openTab('Insights');
  await pressButton('Opponents');
  return services;
}

export async function renderOpponentDetail(logbook: Partial<Logbook>, name: string) {
  const services = await renderOpponentList(logbook);
  await pressButton(new RegExp(`^${name},`));
  return services;
}
