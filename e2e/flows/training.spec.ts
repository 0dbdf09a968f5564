import { expect, type Locator, type Page } from '@playwright/test';
import { fillField, openPreview, pressButton, selectOption, test } from '../support/preview';
import { addRounds, addSegment } from '../support/training';

const DRAG_STEP_COUNT = 20;
/** Lets the sortable grid process a pointer event, which it does on animation frames. */
const FRAME_DELAY_MS = 400;

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

async function fillNewTemplate(page: Page, labels: string[]) {
  await openPreview(page);
  await pressButton(page, 'New template');
  await fillField(page, 'Name', 'Ladder');
  for (const label of labels) await addSegment(page, label, 5);
}

async function saveAndStart(page: Page) {
  await pressButton(page, 'Save');
  await pressButton(page, /^Ladder,/);
  await pressButton(page, 'Start');
}

/** Drags the handle of the segment with `label` over `target`, and keeps the pointer down. */
async function dragSegment(page: Page, label: string, target: Locator) {
  const handle = page.getByLabel(`Reorder ${label}`).first();
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(FRAME_DELAY_MS);
  await handle.hover();
  const { x } = await getBounds(handle);
  const { y, height } = await getBounds(target);
  await page.mouse.down();
  await page.waitForTimeout(FRAME_DELAY_MS);
  await page.mouse.move(x, y + height / 2, { steps: DRAG_STEP_COUNT });
  await page.waitForTimeout(FRAME_DELAY_MS);
}

test('a template of two 5 s segments runs into a training log', async ({ page }) => {
  await fillNewTemplate(page, ['Lunges', 'Breathe']);

  await saveAndStart(page);

  await expect(page.getByText('Now: Breathe')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New training log' })).toBeVisible();
  await expect(page.getByText('2 segments done')).toBeVisible();
});

test('the segment toast clears the label on the smallest screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await fillNewTemplate(page, ['Lunges']);
  await addSegment(page, 'Compound attack and redoubling', 60);

  await saveAndStart(page);
  const toastText = page.getByText('Now: Compound attack and redoubling');
  await toastText.hover();

  const label = page.getByRole('heading', { name: 'Compound attack and redoubling' });
  const toast = toastText.locator('../..');
  expect((await getBounds(toast)).bottom).toBeLessThanOrEqual((await getBounds(label)).top);
});

test('dragging a handle reorders the stored segments', async ({ page }) => {
  await fillNewTemplate(page, ['Lunges', 'Breathe', 'Steps']);

  await dragSegment(page, 'Lunges', page.getByLabel('Reorder Steps'));
  await page.mouse.up();
  await page.getByLabel('Segment 3: Lunges').waitFor();
  await pressButton(page, 'Save');
  await pressButton(page, /^Ladder,/);

  await expect(page.getByRole('heading', { name: 'Breathe' })).toBeVisible();
});

test('dragging to the bottom edge scrolls the editor', async ({ page }) => {
  await fillNewTemplate(page, ['Lunges']);
  await addRounds(page, 10);

  await dragSegment(page, 'Lunges', page.getByRole('button', { name: 'Save' }));
  await expect(page.getByRole('button', { name: 'Add rounds' })).toBeInViewport();
  await page.waitForTimeout(FRAME_DELAY_MS);
  await page.mouse.up();

  await expect(page.getByLabel('Segment 21: Lunges')).toBeVisible();
});

test('dragging reorders a later page of a long template', async ({ page }) => {
  await fillNewTemplate(page, []);
  await addRounds(page, 100);
  await selectOption(page, '161–200');

  await dragSegment(page, 'Work', page.getByLabel('Segment 162:'));
  await page.mouse.up();

  await expect(page.getByLabel('Segment 162: Work')).toBeVisible();
});
