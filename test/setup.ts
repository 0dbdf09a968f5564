import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-sortables', () => jest.requireActual('./fakes/sortables'));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// FlashList measures its native views synchronously, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 66 }),
  };
});

// A console warning or error fails the test that caused it.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) throw new Error(`Console output:\n${consoleMessages.join('\n')}`);
});
