import { captureScreen } from '../support/captureScreen';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  test,
} from '../support/preview';
import { scoreRepeatedly, scoreTouches, selectMenuAction, startBout } from '../support/scorer';

const LONGEST_NAME =
  'Maximilian-Alexander Featherstonehaugh von Hohenzollern-Sigmaringen de la Vallée';

test.beforeEach(({ page }) => page.clock.install());

test('a pool bout from setup to result', async ({ page }) => {
  await openPreview(page, '?demo');
  await openTab(page, 'Scorer');
  await selectOption(page, 'Épée');
  await selectOption(page, 'Pool');
  await fillField(page, 'Opponent (optional)', 'Moreau');
  await captureScreen(page, 'scorer-setup');

  await pressButton(page, 'Start bout');
  await captureScreen(page, 'scorer-started');
  for (const side of ['opp', 'opp', 'me', 'me', 'double', 'me'] as const) {
    await page.clock.fastForward(11_000);
    await scoreTouches(page, [side]);
    await pressButton(page, 'Start clock');
  }
  await pressButton(page, 'Bout menu');
  await captureScreen(page, 'scorer-menu');
  await pressButton(page, 'Give a card');
  await captureScreen(page, 'scorer-cards');
  await pressButton(page, 'Yellow card for Moreau');
  await pressButton(page, 'Start clock');
  await captureScreen(page, 'scorer-running');

  await scoreTouches(page, ['me']);
  await captureScreen(page, 'scorer-ended');
  await selectMenuAction(page, 'Discard bout');
  await captureScreen(page, 'scorer-discard');
});

test('a bout decided by priority', async ({ page }) => {
  await openPreview(page);
  await startBout(page, ['Épée', 'Pool']);
  await scoreRepeatedly(page, 'double', 4);
  await pressButton(page, 'Start clock');
  await page.clock.fastForward(170_000);
  await scoreTouches(page, ['double']);
  await captureScreen(page, 'scorer-annulled');

  await pressButton(page, 'Start clock');
  await page.clock.fastForward(10_000);
  await captureScreen(page, 'scorer-priority');
  await selectMenuAction(page, 'Touch at the buzzer');
  await captureScreen(page, 'scorer-buzzer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Priority: Me');
  await pressButton(page, 'Start clock');
  await captureScreen(page, 'scorer-extra-minute');

  await page.clock.fastForward(60_000);
  await captureScreen(page, 'scorer-ended-priority');
});

test('a sabre elimination bout against the longest name', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Scorer');
  await selectOption(page, 'Sabre');
  await selectOption(page, 'Elimination');
  await fillField(page, 'Opponent (optional)', `${LONGEST_NAME} II`);
  await captureScreen(page, 'scorer-setup-error');

  await fillField(page, 'Opponent (optional)', LONGEST_NAME);
  await pressButton(page, 'Start bout');
  await scoreRepeatedly(page, 'me', 5);
  await scoreRepeatedly(page, 'opp', 6);
  for (const card of ['Yellow card for Me', 'Red card for Me', 'Red card for Me']) {
    await selectMenuAction(page, 'Give a card');
    await pressButton(page, card);
  }
  await captureScreen(page, 'scorer-break');

  await pressButton(page, 'Skip break');
  await scoreRepeatedly(page, 'me', 6);
  await scoreRepeatedly(page, 'opp', 5);
  await captureScreen(page, 'scorer-paused');
  await selectMenuAction(page, 'Correct the clock');
  await captureScreen(page, 'scorer-clock-correction');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'End bout');
  await captureScreen(page, 'scorer-ended-manually');
  await selectMenuAction(page, 'Show all touches');
  await captureScreen(page, 'scorer-touches');
});

test('a foil bout that ends without a victory', async ({ page }) => {
  await openPreview(page);
  await startBout(page);
  await pressButton(page, 'End bout');
  await captureScreen(page, 'scorer-ended-draw');

  await pressButton(page, 'Resume bout');
  await scoreTouches(page, ['me', 'opp', 'me']);
  await selectMenuAction(page, 'Record a withdrawal');
  await captureScreen(page, 'scorer-withdrawal');
  await pressButton(page, 'Me');
  await captureScreen(page, 'scorer-ended-defeat');
});
