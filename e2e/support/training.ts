import type { Page } from '@playwright/test';
import { fillField, pressButton } from './preview';

/** Adds a segment in the template editor. Kinds alternate, starting with work. */
export async function addSegment(page: Page, label: string, seconds: number) {
  await pressButton(page, 'Add segment');
  await fillField(page, 'Label', label);
  await fillField(page, 'Duration, minutes', '0');
  await fillField(page, 'Duration, seconds', String(seconds));
  await pressButton(page, 'Add');
}

export async function addRounds(page: Page, roundCount: number) {
  await pressButton(page, 'Add rounds');
  await fillField(page, 'Rounds', String(roundCount));
  await pressButton(page, 'Add');
}
