/** Combining marks of tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];
const TONE_MARK_PATTERN = new RegExp(TONE_MARKS.join('|'), 'g');
export const NEUTRAL_TONE = 5;

export function getTone(syllable: string): number {
  const decomposed = syllable.normalize('NFD');
  return TONE_MARKS.findIndex((mark) => decomposed.includes(mark)) + 1 || NEUTRAL_TONE;
}

/** Keeps the diaeresis: lǚ becomes lü. */
export function removeToneMarks(pinyin: string): string {
  return pinyin.normalize('NFD').replace(TONE_MARK_PATTERN, '').normalize('NFC');
}

/** Writes space-separated syllables as one proper noun: "lè ān" becomes "Lè’ān". */
export function formatProperNoun(pinyin: string): string {
  const word = pinyin.replace(/ (?=[aāáǎàeēéěèoōóǒò])/g, '’').replace(/ /g, '');
  return word.charAt(0).toUpperCase() + word.slice(1);
}
