import { removeToneMarks } from '@/catalog/pinyin';
import { getSurname, SURNAMES } from '@/catalog/surnames';
import { getCharacters } from '@/catalog/surnameText';
import { SCRIPTS } from '@/i18n/languages';
import { getSurnameId } from '@dev/getSurnameId';
import { readGeneratedAsset } from '@dev/readGeneratedAsset';

import { buildQuestion } from './buildQuestion';
import { getZhuyin } from './distractorIndex';
import { locateInClassic } from './locateInClassic';
import { listEligibleSurnames } from './selectRoundSurnames';
import { createRandom } from '../../../../scripts/handwriting/random';

const SEEDS = [1, 2, 3];
const distractorIndex = readGeneratedAsset('distractorIndex');

function buildQuestions(mode, script = 'simplified', surnames = SURNAMES) {
  return SEEDS.flatMap((seed) => {
    const context = { distractorIndex, script, random: createRandom(seed) };
    return listEligibleSurnames(mode, surnames).map((surname) =>
      buildQuestion(mode, surname, context),
    );
  });
}

function buildQuestionsAbout(mode, name) {
  return buildQuestions(mode, 'simplified', [getSurname(getSurnameId(name))]);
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
  const questions = buildQuestions(mode, script);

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
      (option) => getZhuyin(distractorIndex, option).match(/\S+/g)?.length === surname.hanzi.length,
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

test('a historical reading that the entry mentions is not a distractor', () => {
  const options = buildQuestionsAbout('pinyin', '从').flatMap((question) => question.options);

  expect(options).not.toContain('cōng');
});

test('recognition questions offer a character of similar shape', () => {
  const options = buildQuestionsAbout('recognition', '李').flatMap((question) => question.options);

  expect(options.map(({ hanzi }) => hanzi)).toContain('季');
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
