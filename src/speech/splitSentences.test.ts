import { splitSentences } from './splitSentences';

test('a Chinese sentence keeps its closing quotation mark', () => {
  expect(splitSentences('他说：“好。”于是改姓。', 'zh')).toEqual(['他说：“好。”', '于是改姓。']);
});

test('an English sentence can end in a short name', () => {
  expect(splitSentences('He fled to Lu. It fell in 256 BC. 曾 remained.', 'en')).toHaveLength(3);
});

test('an initial or an abbreviation ends no sentence', () => {
  expect(splitSentences('I. M. Pei (b. 1917) climbed Mt. Hua.', 'en')).toHaveLength(1);
});
