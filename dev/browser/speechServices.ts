import { synthesizer } from '@/platform/device/synthesizer';
import type { SpeechServices, Voice } from '@/platform/SpeechServices';

import { startForegroundTimer } from '../stand-ins/startForegroundTimer';

/** In a browser without voices, the voice query never settles. */
const VOICE_QUERY_TIMEOUT_MS = 500;

export const speechServices: SpeechServices = {
  // A browser tab has no silent switch, lock screen or audio focus.
  audioSession: {
    activateSession: async () => {},
    pauseSession: () => {},
    releaseSession: () => {},
    subscribeToCommands: () => () => {},
    startTimer: startForegroundTimer,
  },
  synthesizer: {
    ...synthesizer,
    listVoices: () =>
      Promise.race([
        synthesizer.listVoices(),
        new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS)),
      ]),
  },
  openVoiceSettings: async () => window.alert('On a phone, this opens the voice settings.'),
  setKeepAwake: () => {},
};
