import type { RemoteCommand, Voice } from '@/platform/SpeechServices';

import { startForegroundTimer } from '../stand-ins/startForegroundTimer';

const UTTERANCE_DURATION_MS = 1000;

export const VOICES = {
  mandarin: { id: 'tingting', name: 'Tingting', languageTag: 'zh-CN', quality: 'normal' },
  taiwan: { id: 'meijia', name: 'Meijia', languageTag: 'zh-TW', quality: 'normal' },
  english: { id: 'daniel', name: 'Daniel', languageTag: 'en-GB', quality: 'normal' },
} satisfies Record<string, Voice>;

/** Queues utterances as both platforms do. Each lasts until it is finished or cancelled. */
function createSynthesizer() {
  const queue = [];
  return {
    queue,
    listVoices: jest.fn(async (): Promise<Voice[]> => Object.values(VOICES)),
    enqueueUtterance: jest.fn((utterance, callbacks) => {
      queue.push({ ...utterance, callbacks });
      callbacks.onStart();
    }),
    cancelUtterances: jest.fn(() => void queue.splice(0)),
    /** Requires fake timers. */
    async finishUtterance() {
      await jest.advanceTimersByTimeAsync(UTTERANCE_DURATION_MS);
      queue.shift()?.callbacks.onDone();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function createAudioSession() {
  const listeners = new Set<(command: RemoteCommand) => void>();
  return {
    activateSession: jest.fn(async () => {}),
    pauseSession: jest.fn(),
    releaseSession: jest.fn(),
    startTimer: jest.fn(startForegroundTimer),
    subscribeToCommands(listener: (command: RemoteCommand) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    sendCommand: (command: RemoteCommand) => listeners.forEach((listener) => listener(command)),
  };
}

export function createSpeechServices() {
  return {
    audioSession: createAudioSession(),
    synthesizer: createSynthesizer(),
    openVoiceSettings: jest.fn(async () => {}),
    setKeepAwake: jest.fn(),
  };
}
