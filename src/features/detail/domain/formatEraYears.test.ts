import { createI18n } from '@/i18n/createI18n';

import { formatEraYears } from './formatEraYears';

const i18n = createI18n('en');

test.each([
  ['shang', 'en', 'c. 1600–1046 BC'],
  ['qin', 'en', '221–206 BC'],
  ['qin', 'zh-Hans', '前221–前206'],
  ['westernHan', 'en', '206 BC–AD 9'],
  ['tang', 'en', '618–907'],
  ['legendary', 'en', null],
])('the years of the era %s in %s are %s', (era, language, expected) => {
  expect(formatEraYears(i18n, era, language)).toBe(expected);
});
