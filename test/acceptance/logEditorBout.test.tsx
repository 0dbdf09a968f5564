import { screen } from '@testing-library/react-native';
import { buildBoutLog, buildOpponent } from '../builders/records';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { fillScores, openBlankEditor, openLogDetail, saveAndReadLogs } from '../support/log';

const NO_DECISION = { winner: null, winReason: null };

async function editPriorityWin() {
  const log = buildBoutLog({ myScore: 4, oppScore: 4, winner: 'me', winReason: 'priority' });
  const services = await openLogDetail({ logs: [log] });
  await pressButton('Edit log');
  return services;
}

async function selectWithdrawal(optionName: string) {
  await pressButton(/^Withdrawal:/);
  await selectOption(optionName);
}

describe('bout fields', () => {
  it('stores the opponent, stage and score', async () => {
    const services = await openBlankEditor('Bout', {
      opponents: [buildOpponent({ id: 'moreau' })],
    });

    await selectOption('Moreau');
    await selectOption('Direct elimination');
    await fillScores('15', '١٢');

    expect(await saveAndReadLogs(services)).toMatchObject([
      { kind: 'bout', opponentId: 'moreau', stage: 'de', myScore: 15, oppScore: 12 },
    ]);
  });

  it('clears the stage when it is pressed again', async () => {
    const services = await openBlankEditor('Bout');

    await selectOption('Pool');
    await selectOption('Pool');

    expect(await saveAndReadLogs(services)).toMatchObject([{ stage: null }]);
  });

  it('starts the other score at 0 when one is stepped', async () => {
    const services = await openBlankEditor('Bout');

    await pressButton('Increase My score');
    await pressButton('Increase My score');

    expect(await saveAndReadLogs(services)).toMatchObject([{ myScore: 2, oppScore: 0 }]);
  });

  it('keeps the score across a switch to training and back', async () => {
    await openBlankEditor('Bout');
    await fillScores('5', '3');

    await selectOption('Training');
    await selectOption('Bout');

    expect(screen.getByLabelText('My score')).toHaveDisplayValue('5');
  });

  it.each([
    ['My score', 'Enter both scores, or leave both empty', '5'],
    ['Opponent score', 'Enter a score from 0 to 45', '46'],
    ['My score', 'Enter a score from 0 to 45', 'abc'],
    ['Opponent', 'Use 80 characters or fewer', 'x'.repeat(81)],
  ])('blocks saving and answers %s with %j', async (label, expectedError, text) => {
    const services = await openBlankEditor('Bout');

    await fillField(label, text);

    expect(await saveAndReadLogs(services)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('removes the missing-score error when the other score is cleared', async () => {
    await openBlankEditor('Bout');
    await fillField('My score', '5');
    await pressButton('Save');

    await fillField('My score', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('priority', () => {
  it.each([
    ['5', '3'],
    ['', ''],
  ])('is not offered at %j to %j', async (myScore, opponentScore) => {
    await openBlankEditor('Bout');

    await fillScores(myScore, opponentScore);

    expect(screen.queryByRole('radio', { name: 'I won' })).toBeNull();
  });

  it('defaults to a draw on a level score', async () => {
    await openBlankEditor('Bout');

    await fillScores('4', '04');

    expect(screen.getByRole('radio', { name: 'Draw' })).toBeChecked();
  });

  it.each([
    ['I won', 'me'],
    ['They won', 'opp'],
  ])('stores the winner for %j', async (optionName, winner) => {
    const services = await openBlankEditor('Bout');
    await fillScores('0', '0');

    await selectOption(optionName);

    expect(await saveAndReadLogs(services)).toMatchObject([{ winner, winReason: 'priority' }]);
  });

  it('survives an edit of another field', async () => {
    const services = await editPriorityWin();

    await fillField('Notes', 'Held the distance');

    expect(await saveAndReadLogs(services)).toMatchObject([
      { winner: 'me', winReason: 'priority' },
    ]);
  });

  it('is removed when the score is no longer level', async () => {
    const services = await editPriorityWin();

    await pressButton('Increase Opponent score');

    expect(await saveAndReadLogs(services)).toMatchObject([NO_DECISION]);
  });

  it('is not carried over to another level score', async () => {
    const services = await editPriorityWin();

    await fillScores('3', '3');

    expect(await saveAndReadLogs(services)).toMatchObject([NO_DECISION]);
  });
});

describe('a withdrawal', () => {
  it.each([
    ['I withdrew', 'opp'],
    ['Opponent withdrew', 'me'],
  ])('makes the other fencer the winner for %j', async (optionName, winner) => {
    const services = await openBlankEditor('Bout');

    await selectWithdrawal(optionName);

    expect(await saveAndReadLogs(services)).toMatchObject([{ winner, winReason: 'withdrawal' }]);
  });

  it('survives a score edit', async () => {
    await openBlankEditor('Bout');
    await selectWithdrawal('I withdrew');

    await fillScores('4', '1');

    expect(screen.getByText('Lost by withdrawal')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const services = await openBlankEditor('Bout');
    await selectWithdrawal('I withdrew');

    await selectWithdrawal('No withdrawal');

    expect(await saveAndReadLogs(services)).toMatchObject([NO_DECISION]);
  });

  it('leaves priority in place when "No withdrawal" is chosen again', async () => {
    await editPriorityWin();

    await selectWithdrawal('No withdrawal');

    expect(screen.getByText('Won on priority')).toBeOnTheScreen();
  });
});
