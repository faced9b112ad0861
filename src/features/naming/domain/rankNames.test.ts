import { getSurname, SURNAMES } from '@/catalog/surnames';
import { ELEMENTS } from '@/catalog/vocabulary';
import { getSurnameId } from '@dev/getSurnameId';
import { readNameList } from '@dev/readNameList';

import { createNameFilter, DEFAULT_CRITERIA } from './criteria';
import { rankNames } from './rankNames';
import { PAGE_SIZE, selectCandidates } from './selectCandidates';

const list = readNameList();

function rankForSurname(surname, changes = {}) {
  return rankNames(list, getSurname(getSurnameId(surname)), { ...DEFAULT_CRITERIA, ...changes });
}

function listHanzi(surname, changes = {}) {
  return rankForSurname(surname, changes).map(({ hanzi }) => hanzi);
}

test('each combination of gender, element and length fills a page for each surname', () => {
  // Leaving a criterion unset only adds names, so the fully specified combinations suffice.
  const combinations = ['masculine', 'feminine'].flatMap((gender) =>
    ELEMENTS.flatMap((element) =>
      [1, 2].map((givenNameLength) => {
        const criteria = { ...DEFAULT_CRITERIA, gender, element, givenNameLength };
        return { criteria, names: [...list.names.values()].filter(createNameFilter(criteria)) };
      }),
    ),
  );

  const failingCombinations = SURNAMES.flatMap((surname) => {
    const acceptedNames = new Set(rankNames(list, surname, DEFAULT_CRITERIA));
    return combinations
      .filter(({ names }) => names.filter((name) => acceptedNames.has(name)).length < PAGE_SIZE)
      .map(({ criteria }) => ({ surname: surname.hanzi, criteria }));
  });

  expect(failingCombinations).toEqual([]);
});

test.each([
  ['杨', '伟', 'a homophone'],
  ['杨', '玮', 'a homophone in other characters'],
  ['杨', '伟宸', 'a homophone as a prefix'],
  ['欧阳', '伟', 'a homophone after a compound'],
  ['吴', '德昭', 'a negated quality'],
  ['贾', '正', 'a negated quality'],
  ['梅', '大成', 'a negated quality in second position'],
  ['杜', '桐', 'the sound of an ailment'],
  ['史', '优', 'the sound of an everyday word'],
  ['李', '渊', 'the name of a famous person'],
  ['林', '琳', 'a repeated syllable'],
  ['陈', '思成', 'a nearly repeated syllable'],
  ['司马', '思远', 'a repeated first syllable'],
  ['董', '卓', 'a notorious namesake'],
  ['秦', '慧', 'the sound of a notorious namesake'],
])('%s is never offered %s, which is %s', (surname, givenName) => {
  expect(list.names.has(givenName)).toBe(true);
  expect(listHanzi(surname)).not.toContain(givenName);
});

test.each([
  ['史', '悠然', 'only starts like an everyday word'],
  ['李', '媛', 'only sounds like the name of a famous person'],
])('%s is offered %s, which %s', (surname, givenName) => {
  expect(listHanzi(surname)).toContain(givenName);
});

test('most names on the first page of a third-tone surname have two characters', () => {
  const candidates = selectCandidates(rankForSurname('李'), 1);

  expect(candidates.filter(({ hanzi }) => hanzi.length === 2).length).toBeGreaterThan(15);
});

test.each([...'国永德家世宗昌学传继祖兴庆建广'])(
  'the common generation character %s has at least three names',
  (generationText) => {
    const meetsCriteria = createNameFilter({ ...DEFAULT_CRITERIA, generationText });

    expect([...list.names.values()].filter(meetsCriteria).length).toBeGreaterThanOrEqual(3);
  },
);

test('no name on the first page puts a third tone after a third-tone surname', () => {
  const candidates = selectCandidates(rankForSurname('李'), 1);

  expect(candidates.filter(({ syllables }) => syllables[0].tone === 3)).toEqual([]);
});

test('surnames with the same reading get different first pages', () => {
  expect(listHanzi('张').slice(0, PAGE_SIZE)).not.toEqual(listHanzi('章').slice(0, PAGE_SIZE));
});

test('a gender includes neutral names and excludes the other gender', () => {
  const genders = rankForSurname('陈', { gender: 'feminine' }).map(({ gender }) => gender);

  expect(new Set(genders)).toEqual(new Set(['feminine', 'neutral']));
});

test('an element matches either character', () => {
  expect(listHanzi('卢', { element: 'water' })).toEqual(expect.arrayContaining(['雨桐', '思源']));
});

test.each([
  ['simplified', '云', '云'],
  ['traditional', '雲', '云'],
  ['a variant form', '峯', '峰'],
  ['punctuated', ' 「雲」。', '云'],
  ['a Kangxi radical', '\u2F42', '文'],
])('the generation character can be %s', (_description, generationText, expected) => {
  const names = listHanzi('陈', { generationText });

  expect(names).not.toEqual([]);
  expect(names).toEqual(listHanzi('陈').filter((hanzi) => hanzi.includes(expected)));
});

test('the generation character can be fixed in second position', () => {
  const names = listHanzi('陈', { generationText: '文', generationIndex: 1 });

  expect(new Set(names.map((hanzi) => hanzi[1]))).toEqual(new Set('文'));
});

test.each(['yun', 'ㄩㄣˊ', '🙂', '[(*'])(
  'text without a character (%s) filters nothing',
  (text) => {
    expect(listHanzi('陈', { generationText: text, avoidedText: text })).toEqual(listHanzi('陈'));
  },
);

test('avoided characters can mix scripts and separators', () => {
  expect(listHanzi('陈', { avoidedText: '明、華, 乐' })).toEqual(
    listHanzi('陈').filter((hanzi) => !/[明华乐]/.test(hanzi)),
  );
});

test('no character occurs twice on a page', () => {
  const characters = selectCandidates(rankForSurname('王'), 1).flatMap(({ hanzi }) => [...hanzi]);

  expect(characters).toEqual([...new Set(characters)]);
});

test('a page is full when each name shares the generation character', () => {
  expect(selectCandidates(rankForSurname('卢', { generationText: '清' }), 1)).toHaveLength(
    PAGE_SIZE,
  );
});

test('a further page keeps the order of the first', () => {
  const names = rankForSurname('王');

  expect(selectCandidates(names, 2).slice(0, PAGE_SIZE)).toEqual(selectCandidates(names, 1));
});

test('paging reaches each matching name exactly once', () => {
  const names = rankForSurname('王');

  const candidates = selectCandidates(names, Math.ceil(names.length / PAGE_SIZE));

  expect(candidates.map(({ hanzi }) => hanzi).sort()).toEqual(listHanzi('王').sort());
});
