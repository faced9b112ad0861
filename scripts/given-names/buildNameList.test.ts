import { buildNameList } from './buildNameList';
import { getHomophoneKey } from './getHomophoneKey';
import { loadNameContent } from './loadNameContent';

const content = loadNameContent('content');
const [firstName] = content.names;
const [firstCitation] = content.citations;

function addName(changes) {
  return {
    names: [
      ...content.names,
      { name: '安雪', gender: 'neutral', zh: '测试', en: 'Test', ...changes },
    ],
  };
}

function addCitation(changes) {
  return {
    citations: [
      ...content.citations,
      { ...firstCitation, line: '平安', names: ['安'], ...changes },
    ],
  };
}

test('the committed content builds one record for each name', () => {
  expect(buildNameList(content, []).names).toHaveLength(content.names.length);
});

test.each([
  ['a duplicate name', addName({ name: firstName.name }), `neutral.yaml: ${firstName.name}: `],
  ['a duplicate meaning', addName({ en: firstName.en }), 'occurs in another entry'],
  ['an unknown character', addName({ name: '爨' }), '"爨" is not in characters.yaml'],
  ['a repeated syllable', addName({ name: '安安' }), 'The syllable "ān" is repeated'],
  ['a line without the name', addCitation({ line: '山水' }), '"山水" lacks "安"'],
  ['an unknown source', addCitation({ source: '无名' }), '"无名" is not in sources.yaml'],
  ['an untranslated title', addCitation({ title: '无题' }), '"无题" is not in sources.yaml'],
  ['a second citation of a name', addCitation(firstCitation), 'already has a citation'],
  ['a line that converts differently from the name', { traditionalOverrides: {} }, 'lacks "岳"'],
  ['too few citations', { citations: [] }, 'Expected at least 400, found 0'],
])('%s is rejected', (_description, changes, expectedMessage) => {
  expect(() => buildNameList({ ...content, ...changes }, [])).toThrow(expectedMessage);
});

test('homophone keys merge tones, retroflex initials and nasal finals', () => {
  expect(getHomophoneKey('shěng jīng')).toBe(getHomophoneKey('sen jin'));
});

test('homophone keys keep an and ang apart', () => {
  expect(getHomophoneKey('yáng')).not.toBe(getHomophoneKey('yán'));
});
