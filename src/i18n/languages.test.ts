import { selectUiLanguage } from './languages';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['en-HK'], 'en'],
  [['fr-FR', 'zh-SG'], 'zh-Hans'],
  [['fr-FR'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectUiLanguage(languageTags)).toBe(expectedLanguage);
});
