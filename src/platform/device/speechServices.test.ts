import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { speechServices } from './speechServices';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('only Android opens the text-to-speech settings directly', async () => {
  sendIntent.mockResolvedValue(undefined);

  await speechServices.openVoiceSettings();

  const expectedCalls = Platform.OS === 'android' ? [['com.android.settings.TTS_SETTINGS']] : [];
  expect(sendIntent.mock.calls).toEqual(expectedCalls);
});

test('the app settings open where the text-to-speech settings cannot', async () => {
  sendIntent.mockRejectedValue(new Error('No activity handles the intent'));

  await speechServices.openVoiceSettings();

  expect(openSettings).toHaveBeenCalled();
});

test('keep-awake is released with the tag that acquired it', () => {
  speechServices.setKeepAwake(true);
  speechServices.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});
