import { splitFontRuns } from './fontRuns';

test('English quotation marks keep the Latin font', () => {
  expect(splitFontRuns('the “Chen’s”', 'simplified')).toEqual([
    { text: 'the “Chen’s”', subset: 'latin' },
  ]);
});

test('quotation marks around characters take the Chinese font', () => {
  expect(splitFontRuns('“陈”字', 'simplified')).toEqual([{ text: '“陈”字', subset: 'simplified' }]);
});

test('mixed text is split by font', () => {
  expect(splitFontRuns('陳 Chén', 'traditional')).toEqual([
    { text: '陳', subset: 'traditional' },
    { text: ' Chén', subset: 'latin' },
  ]);
});

test('a character that the TC fonts lack takes the SC font', () => {
  expect(splitFontRuns('簡體陈', 'traditional')).toEqual([
    { text: '簡體', subset: 'traditional' },
    { text: '陈', subset: 'simplified' },
  ]);
});
