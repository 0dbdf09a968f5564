import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a control without advancing the clock. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function selectOption(name: string | RegExp) {
  await pressControl('radio', name);
}

/** Matches the label, because a tab's role differs between the platforms. */
export function getTab(label: string | RegExp) {
  const tabBar = screen.root.find((node) => node.props.role === 'tablist');
  return within(tabBar).getByLabelText(label);
}

export async function openTab(name: string) {
  fireEvent.press(getTab(new RegExp(`^${name}`)));
  await advanceTime(0);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
