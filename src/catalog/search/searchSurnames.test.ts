import * as fc from 'fast-check';

import { readGeneratedAsset } from '@dev/readGeneratedAsset';

import { SURNAMES } from '../surnames';
import { searchSurnames } from './searchSurnames';

const index = readGeneratedAsset('searchIndex');

function listResultNames(query) {
  const { exactMatches, prefixMatches } = searchSurnames(index, query);
  return [...exactMatches, ...prefixMatches].map(({ surname }) => surname.hanzi);
}

test.each([
  ['陈', '陈', 1],
  ['陳', '陈', 1],
  ['歐陽', '欧阳', 1],
  ['欧陽', '欧阳', 1],
  ['欧', '欧', 1],
  ['陈姓', '陈', 1],
  ['陳氏', '陈', 1],
  ['鍾', '钟', 1],
  ['锺', '钟', 1],
  ['於', '於', 1],
  ['于', '于', 1],
  ['zhang', '张', 1],
  ['ZHANG', '张', 1],
  ['zhāng', '张', 1],
  ['zhang1', '张', 1],
  ['zhàng', '张', 1],
  ['ｚｈａｎｇ', '张', 1],
  [' zhang ', '张', 1],
  ['li', '李', 1],
  ['ouyang', '欧阳', 1],
  ['ou yang', '欧阳', 1],
  ['Ou-Yang', '欧阳', 1],
  ['lv', '吕', 1],
  ['lü', '吕', 1],
  ['lǚ', '吕', 1],
  ['lu:', '吕', 1],
  ['lyu', '吕', 1],
  ['lu', '吕', 5],
  ['zeng', '曾', 1],
  ['shan', '单', 2],
  ['qiu', '仇', 3],
  ['yuchi', '尉迟', 1],
  ['moqi', '万俟', 1],
  ['wan', '万', 3],
  ['ㄔㄣˊ', '陈', 1],
  ['ㄗㄥ', '曾', 1],
  ['Ng', '吴', 3],
  ['Ng', '黄', 3],
  ['Ng', '伍', 5],
  ['Wong', '王', 2],
  ['Wong', '黄', 2],
  ['Lee', '李', 1],
  ['Chan', '陈', 3],
  ['Tan', '陈', 5],
  ['Teoh', '张', 2],
  ['Hsieh', '谢', 1],
  ["Ch'en", '陈', 1],
  ['Tsai', '蔡', 1],
  ['Cheung', '张', 1],
  ['Lim', '林', 1],
  ['Nguyen', '阮', 1],
  ['Trần', '陈', 1],
  ['Kim', '金', 1],
  ['Szeto', '司徒', 1],
  ['plum', '李', 3],
  ['forest', '林', 2],
  ['horse', '马', 1],
  ['颍川堂', '陈', 3],
  ['隴西', '李', 2],
  ['姓陈', '陈', 1],
  ['堂川潁', '陈', 1],
  ['xv', '徐', 1],
  ['Hsü', '徐', 1],
  ['ou1yang2', '欧阳', 1],
  ['Ch’en', '陈', 1],
  ['陈。', '陈', 1],
  ['Đặng', '邓', 1],
  ['家', '家', 1],
  ['（陈）', '陈', 1],
  ['chen?', '陈', 1],
  ['弓长张', '张', 1],
  ['立早章', '章', 1],
  ['김', '金', 1],
  ['한', '韩', 1],
  ['濮阳', '濮阳', 1],
  ['long', '龙', 1],
  ['颖川堂', '陈', 1],
  ['宏農', '杨', 1],
  ['Yingchuan', '陈', 1],
  ['Sanhuai Tang', '王', 1],
])('%j finds %s within the first %i results', (query, expectedName, maxRank) => {
  expect(listResultNames(query).slice(0, maxRank)).toContain(expectedName);
});

test.each([
  ['王小明', ['王']],
  ['歐陽娜娜', ['欧阳']],
  ['老王', ['王']],
  ['阿李', ['李']],
  ['阿姓', ['阿']],
  ['免贵姓王', ['王']],
  ['王姓来源', ['王']],
  ['太原郭氏', ['郭']],
  ['Chen (陈)', ['陈']],
  ['九牧传芳', ['林']],
  ['남궁민', ['南宫']],
  ['Michelle Yeoh', ['杨']],
  ['Wong Kar-wai', ['王', '黄', '汪']],
  ['Mr. Goh Weiming', ['吴']],
  ['the Yeoh family', ['杨']],
  ['Forest Yeoh', ['杨']],
])('the name in %j matches only %j', (query, expectedNames) => {
  expect(listResultNames(query)).toEqual(expectedNames);
});

test('a compound of two words is found in a full name', () => {
  expect(listResultNames('Bobby Au Yeung')).toContain('欧阳');
});

test.each([
  ['transposed', 'zhnag', '张'],
  ['missing', 'dragn', '龙'],
  ['repeated', 'wangg', '王'],
  ['wrong', 'Nguyem', '阮'],
])('a %s letter in %j is corrected', (_kind, query, expectedName) => {
  expect(listResultNames(query)[0]).toBe(expectedName);
});

test('a query with a match is not corrected', () => {
  expect(listResultNames('zang')).not.toContain('张');
});

test('a syllable does not match the start of a hall name', () => {
  expect(listResultNames('ying')).not.toContain('陈');
});

test('spellings that start with the query precede meanings', () => {
  const kinds = searchSurnames(index, 'the').prefixMatches.map(({ term }) => term.kind);

  expect(kinds.lastIndexOf('spelling')).toBe(kinds.indexOf('meaning') - 1);
});

test.each(['hanzi', 'traditional', 'pinyin', 'zhuyin'])(
  'each surname is an exact match of its own %s',
  (field) => {
    const missedSurnames = SURNAMES.filter(
      (surname) =>
        !searchSurnames(index, surname[field]).exactMatches.some(
          (match) => match.surname === surname,
        ),
    );
    expect(missedSurnames).toEqual([]);
  },
);

test('a query does not match the end of a spelling', () => {
  expect(listResultNames('Ng')).not.toContain('张');
});

test('exact matches are ordered by population', () => {
  expect(listResultNames('Ng').slice(0, 3)).toEqual(['黄', '吴', '伍']);
});

test.each([
  ['欧阳', ['欧阳']],
  ['欧', ['欧']],
  ['阳', ['阳']],
])('in characters, %s matches only the whole surname', (query, expectedNames) => {
  expect(listResultNames(query)).toEqual(expectedNames);
});

test('compounds that start with the query are suggested', () => {
  expect(searchSurnames(index, '歐').compoundSuggestions.map(({ hanzi }) => hanzi)).toEqual([
    '欧阳',
  ]);
});

test('a simplified form that two entries share finds both', () => {
  expect(searchSurnames(index, '后').exactMatches.map(({ surname }) => surname.id)).toEqual([
    398, 480,
  ]);
});

test.each([
  ['blank', '   '],
  ['10,000-character', 'zhang'.repeat(2000)],
  ['emoji', '😀🐉'],
  ['regular expression', '.*'],
  ['unbalanced bracket', '([a-z'],
  ['prototype key', '__proto__'],
])('a %s query has no results', (_name, query) => {
  expect(listResultNames(query)).toEqual([]);
});

test('no query lists a surname twice', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.stringMatching(/^[a-z]{1,3}$/), fc.string({ unit: 'binary' })),
      (query) => {
        const { exactMatches, prefixMatches } = searchSurnames(index, query);
        const ids = [...exactMatches, ...prefixMatches].map(({ surname }) => surname.id);
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
    { seed: 967 },
  );
});
