import type { ContentLanguage } from '@/user-data/readingPreferences';

const SENTENCE_BOUNDARIES: Record<ContentLanguage, RegExp> = {
  zh: /(?<=[。！？][”’」』）]*)(?![。！？”’」』）])/,
  // A full stop after a single capital letter or a title marks an abbreviation.
  en: /(?<=[.!?][”’)]*)(?<!\b(?:[A-Z]|Dr|Mrs?|Mt|St)\.)\s+(?=[“‘(]?[\p{Lu}\p{Script=Han}])/u,
};

export function splitSentences(text: string, language: ContentLanguage): string[] {
  return text.split(SENTENCE_BOUNDARIES[language]);
}
