import { buildOpponent } from '../../../../test/builders/records';
import { planMerge } from '../merge';

function planNoteMerge(sourceNote: string | null, targetNote: string | null) {
  return planMerge(
    buildOpponent({ scoutingNote: sourceNote }),
    buildOpponent({ scoutingNote: targetNote }),
  );
}

describe('planMerge', () => {
  it('keeps the id and name of the target', () => {
    const source = buildOpponent({ id: 'source', name: 'Moreu' });
    const target = buildOpponent({ id: 'target', name: 'Moreau' });

    expect(planMerge(source, target).mergedOpponent).toMatchObject({
      id: 'target',
      name: 'Moreau',
    });
  });

  it.each([
    [null, null, null, false],
    ['left', null, 'left', false],
    [null, 'right', 'right', false],
    ['left', 'left', 'left', false],
    ['left', 'right', 'right', true],
  ] as const)(
    'merges the hands %p and %p to %p',
    (sourceHand, targetHand, hand, hasHandConflict) => {
      const plan = planMerge(
        buildOpponent({ hand: sourceHand }),
        buildOpponent({ hand: targetHand }),
      );

      expect(plan).toMatchObject({ mergedOpponent: { hand }, hasHandConflict });
    },
  );

  it.each([
    [null, null, null],
    ['Fast', null, 'Fast'],
    [null, 'Tall', 'Tall'],
    ['Fast', 'Tall', 'Tall\n\nFast'],
    ['Fast', 'Fast', 'Fast'],
    ['Fast', 'Tall\n\nFast', 'Tall\n\nFast'],
    ['Fast \n\nTall', 'Tall', 'Tall\n\nFast'],
    ['fast', 'Not fast', 'Not fast\n\nfast'],
  ])('joins the scouting notes %j and %j to %j', (sourceNote, targetNote, expected) => {
    expect(planNoteMerge(sourceNote, targetNote).mergedOpponent.scoutingNote).toBe(expected);
  });

  it.each([
    [498, 0],
    [499, 1],
    [1_000, 502],
  ])('reports that notes of 500 and %p characters are %p too long', (sourceLength, expected) => {
    const plan = planNoteMerge('a'.repeat(sourceLength), 'b'.repeat(500));

    expect(plan.excessNoteLength).toBe(expected);
  });

  it('counts a surrogate pair as one character', () => {
    expect(planNoteMerge('🤺'.repeat(600), null).excessNoteLength).toBe(0);
  });
});
