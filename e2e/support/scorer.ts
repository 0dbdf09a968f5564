import { expect, type Page } from '@playwright/test';
import { openTab, pressButton, selectOption } from './preview';

const TOUCH_BUTTON_NAMES = { me: /^Touch for me/, opp: /^Touch for opponent/, double: 'Double' };

type TouchSide = keyof typeof TOUCH_BUTTON_NAMES;

/** Selects each of `optionNames` in the Scorer's setup, then starts the bout. */
export async function startBout(page: Page, optionNames: string[] = []) {
  await openTab(page, 'Scorer');
  for (const optionName of optionNames) await selectOption(page, optionName);
  await pressButton(page, 'Start bout');
}

export async function scoreTouches(page: Page, sides: TouchSide[]) {
  for (const side of sides) await pressButton(page, TOUCH_BUTTON_NAMES[side]);
}

export async function scoreRepeatedly(page: Page, side: TouchSide, touchCount: number) {
  await scoreTouches(page, Array(touchCount).fill(side));
}

export async function selectMenuAction(page: Page, name: string) {
  await pressButton(page, 'Bout menu');
  await pressButton(page, name);
}

export async function expectScore(page: Page, myScore: number, opponentScore: number) {
  await expect(page.getByRole('button', { name: TOUCH_BUTTON_NAMES.me })).toHaveAccessibleName(
    new RegExp(`score ${myScore}\\b`),
  );
  await expect(page.getByRole('button', { name: TOUCH_BUTTON_NAMES.opp })).toHaveAccessibleName(
    new RegExp(`score ${opponentScore}\\b`),
  );
}
