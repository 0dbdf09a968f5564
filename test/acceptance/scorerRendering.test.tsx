import { screen } from '@testing-library/react-native';
import { BoutClock } from '../../src/components/scorer/BoutClock';
import { ScorerScreen } from '../../src/screens/scorer/ScorerScreen';
import { buildBoutLog, buildGearItem, buildTemplate } from '../builders/records';
import { openTab } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import { createRenderTracker } from '../support/renderTracker';
import { renderScorer, scoreTouches, startBout } from '../support/scorer';

/** Starts a bout with every tab mounted and filled. */
async function renderProfiledBout(formatName = 'Practice') {
  const { wrapper, countRenders } = createRenderTracker();
  const logbook = { logs: [buildBoutLog()], gear: [buildGearItem()], templates: [buildTemplate()] };
  const { storage } = await renderScorer({ logbook, wrapper });
  for (const tabName of ['Log', 'Insights', 'Bag', 'Scorer']) await openTab(tabName);
  // The tab navigator finishes its transitions on timers.
  await advanceTime(1_000);
  await startBout(formatName);
  return { storage, countRenders };
}

describe('re-renders during a bout', () => {
  it('renders nothing on a tick that leaves the displayed time unchanged', async () => {
    const { countRenders } = await renderProfiledBout();

    const counts = await countRenders(screen.UNSAFE_getByType(BoutClock), () => advanceTime(900));

    expect(counts).toEqual({ insideCount: 0, outsideCount: 0 });
  });

  it('renders only the clock when a second passes', async () => {
    const { countRenders } = await renderProfiledBout();

    const counts = await countRenders(screen.UNSAFE_getByType(BoutClock), () => advanceTime(1_000));

    expect(counts.insideCount).toBeGreaterThan(0);
    expect(counts.outsideCount).toBe(0);
  });

  it('renders only the clock on a checkpoint', async () => {
    const { storage, countRenders } = await renderProfiledBout();
    const writeCount = storage.writes.length;

    const counts = await countRenders(screen.UNSAFE_getByType(BoutClock), () => advanceTime(2_000));

    expect(storage.writes).toHaveLength(writeCount + 1);
    expect(counts.outsideCount).toBe(0);
  });

  it.each(['Practice', 'Pool'])('renders only the scorer on a touch in %s', async (formatName) => {
    const { countRenders } = await renderProfiledBout(formatName);
    const scorer = screen.UNSAFE_getByType(ScorerScreen);

    const counts = await countRenders(scorer, () => scoreTouches(['me']));

    expect(counts.insideCount).toBeGreaterThan(0);
    expect(counts.outsideCount).toBe(0);
  });

  it('renders more than the clock on a touch', async () => {
    const { countRenders } = await renderProfiledBout();
    const clock = screen.UNSAFE_getByType(BoutClock);

    const counts = await countRenders(clock, () => scoreTouches(['me']));

    expect(counts.outsideCount).toBeGreaterThan(0);
  });
});
