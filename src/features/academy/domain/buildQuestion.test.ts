import { removeToneMarks } from '@/catalog/pinyin';
import { getSurname, SURNAMES } from '@/catalog/surnames';
import { getCharacters } from '@/catalog/surnameText';
import { SCRIPTS } from '@/i18n/languages';
import { getSurnameId } from '@dev/getSurnameId';
import { readGeneratedAsset } from '@dev/readGeneratedAsset';

import { buildQuestion } from './buildQuestion';
import { formatReading } from './distractorIndex';
import { locateInClassic } from './locateInClassic';
import { listEligibleSurnames } from './selectRoundSurnames';
import { createRandom } from '../../../../scripts/handwriting/random';

const SEEDS = [1, 2, 3];
const TOP_100 = SURNAMES.filter(({ popRank }) => popRank !== null && popRank <= 100);
const distractorIndex = readGeneratedAsset('distractorIndex');

function buildQuestions(mode, { script = 'simplified', scope = SURNAMES, surnames = scope } = {}) {
  const eligibleSurnames = listEligibleSurnames(mode, scope);
  return SEEDS.flatMap((seed) => {
    const context = { distractorIndex, eligibleSurnames, script, random: createRandom(seed) };
    return listEligibleSurnames(mode, surnames).map((surname) =>
      buildQuestion(mode, surname, context),
    );
  });
}

function findSurnames(names) {
  return names.map((name) => getSurname(getSurnameId(name)));
}

function buildQuestionsAbout(mode, name, scope = SURNAMES) {
  return buildQuestions(mode, { scope, surnames: findSurnames(Array(5).fill(name)) });
}

function listOptions(questions) {
  return questions.flatMap(({ options }) => options.map((option) => option.hanzi ?? option));
}

function listFailingNames(questions, predicate) {
  return questions.filter((question) => !predicate(question)).map(({ surname }) => surname.hanzi);
}

function listHomographs(surname) {
  return surname.hasHomograph ? SURNAMES.filter(({ hanzi }) => hanzi === surname.hanzi) : [surname];
}

function hasReading(surname, reading) {
  return listHomographs(surname).some(({ pinyin, alternateReadings }) =>
    [pinyin, ...alternateReadings].includes(reading),
  );
}

/** For each mode, whether `option` is a valid answer. */
const ANSWER_PREDICATES = {
  recognition: (surname, option) => hasReading(option, surname.pinyin),
  pinyin: hasReading,
  chain: (surname, option) => {
    const { line, characterIndexes } = locateInClassic(surname);
    return line.hans.startsWith(option.hanzi, characterIndexes[0]);
  },
  origin: (surname, option) =>
    listHomographs(surname).some(({ originTag, otherOriginTags }) =>
      [originTag, ...otherOriginTags].includes(option),
    ),
};

describe.each(
  Object.keys(ANSWER_PREDICATES).flatMap((mode) => SCRIPTS.map((script) => [mode, script])),
)('every %s question in the %s script', (mode, script) => {
  const questions = buildQuestions(mode, { script });

  test('has exactly one correct option', () => {
    const failingNames = listFailingNames(questions, ({ surname, options, answerIndex }) =>
      options.every(
        (option, index) => ANSWER_PREDICATES[mode](surname, option) === (index === answerIndex),
      ),
    );

    expect(failingNames).toEqual([]);
  });

  test('has four options with distinct labels', () => {
    const getLabel = (option) =>
      typeof option === 'string' ? option : getCharacters(option, script);

    expect(
      listFailingNames(questions, ({ options }) => new Set(options.map(getLabel)).size === 4),
    ).toEqual([]);
  });
});

test.each(['recognition', 'chain'])('%s options have the length of the answer', (mode) => {
  const failingNames = listFailingNames(buildQuestions(mode), ({ surname, options }) =>
    options.every(({ hanzi }) => hanzi.length === surname.hanzi.length),
  );

  expect(failingNames).toEqual([]);
});

