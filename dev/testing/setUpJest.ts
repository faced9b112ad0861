import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const mockWindow = { x: 0, y: 0, width: 390, height: 844 };
const dimensions = { ...mockWindow, scale: 3, fontScale: 1 };
Dimensions.set({ window: dimensions, screen: dimensions });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => ({ ...mockWindow, height: 80 }),
}));

// Queries resolve outside any user event, so their state updates need an explicit act().
notifyManager.setNotifyFunction((notify) => act(notify));

// A console warning or error fails the test that causes it.
let consoleMessages: unknown[][] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => void consoleMessages.push(args));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
