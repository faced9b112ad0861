import { createSpeechSteps } from './createSpeechSteps';

function listSteps(text, language) {
  return createSpeechSteps(text, language, (run) => run).map((step) => [step.language, step.text]);
}

test('each sentence is one step', () => {
  expect(listSteps('出自姒姓。源于鄫国。', 'zh')).toEqual([
    ['zh', '出自姒姓。'],
    ['zh', '源于鄫国。'],
  ]);
});

test('a character quoted in English text is a Mandarin step', () => {
  expect(listSteps('Written 鄫, later 曾.', 'en')).toEqual([
    ['en', 'Written'],
    ['zh', '鄫'],
    ['en', 'later'],
    ['zh', '曾'],
  ]);
});

test('an English step has no tone marks', () => {
  expect(listSteps('It is read zēng.', 'en')).toEqual([['en', 'It is read zeng.']]);
});
