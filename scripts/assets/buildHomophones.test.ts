import { buildHomophones } from './buildHomophones';

function getSpokenText(hanzi, pinyin, corpus = '') {
  return buildHomophones([{ hanzi, pinyin }], corpus).bySurname[hanzi];
}

test('the homophone is the most frequent one in the corpus', () => {
  expect(getSpokenText('仇', 'qiú', '球求求')).toBe('求');
});

test('a character with one reading is preferred to a more frequent polyphone', () => {
  expect(getSpokenText('单', 'shàn', '扇扇善')).toBe('善');
});

test('a character subject to tone sandhi is never a homophone', () => {
  expect(getSpokenText('衣', 'yī', '一一医')).toBe('医');
});

test('a surname with one reading has no substitution', () => {
  expect(getSpokenText('陈', 'chén')).toBeUndefined();
});

test('a compound keeps its unambiguous character', () => {
  expect(getSpokenText('尉迟', 'yù chí', '玉')).toBe('玉迟');
});

test('a surname with its everyday reading is not irregular', () => {
  const surnames = [
    { hanzi: '石', pinyin: 'shí' },
    { hanzi: '曾', pinyin: 'zēng' },
  ];

  expect(buildHomophones(surnames, '').irregularSurnames).toEqual(['曾']);
});

test('a pinyin syllable inside Chinese text gets a homophone', () => {
  expect(buildHomophones([], '不读 céng。Read zēng.').bySyllable).toEqual({ céng: '层' });
});
