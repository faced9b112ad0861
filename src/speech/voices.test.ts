import { selectVoice } from './voices';

function createVoice(languageTag, quality = 'normal') {
  return { id: `${languageTag}-${quality}`, name: null, languageTag, quality };
}

test.each(['zh', 'zh-CN', 'zh_TW', 'cmn', 'cmn-CN'])('%s is a Mandarin voice', (languageTag) => {
  expect(selectVoice([createVoice(languageTag)], 'zh', null)).toBeDefined();
});

test.each(['yue', 'yue-HK', 'zh-HK', 'zh-Hant-MO', 'en-GB'])(
  '%s is not a Mandarin voice',
  (languageTag) => {
    expect(selectVoice([createVoice(languageTag)], 'zh', null)).toBeUndefined();
  },
);

test('the default is the best voice of the preferred region', () => {
  const voices = [
    createVoice('zh-TW', 'enhanced'),
    createVoice('zh-CN'),
    createVoice('zh-CN', 'enhanced'),
  ];

  expect(selectVoice(voices, 'zh', null).id).toBe('zh-CN-enhanced');
});

test('a novelty voice is not the default', () => {
  expect(selectVoice([createVoice('en-US', 'low'), createVoice('en-AU')], 'en', null).id).toBe(
    'en-AU-normal',
  );
});

test('the default replaces a chosen voice that was uninstalled', () => {
  expect(selectVoice([createVoice('zh-CN')], 'zh', 'uninstalled').id).toBe('zh-CN-normal');
});
