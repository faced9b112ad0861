import { pinyin, polyphonic } from 'pinyin-pro';

import { SURNAMES } from '@/catalog/surnames';

import { createHomophoneSubstituter, getSpokenSurname } from './homophones';

function substituteInEntry(surname, text, figureNames = []) {
  return createHomophoneSubstituter({ surname, figureNames })(text);
}

test.each(['曾', '单', '仇', '查', '区', '朴', '解', '万俟', '尉迟', '单于'])(
  'the spoken text of %s has only the surname reading',
  (hanzi) => {
    const surname = SURNAMES.find((candidate) => candidate.hanzi === hanzi);

    expect(polyphonic(getSpokenSurname(hanzi)).join(' ')).toBe(surname.pinyin);
  },
);

test('only a surname without a homophone keeps its everyday reading', () => {
  const getEverydayReading = (text) => [...text].map((character) => pinyin(character)).join(' ');

  const misreadSurnames = SURNAMES.filter(
    (surname) => getEverydayReading(getSpokenSurname(surname.hanzi)) !== surname.pinyin,
  );

  expect(misreadSurnames.map(({ hanzi }) => hanzi)).toEqual(['那', '哈', '揣', '喇']);
});

test.each([
  ['仇', '求'],
  ['仇姓', '求姓'],
  ['仇氏', '求氏'],
  ['以仇为氏', '以求为氏'],
  ['改姓仇。', '改姓求。'],
])('in its own entry, %s is spoken as %s', (text, expectedText) => {
  expect(substituteInEntry('仇', text)).toBe(expectedText);
});

test('the name of a figure gets the surname reading', () => {
  expect(substituteInEntry('仇', '仇英为父报仇', ['仇英'])).toBe('求英为父报仇');
});

test('another entry’s surname gets its reading before 姓', () => {
  expect(substituteInEntry('裘', '出自仇姓')).toBe('出自求姓');
});

test('a compound gets its reading in any context', () => {
  expect(substituteInEntry('李', '尉迟恭')).toBe(`${getSpokenSurname('尉迟')}恭`);
});

test.each([
  ['曾', '此姓曾经很常见'],
  ['单', '写法简单'],
  ['钟', '改为单姓'],
  ['李', '原来都姓王'],
  ['李', '那时还姓王'],
  ['李', '四个种姓'],
  ['李', '主要姓氏'],
  ['李', '丞相姓王'],
])('in the entry %s, the everyday word in %s is unchanged', (surname, text) => {
  expect(substituteInEntry(surname, text)).toBe(text);
});

test('a pinyin syllable is spoken as a character', () => {
  expect(substituteInEntry('曾', '不读 céng')).toBe('不读 层');
});
