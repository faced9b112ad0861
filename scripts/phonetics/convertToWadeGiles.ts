import { removeToneMarks } from '@/catalog/pinyin';

import { parseSyllable } from './parseSyllable';

// Each table lists only what differs from pinyin.

// prettier-ignore
const SYLLABLES: Record<string, string> = {
  zi: 'tzu', ci: "tz'u", si: 'ssu', e: 'o', ge: 'ko', ke: "k'o", he: 'ho', er: 'erh',
  yi: 'i', ye: 'yeh', you: 'yu', yan: 'yen', yong: 'yung',
  yu: 'yü', yue: 'yüeh', yuan: 'yüan', yun: 'yün',
  gui: 'kuei', kui: "k'uei", guo: 'kuo', kuo: "k'uo", huo: 'huo', shuo: 'shuo',
};

// prettier-ignore
const INITIALS: Record<string, string> = {
  b: 'p', p: "p'", d: 't', t: "t'", g: 'k', k: "k'", j: 'ch', q: "ch'", x: 'hs',
  zh: 'ch', ch: "ch'", r: 'j', z: 'ts', c: "ts'",
};

// prettier-ignore
const FINALS: Record<string, string> = {
  '': 'ih', ong: 'ung', ie: 'ieh', iou: 'iu', ian: 'ien', iong: 'iung',
  uo: 'o', uei: 'ui', uen: 'un', üe: 'üeh',
};

function convertSyllable(syllable: string): string {
  const spelling = removeToneMarks(syllable);
  const { initial, final } = parseSyllable(syllable);
  if (SYLLABLES[spelling] !== undefined) return SYLLABLES[spelling];
  return initial === '' ? spelling : `${INITIALS[initial] ?? initial}${FINALS[final] ?? final}`;
}

export function convertToWadeGiles(pinyin: string): string {
  const text = pinyin.split(' ').map(convertSyllable).join('-');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
