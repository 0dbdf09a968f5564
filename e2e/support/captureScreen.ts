import type { Page } from '@playwright/test';

const LAYOUT_DELAY_MS = 400;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 430, height: 932 }, DEFAULT_VIEWPORT];

/** A browser ignores the system text size, so this applies the app's maximum scales to the page. */
function enlargeText() {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('#root [dir], #root span, input, textarea'),
  ];
  const computedStyles = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  const rules = computedStyles
    .filter(
      ({ element, fontFamily }) =>
        fontFamily.includes('Barlow') && !element.closest('[role=timer]'),
    )
    .map(({ element, fontFamily, fontSize, lineHeight }, index) => {
      const scale = fontFamily.includes('Condensed') || element.closest('[role=tab]') ? 1.2 : 1.5;
      element.dataset.scaledText = String(index);
      return `[data-scaled-text="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  return rules.join('\n');
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

/** Saves the current screen at three sizes in dark and light, and once with enlarged text. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${viewport.width}-${colorScheme}`, name);
    }
  }
  const styleTag = await page.addStyleTag({ content: await page.evaluate(enlargeText) });
  await saveScreenshot(page, `${DEFAULT_VIEWPORT.width}-large-text`, name);
  await styleTag.evaluate((element: Element) => element.remove());
}
