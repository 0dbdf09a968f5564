import type { ComponentType, PropsWithChildren } from 'react';
import type { Logbook } from '../../src/domain/logbook';
import { buildLadderTemplate } from '../builders/training';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app with the "Ladder" template, unless `logbook` has its own, and starts it. */
export async function startLadderSession(
  logbook: Partial<Logbook> = {},
  wrapper?: ComponentType<PropsWithChildren>,
) {
  const services = await renderApp({
    logbook: { templates: [buildLadderTemplate()], ...logbook },
    wrapper,
  });
  await pressButton(/^Ladder,/);
  await pressButton('Start');
  return services;
}

export async function selectTemplateAction(templateName: string, actionName: string) {
  await pressButton(`Options for ${templateName}`);
  await pressButton(actionName);
}
