import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { generateLogbook } from '../../dev/demo/generateLogbook';
import { buildBoutLog } from '../builders/records';
import { openTab, pressButton, selectOption } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const SEASON = generateLogbook({ logCount: 40, nowMs: Date.parse('2027-01-08T12:00:00') });
const TODAYS_BOUT = buildBoutLog({
  startedAt: '2027-01-09T10:30:00.000Z',
  opponentId: SEASON.opponents[0].id,
  gearIds: [SEASON.gear[0].id],
});
const LOGBOOK = { ...SEASON, logs: [TODAYS_BOUT, ...SEASON.logs] };

/** For each screen, its tab and the buttons that lead to it. */
const SCREEN_PATHS = {
  'template list': ['Training'],
  'template editor': ['Training', 'Options for Legs and core', 'Edit'],
  'rounds sheet': ['Training', 'New template', 'Add rounds'],
  'session run': ['Training', /^Legs and core/, 'Start'],
  'scorer setup': ['Scorer'],
  'scoring box': ['Scorer', 'Start bout', /^Touch for me/],
  'bout result': ['Scorer', 'Start bout', /^Touch for me/, 'End bout'],
  'result entry': ['Scorer', 'Enter result'],
  'log list': ['Log'],
  'training log editor': ['Log', 'New log'],
  'day summary': ['Log', /^Day summary: Wed 6/],
  'log detail': ['Log', /, 10:30$/],
  insights: ['Insights'],
  bag: ['Bag'],
  'gear editor': ['Bag', 'Add gear'],
  'gear detail': ['Bag', /^Match épée/],
  'maintenance sheet': ['Bag', /^Match épée/, 'Add maintenance'],
  settings: ['Bag', 'Settings'],
  'delete-all sheet': ['Bag', 'Settings', 'Delete all data'],
  'opponent list': ['Bag', 'Settings', /^Opponents/],
  'opponent detail': ['Bag', 'Settings', /^Opponents/, /^Moreau/],
  'opponent editor': ['Bag', 'Settings', /^Opponents/, /^Moreau/, 'Edit opponent'],
};

/** A text input gets its role from the platform. */
function isTextInput({ type }) {
  return type === 'TextInput';
}

/** Pressability gives the host view of every pressable an `onClick` prop. */
function getVisibleControls() {
  return screen.root
    .findAll((node) => typeof node.type === 'string' && (isTextInput(node) || node.props.onClick))
    .filter((node) => !isHiddenFromAccessibility(node))
    .map((node) => ({
      role: isTextInput(node) ? node.type : node.props.role,
      name: node.props['aria-label'] ?? node.props.accessibilityLabel,
    }));
}

function expectNamedControls() {
  const controls = getVisibleControls();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

it.each(Object.entries(SCREEN_PATHS))(
  'gives every control of the %s a role and a name',
  async (_screenName, [tabName, ...buttonNames]) => {
    await renderApp({ logbook: LOGBOOK });

    await openTab(tabName);
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expectNamedControls();
  },
);

it('gives every control of the bout log editor a role and a name', async () => {
  await renderApp({ logbook: LOGBOOK });

  await openTab('Log');
  await pressButton('New log');
  await selectOption('Bout');

  expectNamedControls();
});

it.each([
  [['increment', 'increment'], '2 out of 5'],
  [['increment', 'decrement'], 'Not rated'],
  [Array(6).fill('increment'), '5 out of 5'],
])('adjusts a rating with the screen reader actions %j to "%s"', async (actionNames, expected) => {
  await renderApp();
  await openTab('Log');
  await pressButton('New log');
  const slider = screen.getByRole('adjustable', { name: 'Attack' });

  for (const actionName of actionNames) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(0);
  }

  expect(slider).toHaveAccessibilityValue({ text: expected });
});
