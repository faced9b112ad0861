import { removeToneMarks } from '@/catalog/pinyin';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import type { SpeechStep } from './playbackTypes';
import { splitSentences } from './splitSentences';

const HAN_RUN_PATTERN = /(\p{Script=Han}+)/u;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;

/** Returns one step a sentence. Characters quoted in English text get Mandarin steps of their own. */
export function createSpeechSteps(
  text: string,
  language: ContentLanguage,
  substituteHomophones: (text: string) => string,
): SpeechStep[] {
  return splitSentences(text, language)
    .flatMap((sentence) => (language === 'en' ? sentence.split(HAN_RUN_PATTERN) : sentence))
    .filter((run) => SPEAKABLE_PATTERN.test(run))
    .map((run) =>
      language === 'zh' || HAN_RUN_PATTERN.test(run)
        ? { kind: 'speech', language: 'zh', text: substituteHomophones(run) }
        : { kind: 'speech', language: 'en', text: formatEnglishRun(run) },
    );
}

/** A voice may pronounce the punctuation that is left at the start of a run, or spell out a tone mark. */
function formatEnglishRun(run: string): string {
  return removeToneMarks(run.replace(/^[\s.,:;)”]+/, '')).trimEnd();
}
