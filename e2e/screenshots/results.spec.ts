import { captureScreen } from '../support/captureScreen';
import { openBlankEditor } from '../support/log';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';

test('result entry and day summary', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Scorer');
  await selectOption(page, 'Épée');
  await selectOption(page, 'Pool');
  await pressButton(page, 'Enter result');

  for (const [opponentIndex, [myScore, opponentScore]] of [
    [5, 3],
    [3, 5],
    [5, 2],
  ].entries()) {
    if (opponentIndex > 0) await pressButton(page, /^Save /);
    await page.getByRole('radio').nth(opponentIndex).click();
    await selectOption(page, `My score ${myScore}`);
    await selectOption(page, `Opponent score ${opponentScore}`);
  }
  await captureScreen(page, 'result-entry');

  await pressButton(page, 'Touches: To 5');
  await selectOption(page, 'To 15');
  await selectOption(page, 'Opponent score 5');
  await captureScreen(page, 'result-entry-level');

  await pressButton(page, 'Find or add');
  await fillField(page, 'Opponent', 'ko');
  await captureScreen(page, 'result-entry-opponent');
  await pressButton(page, 'Close');

  await pressButton(page, /^Save /);
  await page.getByText('Saved 5–5 draw').waitFor();
  await pressButton(page, 'Close');
  await openTab(page, 'Log');
  await pressButton(page, /^Day summary: Today/);
  await captureScreen(page, 'day-summary');
});

test('result entry on a fresh install', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Log');
  await pressButton(page, 'Enter result');
  await captureScreen(page, 'result-entry-empty');
});

test('the summary of a day without a scored bout', async ({ page }) => {
  await openBlankEditor(page);
  await selectOption(page, 'Bout');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, /^Day summary: Today/);
  await captureScreen(page, 'day-summary-empty');
});
