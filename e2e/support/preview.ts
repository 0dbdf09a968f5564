import { test as base, expect, type Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 240_000;

/** Playwright's `test`, extended to fail on any console error or request that leaves localhost. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        errors.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openPreview(page: Page, query = '') {
  await page.goto(`/${query}`);
  await page.getByRole('tablist').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Playwright retries an intercepted click at other scroll positions, which would alter captures. */
async function waitForDoubleTapGuard(page: Page) {
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await waitForDoubleTapGuard(page);
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await waitForDoubleTapGuard(page);
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}
