import { getSurname, SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';
import { ORIGIN_TAGS, type OriginTag } from '@/catalog/vocabulary';
import type { Script } from '@/i18n/languages';

import { getDistractors, type DistractorIndex } from './distractorIndex';
import { locateInClassic } from './locateInClassic';
import { sampleItems, type Random } from './sampleItems';

const DISTRACTOR_COUNT = 3;
/** A recognition question samples its distractors from this many of the most similar surnames. */
const SIMILAR_POOL_SIZE = 4;
/** A chain question samples its distractors from this many of the nearest surnames in the classic. */
const NEARBY_POOL_SIZE = 8;

/** Pairs of origins that can describe the same account, as when a state is granted as a fief. */
const OVERLAPPING_ORIGINS: readonly (readonly OriginTag[])[] = [
  ['state', 'fief'],
  ['state', 'residence'],
  ['fief', 'residence'],
  ['office', 'title'],
  ['office', 'occupation'],
];

interface Choices<Option> {
  options: Option[];
  answerIndex: number;
}

export type Question = { surname: Surname } & (
  | ({ mode: 'recognition' | 'chain' } & Choices<Surname>)
  | ({ mode: 'pinyin' } & Choices<string>)
  | ({ mode: 'origin' } & Choices<OriginTag>)
);
export type QuizMode = Question['mode'];

interface QuestionContext {
  distractorIndex: DistractorIndex;
  script: Script;
  random: Random;
}

/** Shuffles `answer` among the first three distinct `candidates`. */
function buildChoices<Option>(
  answer: Option,
  candidates: readonly Option[],
  random: Random,
): Choices<Option> {
  const distractors = [...new Set(candidates)].slice(0, DISTRACTOR_COUNT);
  const options = sampleItems([answer, ...distractors], random);
  return { options, answerIndex: options.indexOf(answer) };
}

function listReadings({ pinyin, alternateReadings }: Surname): string[] {
  return [pinyin, ...alternateReadings];
}

/** Returns the first `count` of `candidates` that share no reading with `answer` or each other. */
function selectDistinctSurnames(
  answer: Surname,
  candidates: readonly Surname[],
  count: number,
): Surname[] {
  const usedReadings = listReadings(answer);
  const selection: Surname[] = [];
  for (const candidate of candidates) {
    const readings = listReadings(candidate);
    if (readings.some((reading) => usedReadings.includes(reading))) continue;
    usedReadings.push(...readings);
    selection.push(candidate);
    if (selection.length === count) break;
  }
  return selection;
}

function sampleSimilarSurnames(
  surname: Surname,
  { distractorIndex, script, random }: QuestionContext,
): Surname[] {
  const similarIds = getDistractors(distractorIndex, surname.id).similarSurnameIds[script];
  const pool = selectDistinctSurnames(surname, similarIds.map(getSurname), SIMILAR_POOL_SIZE);
  return sampleItems(pool, random);
}

/** In order of preference: the everyday reading, another tone, the readings of similar surnames. */
function listWrongReadings(surname: Surname, context: QuestionContext): string[] {
  const { everydayReading, toneVariants } = getDistractors(context.distractorIndex, surname.id);
  const similarSurnames = sampleSimilarSurnames(surname, context);
  // With only one pair of options that differ in tone, the answer would always be in that pair.
  const similarReadings = similarSurnames.flatMap(({ id, pinyin }) => [
    pinyin,
    ...sampleItems(getDistractors(context.distractorIndex, id).toneVariants, context.random, 1),
  ]);
  return [
    ...(everydayReading === null ? [] : [everydayReading]),
    ...sampleItems(toneVariants, context.random, 1),
    ...similarReadings,
  ].filter((reading) => !listReadings(surname).includes(reading));
}

/** Excludes the surnames of the two lines that the question displays. */
function sampleNearbySurnames(surname: Surname, random: Random): Surname[] {
  const { line, previousLine } = locateInClassic(surname);
  const displayedIds = [...line.surnameIds, ...(previousLine?.surnameIds ?? [])];
  const candidates = SURNAMES.filter(
    ({ id, classicIndex, isCompound }) =>
      classicIndex !== null && isCompound === surname.isCompound && !displayedIds.includes(id),
  ).sort((first, second) => Math.abs(first.id - surname.id) - Math.abs(second.id - surname.id));
  return sampleItems(selectDistinctSurnames(surname, candidates, NEARBY_POOL_SIZE), random);
}

/** Excludes each origin of the surname and of its homograph. Overlapping origins come last. */
function listWrongOrigins(surname: Surname, random: Random): OriginTag[] {
  const recordedTags = SURNAMES.filter(({ hanzi }) => hanzi === surname.hanzi).flatMap(
    ({ originTag, otherOriginTags }) => [originTag, ...otherOriginTags],
  );
  const overlappingTags = OVERLAPPING_ORIGINS.filter((pair) =>
    pair.includes(surname.originTag),
  ).flat();
  const wrongTags = sampleItems(ORIGIN_TAGS, random).filter(
    (tag) => tag !== 'uncertain' && !recordedTags.includes(tag),
  );
  return [
    ...wrongTags.filter((tag) => !overlappingTags.includes(tag)),
    ...wrongTags.filter((tag) => overlappingTags.includes(tag)),
  ];
}

/** Builds four options with exactly one correct answer. `surname` must be eligible for `mode`. */
export function buildQuestion(
  mode: QuizMode,
  surname: Surname,
  context: QuestionContext,
): Question {
  const { random } = context;
  switch (mode) {
    case 'recognition': {
      const candidates = sampleSimilarSurnames(surname, context);
      return { mode, surname, ...buildChoices(surname, candidates, random) };
    }
    case 'pinyin': {
      const candidates = listWrongReadings(surname, context);
      return { mode, surname, ...buildChoices(surname.pinyin, candidates, random) };
    }
    case 'chain': {
      const candidates = sampleNearbySurnames(surname, random);
      return { mode, surname, ...buildChoices(surname, candidates, random) };
    }
    case 'origin': {
      const candidates = listWrongOrigins(surname, random);
      return { mode, surname, ...buildChoices(surname.originTag, candidates, random) };
    }
  }
}
