import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SpeechServices } from '../SpeechServices';
import { createAudioSession } from './audioSession';
import { synthesizer } from './synthesizer';

const KEEP_AWAKE_TAG = 'speech';

export const speechServices: SpeechServices = {
  audioSession: createAudioSession(),
  synthesizer,
  // iOS has no public link to its voice settings, and some Android builds lack the activity.
  openVoiceSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('com.android.settings.TTS_SETTINGS').catch(() => openSettings())
      : openSettings(),
  setKeepAwake: (isEnabled) => {
    const applySetting = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while the app has no activity, and therefore no window to keep awake.
    applySetting(KEEP_AWAKE_TAG).catch(() => {});
  },
};
