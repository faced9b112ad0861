import { getSurname } from '@/catalog/surnames';
import { createI18n } from '@/i18n/createI18n';
import { getSurnameId } from '@dev/getSurnameId';
import { readNameList } from '@dev/readNameList';

import {
  formatAttribution,
  formatFullName,
  formatReading,
  formatShareText,
  formatUnlistedName,
} from './nameText';

const list = readNameList();
const i18n = createI18n('en');

function getFullName(surname, givenName) {
  return { surname: getSurname(getSurnameId(surname)), givenName: list.names.get(givenName) };
}

test.each([
  ['曾', '乐', 'Zēng Lè'],
  ['单', '朝阳', 'Shàn Zhāoyáng'],
  ['欧阳', '乐安', 'Ōuyáng Lè’ān'],
])('%s%s is read %s', (surname, givenName, expected) => {
  expect(formatReading(getFullName(surname, givenName), { phoneticSystem: 'pinyin' })).toBe(
    expected,
  );
});

test('the reading can be in zhuyin', () => {
  expect(formatReading(getFullName('曾', '乐'), { phoneticSystem: 'zhuyin' })).toBe('ㄗㄥ ㄌㄜˋ');
});

test.each([
  ['范', '云帆', '范雲帆'],
  ['钟', '俊杰', '鍾俊傑'],
  ['陈', '万里', '陳萬里'],
  ['余', '维岳', '余維岳'],
  ['刘', '采芹', '劉采芹'],
])('the traditional form of %s%s is %s', (surname, givenName, expected) => {
  expect(formatFullName(getFullName(surname, givenName), 'traditional')).toBe(expected);
});

test.each([
  ['宝龙', '寶龍'],
  ['岳里', '岳里'],
  ['郁郁', '郁郁'],
  ['𠮷祥', '𠮷祥'],
])('the traditional form of the unlisted name %s is %s', (givenName, expected) => {
  expect(formatUnlistedName(list, givenName, 'traditional')).toBe(expected);
});

test('an English attribution translates the title of the poem', () => {
  const { citation } = list.names.get('轻舟');

  expect(formatAttribution(i18n, citation, { primaryLanguage: 'en', script: 'simplified' })).toBe(
    'Li Bai (Tang), “Leaving Baidi at Dawn”',
  );
});

test('bilingual share text has the meaning and the line in both languages', () => {
  const preferences = {
    mode: 'bilingual',
    primaryLanguage: 'en',
    script: 'simplified',
    phoneticSystem: 'pinyin',
  };

  expect(formatShareText(i18n, getFullName('陈', '思齐'), preferences).split('\n')).toEqual([
    '陈思齐 Chén Sīqí',
    '向贤者看齐',
    'Eager to match the best',
    '见贤思齐焉',
    'When you meet a worthy person, think how to equal them.',
    'Analects, Book 4',
  ]);
});

test('Chinese-only share text has no English, even in the English interface', () => {
  const preferences = {
    mode: 'zh',
    primaryLanguage: 'zh',
    script: 'traditional',
    phoneticSystem: null,
  };

  expect(formatShareText(i18n, getFullName('陈', '轻舟'), preferences).split('\n')).toEqual([
    '陳輕舟',
    '輕快地越過難關',
    '輕舟已過萬重山',
    '唐·李白〈早發白帝城〉',
  ]);
});
