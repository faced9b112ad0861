import { removeToneMarks } from '@/catalog/pinyin';
import { getSurname, SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';
import { ORIGIN_TAGS, type OriginTag } from '@/catalog/vocabulary';
import type { Script } from '@/i18n/languages';

import { getDistractors, type DistractorIndex } from './distractorIndex';
import { locateInClassic } from './locateInClassic';
import { sampleItems, type Random } from './sampleItems';

const DISTRACTOR_COUNT = 3;
/** Distractors are sampled from this many of the surnames that are closest in shape or in sound. */
const SIMILAR_POOL_SIZE = 4;
/** A chain question samples its distractors from this many of the nearest surnames in the classic. */
const NEARBY_POOL_SIZE = 8;
/** An origin question prefers the origins of this many random surnames as its distractors. */
const ORIGIN_SAMPLE_SIZE = 20;
/** Limits a neighbour search, because sorting a large study scope for each question is slow. */
const NEIGHBOUR_RADIUS = 40;
/** With fewer neighbours within the radius, the search covers every candidate. */
const MIN_NEIGHBOUR_COUNT = 20;

/** Pairs of origins that can describe the same account, as when a state is granted as a fief. */
const OVERLAPPING_ORIGINS: readonly (readonly OriginTag[])[] = [
  ['state', 'fief'],
  ['state', 'residence'],
  ['fief', 'residence'],
  ['office', 'title'],
  ['office', 'occupation'],
  ['ancientClan', 'state'],
  ['ancientClan', 'ancestorName'],
  ['nonHan', 'adopted'],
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
  /** Supplies distractors, or the answer would be the only option that the user has studied. */
  eligibleSurnames: readonly Surname[];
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

/** Returns the `candidates` of the same length as `surname` that are near it in `key`, nearest first. */
function listNeighbours(
  surname: Surname,
  candidates: readonly Surname[],
  key: 'id' | 'pinyinOrder',
): Surname[] {
  const target = surname[key];
  const hasSameLength = ({ isCompound }: Surname): boolean => isCompound === surname.isCompound;
  const withinRadius = candidates
    .filter((candidate) => Math.abs(candidate[key] - target) <= NEIGHBOUR_RADIUS)
    .filter(hasSameLength);
  const neighbours =
    withinRadius.length >= MIN_NEIGHBOUR_COUNT ? withinRadius : candidates.filter(hasSameLength);
  return neighbours.sort(
    (first, second) => Math.abs(first[key] - target) - Math.abs(second[key] - target),
  );
}

/** The most similar comes first. */
function listSimilarShapes(
  surname: Surname,
  { distractorIndex, script }: QuestionContext,
): Surname[] {
  const similarIds = getDistractors(distractorIndex, surname.id).similarSurnameIds[script];
  return selectDistinctSurnames(surname, similarIds.map(getSurname), SIMILAR_POOL_SIZE);
}

function sampleSimilarSounds(
  surname: Surname,
  { eligibleSurnames, random }: QuestionContext,
): Surname[] {
  const candidates = listNeighbours(surname, eligibleSurnames, 'pinyinOrder');
  return sampleItems(selectDistinctSurnames(surname, candidates, SIMILAR_POOL_SIZE), random);
}

/** One surname of similar shape and two of similar sound. None can be read as `surname` is. */
function listConfusableSurnames(surname: Surname, context: QuestionContext): Surname[] {
  const similarShapes = listSimilarShapes(surname, context);
  const candidates = [
    ...similarShapes.slice(0, 1),
    ...sampleSimilarSounds(surname, context),
    ...similarShapes.slice(1),
  ].filter(
    ({ id }) =>
      !getDistractors(context.distractorIndex, id).dictionaryReadings.includes(surname.pinyin),
  );
  return selectDistinctSurnames(surname, candidates, DISTRACTOR_COUNT);
}

/** The everyday reading, or else another tone; then the readings of surnames of similar shape. */
function listWrongReadings(surname: Surname, context: QuestionContext): string[] {
  const { distractorIndex, random } = context;
  const sampleToneVariant = ({ id }: Surname): string[] =>
    sampleItems(getDistractors(distractorIndex, id).toneVariants, random, 1);
  const hasAnswerSyllables = (reading: string): boolean =>
    removeToneMarks(reading) === removeToneMarks(surname.pinyin);

  const { everydayReading, dictionaryReadings } = getDistractors(distractorIndex, surname.id);
  const misreadings = everydayReading === null ? sampleToneVariant(surname) : [everydayReading];
  // The options form two pairs that differ only in tone, or none: one pair would hold the answer.
  const hasTonePairs = misreadings.some(hasAnswerSyllables);
  const validReadings = [...listReadings(surname), ...dictionaryReadings];
  const otherReadings = sampleItems(listSimilarShapes(surname, context), random)
    .filter(({ pinyin }) => !hasAnswerSyllables(pinyin))
    .flatMap((other) => [other.pinyin, ...(hasTonePairs ? sampleToneVariant(other) : [])])
    .filter((reading) => !validReadings.includes(reading));
  return [...misreadings, ...otherReadings];
}

/** Excludes the two displayed lines. Uses the whole classic if too few eligible surnames remain. */
function sampleNearbySurnames(
  surname: Surname,
  { eligibleSurnames, random }: QuestionContext,
): Surname[] {
  const { line, previousLine } = locateInClassic(surname);
  const displayedText = `${previousLine?.hans ?? ''} ${line.hans}`;
  const selectPool = (surnames: readonly Surname[]): Surname[] => {
    const candidates = listNeighbours(surname, surnames, 'id').filter(
      ({ hanzi, classicIndex }) => classicIndex !== null && !displayedText.includes(hanzi),
    );
    return selectDistinctSurnames(surname, candidates, NEARBY_POOL_SIZE);
  };
  const pool = selectPool(eligibleSurnames);
  return sampleItems(pool.length >= DISTRACTOR_COUNT ? pool : selectPool(SURNAMES), random);
}

/** Excludes each origin of the surname and of its homograph. Overlapping origins come last. */
function listWrongOrigins(
  surname: Surname,
  { eligibleSurnames, random }: QuestionContext,
): OriginTag[] {
  const recordedTags = SURNAMES.filter(({ hanzi }) => hanzi === surname.hanzi).flatMap(
    ({ originTag, otherOriginTags }) => [originTag, ...otherOriginTags],
  );
  const overlappingTags = OVERLAPPING_ORIGINS.filter((pair) =>
    pair.includes(surname.originTag),
  ).flat();
  // A frequent origin must be a frequent distractor, or it would be correct whenever it is offered.
  const weightedTags = sampleItems(eligibleSurnames, random, ORIGIN_SAMPLE_SIZE).map(
    ({ originTag }) => originTag,
  );
  const wrongTags = [...weightedTags, ...sampleItems(ORIGIN_TAGS, random)].filter(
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
      const candidates = listConfusableSurnames(surname, context);
      return { mode, surname, ...buildChoices(surname, candidates, random) };
    }
    case 'pinyin': {
      const candidates = listWrongReadings(surname, context);
      return { mode, surname, ...buildChoices(surname.pinyin, candidates, random) };
    }
    case 'chain': {
      const candidates = sampleNearbySurnames(surname, context);
      return { mode, surname, ...buildChoices(surname, candidates, random) };
    }
    case 'origin': {
      const candidates = listWrongOrigins(surname, context);
      return { mode, surname, ...buildChoices(surname.originTag, candidates, random) };
    }
  }
}
