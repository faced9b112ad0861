import type { ClassicLine } from '@/catalog/types';

import type { Localizer } from '../content/createLocalizer';
import type { Content } from '../content/loadContent';
import { convertToZhuyin } from '../phonetics/convertToZhuyin';

export function buildClassicLines(
  { classic, entries }: Content,
  localizer: Localizer,
): ClassicLine[] {
  return classic.map(({ text, surnameIds, pinyin: linePinyin }, index) => {
    const lineEntries = surnameIds.map((id) => entries[id - 1]!);
    const pinyin = linePinyin ?? lineEntries.map((entry) => entry.pinyin).join(' ');
    return {
      lineNumber: index + 1,
      hans: text,
      hant:
        lineEntries.map((entry) => entry.traditional).join('') ||
        localizer.localizeChinese(text).hant,
      pinyin: pinyin.split(' '),
      zhuyin: convertToZhuyin(pinyin).split(' '),
      surnameIds,
    };
  });
}
