import { getSurname, SURNAMES } from '@/catalog/surnames';
import { createI18n } from '@/i18n/createI18n';
import { getSurnameId } from '@dev/getSurnameId';
import { readDetailById } from '@dev/readDetail';

import { createCardContent } from './cardContent';

const i18n = createI18n('en');
const CHEN = getSurname(getSurnameId('陈'));
const COUPLET = {
  firstLine: { hans: '一二，三四', hant: '一二，三四' },
  secondLine: { hans: '五六，七八', hant: '五六，七八' },
  en: 'Translation.',
  provenance: 'traditional',
};

function createContent({ surname = CHEN, detail = {}, preferences = {}, familySpelling = '' }) {
  return createCardContent({
    i18n,
    surname,
    detail: { ...readDetailById(surname.id), ...detail },
    glyphs: [],
    preferences: {
      script: 'simplified',
      mode: 'bilingual',
      primaryLanguage: 'en',
      phoneticSystem: 'pinyin',
      ...preferences,
    },
    familySpelling,
  });
}

function listTexts(lines) {
  return lines.map(({ text }) => text);
}

test.each([
  ['bilingual', ['以国为氏', 'Named after an ancient state']],
  ['zh', ['以国为氏']],
  ['en', ['Named after an ancient state']],
])('the %s reading mode selects the languages', (mode, expectedTexts) => {
  expect(listTexts(createContent({ preferences: { mode } }).origin)).toEqual(expectedTexts);
});

test('the traditional script applies to names, messages and the stroke count', () => {
  expect(createContent({ preferences: { script: 'traditional', mode: 'zh' } })).toMatchObject({
    plaque: '潁川堂',
    bookTitle: '陳氏源流',
    strokeCount: [{ text: '共 10 畫' }],
  });
});

test.each([
  ['pinyin', 'Chén'],
  ['zhuyin', 'ㄔㄣˊ'],
  [null, '陈氏'],
])('the title for the phonetic system %s is %s', (phoneticSystem, expectedText) => {
  expect(createContent({ preferences: { phoneticSystem } }).title.text).toBe(expectedText);
});

test.each([
  ['Tjhin', false],
  ['Trần', false],
  ['진', true],
])('needsSystemFont for the spelling %s is %s', (familySpelling, needsSystemFont) => {
  expect(createContent({ familySpelling }).title).toMatchObject({ needsSystemFont });
});

test('a typed spelling is not converted to the script', () => {
  const { title } = createContent({
    familySpelling: '陈家',
    preferences: { script: 'traditional' },
  });

  expect(title.text).toBe('陈家');
});

test('regional spellings that would wrap are omitted', () => {
  const spellings = ['Au Yeung', 'Ou-yang', 'Âu Dương', 'Au Yong', 'Au Yeong'].map((text) => ({
    text,
  }));

  expect(listTexts(createContent({ detail: { spellings } }).spellings)).toEqual([
    'Au Yeung · Ou-yang · Âu Dương · Au Yong',
  ]);
});

test('a sparse entry gets no invented facts', () => {
  const content = createContent({
    surname: { ...CHEN, classicIndex: null, popRank: null },
    detail: { clanNames: [], spellings: [], population: null },
  });

  expect(content).toMatchObject({
    plaque: '陈氏',
    commandery: null,
    spellings: null,
    classicIndex: null,
    populationRank: null,
  });
});

test.each([
  ['王', 'China’s most common surname (2013)'],
  ['陈', 'China’s 5th most common surname (2013)'],
])('the population rank of %s is "%s"', (hanzi, expectedText) => {
  const { populationRank } = createContent({ surname: getSurname(getSurnameId(hanzi)) });

  expect(populationRank[1].text).toBe(expectedText);
});

test.each([
  ['traditional', ['Translation.']],
  ['composed', ['Translation.', '— Written for Xingyuan']],
  ['general', ['Translation.', '— A general hall couplet']],
])('a %s couplet has the notes %j', (provenance, expectedTexts) => {
  const { couplet } = createContent({ detail: { couplets: [{ ...COUPLET, provenance }] } });

  expect(listTexts(couplet.notes)).toEqual(expectedTexts);
});

test('a couplet translation that cannot fit is omitted', () => {
  const { couplet } = createContent({
    detail: { couplets: [{ ...COUPLET, en: 'a'.repeat(250) }] },
  });

  expect(couplet.notes).toEqual([]);
});

test('couplet lines have no punctuation', () => {
  expect(createContent({ detail: { couplets: [COUPLET] } }).couplet).toMatchObject({
    firstLine: '一二三四',
    secondLine: '五六七八',
  });
});

test('no entry has a missing message or value', () => {
  const invalidSurnames = SURNAMES.filter((surname) =>
    /undefined|\{\{|"card\./.test(JSON.stringify(createContent({ surname }))),
  );

  expect(invalidSurnames).toEqual([]);
});
