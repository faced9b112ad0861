import { removeToneMarks } from '@/catalog/pinyin';

/** Removes tones and merges zh/z, ch/c, sh/s, ing/in and eng/en in each syllable of `pinyin`. */
export function getHomophoneKey(pinyin: string): string {
  return removeToneMarks(pinyin)
    .replace(/([zcs])h/g, '$1')
    .replace(/([ie]n)g/g, '$1');
}
