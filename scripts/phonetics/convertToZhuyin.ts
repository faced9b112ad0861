import { NEUTRAL_TONE } from '@/catalog/pinyin';

import { parseSyllable } from './parseSyllable';

// prettier-ignore
const INITIALS: Record<string, string> = {
  '': '', b: 'ㄅ', p: 'ㄆ', m: 'ㄇ', f: 'ㄈ', d: 'ㄉ', t: 'ㄊ', n: 'ㄋ', l: 'ㄌ', g: 'ㄍ', k: 'ㄎ',
  h: 'ㄏ', j: 'ㄐ', q: 'ㄑ', x: 'ㄒ', zh: 'ㄓ', ch: 'ㄔ', sh: 'ㄕ', r: 'ㄖ', z: 'ㄗ', c: 'ㄘ', s: 'ㄙ',
};

// prettier-ignore
const FINALS: Record<string, string> = {
  '': '', a: 'ㄚ', o: 'ㄛ', e: 'ㄜ', ai: 'ㄞ', ei: 'ㄟ', ao: 'ㄠ', ou: 'ㄡ', an: 'ㄢ', en: 'ㄣ',
  ang: 'ㄤ', eng: 'ㄥ', er: 'ㄦ', ong: 'ㄨㄥ',
  i: 'ㄧ', ia: 'ㄧㄚ', ie: 'ㄧㄝ', iao: 'ㄧㄠ', iou: 'ㄧㄡ', ian: 'ㄧㄢ', in: 'ㄧㄣ', iang: 'ㄧㄤ',
  ing: 'ㄧㄥ', iong: 'ㄩㄥ',
  u: 'ㄨ', ua: 'ㄨㄚ', uo: 'ㄨㄛ', uai: 'ㄨㄞ', uei: 'ㄨㄟ', uan: 'ㄨㄢ', uen: 'ㄨㄣ', uang: 'ㄨㄤ',
  ueng: 'ㄨㄥ',
  ü: 'ㄩ', üe: 'ㄩㄝ', üan: 'ㄩㄢ', ün: 'ㄩㄣ',
};

const TONE_MARKS = ['', 'ˊ', 'ˇ', 'ˋ'];

function convertSyllable(syllable: string): string {
  const { initial, final, tone } = parseSyllable(syllable);
  if (FINALS[final] === undefined) throw new Error(`"${syllable}" is not a pinyin syllable`);
  const symbols = `${INITIALS[initial]}${FINALS[final]}`;
  return tone === NEUTRAL_TONE ? `˙${symbols}` : `${symbols}${TONE_MARKS[tone - 1]}`;
}

export function convertToZhuyin(pinyin: string): string {
  return pinyin.split(' ').map(convertSyllable).join(' ');
}