test('every pinyin option has one zhuyin syllable for each character', () => {
  const failingNames = listFailingNames(buildQuestions('pinyin'), ({ surname, options }) =>
    options.every(
      (option) =>
        formatReading(distractorIndex, option, 'zhuyin').match(/\S+/g)?.length ===
        surname.hanzi.length,
    ),
  );

  expect(failingNames).toEqual([]);
});

test.each([
  ['单', 'dān'],
  ['曾', 'céng'],
  ['仇', 'chóu'],
  ['万俟', 'wàn sì'],
])('the pinyin question for %s offers the everyday reading %s', (name, everydayReading) => {
  expect(buildQuestionsAbout('pinyin', name)[0].options).toContain(everydayReading);
});

test('a pinyin question offers the answer in another tone', () => {
  const [{ options }] = buildQuestionsAbout('pinyin', '杨');

  expect(options.filter((option) => removeToneMarks(option) === 'yang')).toHaveLength(2);
});

test('the answer is not the only pinyin option that is also offered in another tone', () => {
  const [{ options }] = buildQuestionsAbout('pinyin', '单');

  expect(options.filter((option) => removeToneMarks(option) === 'shan')).toEqual(['shàn']);
});

test.each([
  ['a historical reading that the entry mentions', '从', 'cōng'],
  ['the standard reading in Taiwan', '危', 'wéi'],
  ['a variant reading of the surname in CC-CEDICT', '巫', 'wú'],
])('%s is not a distractor', (_description, name, reading) => {
  expect(listOptions(buildQuestionsAbout('pinyin', name))).not.toContain(reading);
});

test.each([
  ['shape', '李', '季'],
  ['sound', '王', '汪'],
])('recognition questions offer a character of similar %s', (_feature, name, expectedOption) => {
  expect(listOptions(buildQuestionsAbout('recognition', name, TOP_100))).toContain(expectedOption);
});

test('a recognition question omits a character whose everyday reading is the prompt', () => {
  const questions = buildQuestionsAbout('recognition', '晏', findSurnames(['晏', '燕']));

  expect(listOptions(questions)).not.toContain('燕');
});

test.each(['recognition', 'chain'])('at least three %s options are in the study scope', (mode) => {
  const failingNames = listFailingNames(
    buildQuestions(mode, { scope: TOP_100 }),
    ({ options }) => options.filter((option) => TOP_100.includes(option)).length >= 3,
  );

  expect(failingNames).toEqual([]);
});

test.each(Object.keys(ANSWER_PREDICATES))(
  'a %s question has four options when the study scope supplies no distractor',
  (mode) => {
    const questions = SCRIPTS.flatMap((script) =>
      buildQuestions(mode, { script, scope: [], surnames: SURNAMES }),
    );

    expect(listFailingNames(questions, ({ options }) => options.length === 4)).toEqual([]);
  },
);

test('a frequent origin is a distractor more often than a rare one', () => {
  const distractors = buildQuestions('origin', { scope: TOP_100 }).flatMap(
    ({ options, answerIndex }) => options.filter((_, index) => index !== answerIndex),
  );
  const countDistractors = (tag) => distractors.filter((option) => option === tag).length;

  expect(countDistractors('ancestorName')).toBeGreaterThan(countDistractors('occupation'));
});

test('no origin question has an uncertain origin among its options', () => {
  expect(
    listFailingNames(buildQuestions('origin'), ({ options }) => !options.includes('uncertain')),
  ).toEqual([]);
});

test('the answer is equally likely at each index', () => {
  const questions = buildQuestions('recognition');

  const shares = [0, 1, 2, 3].map(
    (index) =>
      questions.filter(({ answerIndex }) => answerIndex === index).length / questions.length,
  );

  expect(shares).toEqual(Array(4).fill(expect.closeTo(0.25, 1)));
});
