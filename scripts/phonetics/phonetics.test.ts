import { convertToWadeGiles } from './convertToWadeGiles';
import { convertToZhuyin } from './convertToZhuyin';

const CASES = [
  ['chén', 'ㄔㄣˊ', "Ch'en"],
  ['zēng', 'ㄗㄥ', 'Tseng'],
  ['xiè', 'ㄒㄧㄝˋ', 'Hsieh'],
  ['xú', 'ㄒㄩˊ', 'Hsü'],
  ['lǚ', 'ㄌㄩˇ', 'Lü'],
  ['liú', 'ㄌㄧㄡˊ', 'Liu'],
  ['cuī', 'ㄘㄨㄟ', "Ts'ui"],
  ['sūn', 'ㄙㄨㄣ', 'Sun'],
  ['shí', 'ㄕˊ', 'Shih'],
  ['yuán', 'ㄩㄢˊ', 'Yüan'],
  ['yún', 'ㄩㄣˊ', 'Yün'],
  ['yè', 'ㄧㄝˋ', 'Yeh'],
  ['yǐn', 'ㄧㄣˇ', 'Yin'],
  ['wú', 'ㄨˊ', 'Wu'],
  ['wēng', 'ㄨㄥ', 'Weng'],
  ['xióng', 'ㄒㄩㄥˊ', 'Hsiung'],
  ['luó', 'ㄌㄨㄛˊ', 'Lo'],
  ['guō', 'ㄍㄨㄛ', 'Kuo'],
  ['hé', 'ㄏㄜˊ', 'Ho'],
  ['sī mǎ', 'ㄙ ㄇㄚˇ', 'Ssu-ma'],
].map(([pinyin, zhuyin, wadeGiles]) => ({ pinyin, zhuyin, wadeGiles }));

test.each(CASES)('$pinyin in zhuyin is $zhuyin', ({ pinyin, zhuyin }) => {
  expect(convertToZhuyin(pinyin)).toBe(zhuyin);
});

test.each(CASES)('$pinyin in Wade-Giles is $wadeGiles', ({ pinyin, wadeGiles }) => {
  expect(convertToWadeGiles(pinyin)).toBe(wadeGiles);
});

test('an invalid syllable is rejected', () => {
  expect(() => convertToZhuyin('chéng1')).toThrow('"chéng1" is not a pinyin syllable');
});
