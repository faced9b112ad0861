import {
  getAvailableVoicesAsync,
  speak,
  stop,
  VoiceQuality,
  type Voice as ExpoVoice,
} from 'expo-speech';

import type { SpeechSynthesizer, Voice } from '../SpeechServices';

/** Android voices that send the text to a server. */
const NETWORK_VOICE_PATTERN = /-network$/;
/** The novelty and Eloquence voices of iOS, which report the same quality as its standard voices. */
const LOW_QUALITY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function getQuality({ identifier, quality }: ExpoVoice): Voice['quality'] {
  if (LOW_QUALITY_VOICE_PATTERN.test(identifier)) return 'low';
  // expo-speech reports the premium voices of iOS as `Default`.
  const isEnhanced = quality === VoiceQuality.Enhanced || identifier.includes('.premium.');
  return isEnhanced ? 'enhanced' : 'normal';
}

function convertVoice(voice: ExpoVoice): Voice {
  return {
    id: voice.identifier,
    name: voice.name === voice.identifier ? null : voice.name,
    languageTag: voice.language,
    quality: getQuality(voice),
  };
}

export const synthesizer: SpeechSynthesizer = {
  listVoices: async () =>
    (await getAvailableVoicesAsync())
      .filter(({ identifier }) => !NETWORK_VOICE_PATTERN.test(identifier))
      .map(convertVoice),
  enqueueUtterance: ({ text, voice, rate }, callbacks) => {
    // Android parses only a bare language subtag, and keeps the previous rate if none is passed.
    const [language] = voice.languageTag.split('-');
    speak(text, { voice: voice.id, language, rate, ...callbacks });
  },
  cancelUtterances: () => void stop(),
};
