import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { subscribeToForeground } from '@/platform/subscribeToForeground';
import { useSetting, useUserDataStore } from '@/user-data/hooks';
import { getSetting, type UserData } from '@/user-data/userData';

import { createSpeechEngine } from './createSpeechEngine';
import type { SpeechSettings } from './playbackTypes';
import { SpeechContext } from './SpeechContext';
import { VOICE_SETTING_KEYS } from './voices';

function getSpeechSettings(data: UserData): SpeechSettings {
  return {
    rate: getSetting(data, 'speechRate'),
    voiceIds: {
      zh: getSetting(data, VOICE_SETTING_KEYS.zh),
      en: getSetting(data, VOICE_SETTING_KEYS.en),
    },
  };
}

export function SpeechProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const userDataStore = useUserDataStore();
  const [engine] = useState(() =>
    createSpeechEngine(services, () => getSpeechSettings(userDataStore.getState().data)),
  );
  const rate = useSetting('speechRate');
  const chineseVoiceId = useSetting(VOICE_SETTING_KEYS.zh);
  const englishVoiceId = useSetting(VOICE_SETTING_KEYS.en);

  useEffect(() => engine.applySettings(), [engine, rate, chineseVoiceId, englishVoiceId]);

  useEffect(() => {
    const unsubscribe = services.audioSession.subscribeToCommands(engine.handleRemoteCommand);
    return () => {
      unsubscribe();
      engine.stopPlayback();
    };
  }, [engine, services]);

  // The user may have installed a voice in system settings.
  useEffect(() => subscribeToForeground(engine.refreshVoices), [engine]);

  return <SpeechContext value={engine}>{children}</SpeechContext>;
}
