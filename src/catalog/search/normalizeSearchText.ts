/** Diacritics, zhuyin tone marks, variation selectors and invisible formatting characters. */
const MARK_PATTERN =
  /[\u0300-\u036F]|[\uFE00-\uFE0F]|[ˉˊˇˋ\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g;
const SEPARATOR_PATTERN = /[\s\-‐–—'‘’ʻʼ`"“”「」·.,。、!?()]/g;
const TONE_NUMBER_PATTERN = /([a-z])[1-5]/g;

/** Reduces a query or an indexed text to its key: no case, width, tones or separators; ü is v. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/u\u0308|u:/g, 'v')
    .replace(/[đð]/g, 'd')
    .replace(MARK_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(TONE_NUMBER_PATTERN, '$1');
}
