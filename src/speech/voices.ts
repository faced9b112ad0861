import type { SpeechServices, Voice } from '@/platform/SpeechServices';
import type { ContentLanguage } from '@/user-data/readingPreferences';

/** Android answers only once its speech engine has started. */
export const VOICE_QUERY_TIMEOUT_MS = 5000;

export const VOICE_SETTING_KEYS = { zh: 'chineseVoiceId', en: 'englishVoiceId' } as const;

/** The readings and homophones are Mandarin, so Cantonese (yue, zh-HK, zh-MO) does not match. */
const LANGUAGE_TAG_PATTERNS = {
  zh: /^(zh|cmn)(?![a-z])(?!.*[-_](HK|MO|yue))/i,
  en: /^en(?![a-z])/i,
};
const PREFERRED_REGION_PATTERNS = { zh: /[-_]CN$/i, en: /[-_](GB|US)$/i };
const QUALITY_SCORES = { low: -3, normal: 0, enhanced: 1 };
const PREFERRED_REGION_SCORE = 2;

/** Returns the voices that speak `language`, the best default first. */
export function filterVoices(voices: readonly Voice[], language: ContentLanguage): Voice[] {
  const getScore = ({ quality, languageTag }: Voice): number =>
    QUALITY_SCORES[quality] +
    (PREFERRED_REGION_PATTERNS[language].test(languageTag) ? PREFERRED_REGION_SCORE : 0);
  return voices
    .filter(({ languageTag }) => LANGUAGE_TAG_PATTERNS[language].test(languageTag))
    .sort((first, second) => getScore(second) - getScore(first) || (first.id < second.id ? -1 : 1));
}

/** Returns the voice with `preferredId` if it is still installed, otherwise the default. */
export function selectVoice(
  voices: readonly Voice[],
  language: ContentLanguage,
  preferredId: string | null,
): Voice | undefined {
  const candidates = filterVoices(voices, language);
  return candidates.find(({ id }) => id === preferredId) ?? candidates[0];
}

/** Resolves to an empty list if the query fails or times out. */
export function loadVoices({ synthesizer, audioSession }: SpeechServices): Promise<Voice[]> {
  return new Promise((resolve) => {
    const cancelTimeout = audioSession.startTimer(() => resolve([]), VOICE_QUERY_TIMEOUT_MS);
    void synthesizer
      .listVoices()
      .then(resolve, () => resolve([]))
      .finally(cancelTimeout);
  });
}
