import type { Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from './preview';

export async function openBlankEditor(page: Page) {
  await openPreview(page);
  await openTab(page, 'Log');
  await pressButton(page, 'New log');
}

/** Clicks a slider at `fraction` of its width. */
export async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.evaluate((element) => element.getBoundingClientRect());
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Scrolls the screen's content by about four screen heights. */
export async function scrollDown(page: Page) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 3_000);
}
