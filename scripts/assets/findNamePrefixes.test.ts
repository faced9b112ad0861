import { findNamePrefixes } from './findNamePrefixes';

test('only a person whom the English text names is found', () => {
  const paragraph = { hans: '仇牧为君报仇而死。', en: 'Qiu Mu died avenging his lord.' };

  expect(findNamePrefixes({ hanzi: '仇', pinyin: 'qiú' }, [paragraph])).toEqual(['仇牧']);
});

test('an everyday word that sounds like a name is excluded', () => {
  const paragraph = { hans: '曾鲸曾经作画。', en: 'Zeng Jing once painted.' };

  expect(findNamePrefixes({ hanzi: '曾', pinyin: 'zēng' }, [paragraph])).toEqual(['曾鲸']);
});
