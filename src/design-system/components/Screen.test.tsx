import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;
const BOTTOM_INSET = 34;

/** Renders a screen, opens the keyboard and returns the padding that avoids it. */
async function measureKeyboardPadding(screenProps) {
  jest.useFakeTimers();
  jest.mocked(useSafeAreaInsets).mockReturnValue({ bottom: BOTTOM_INSET, left: 0, right: 0 });
  render(<Screen header={<View testID="header" />} {...screenProps} />);

  await act(async () => {
    fireEvent(screen.getByTestId('header'), 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT },
    });
  });

  const [avoidingView] = screen.toJSON().children;
  return StyleSheet.flatten(avoidingView.props.style).paddingBottom;
}

test('the bottom safe area leaves no gap above the keyboard', async () => {
  expect(await measureKeyboardPadding({})).toBe(KEYBOARD_HEIGHT - BOTTOM_INSET);
});

test('a screen with keyboard insets is padded only on Android', async () => {
  const expectedPadding = Platform.OS === 'android' ? KEYBOARD_HEIGHT - BOTTOM_INSET : 0;

  expect(await measureKeyboardPadding({ hasKeyboardInsets: true })).toBe(expectedPadding);
});
