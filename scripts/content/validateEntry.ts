import { countCharacters } from '@/user-data/records';

import type { Entry } from './entrySchema';

export interface FieldError {
  field: string;
  message: string;
}

type Distribution = Entry['distribution'][number];

const TOP_100_MIN_ORIGIN_LENGTH = 200;
const TOP_100_MIN_FIGURE_COUNT = 6;

function* validateIdentity(entry: Entry): Generator<FieldError> {
  const characterCount = countCharacters(entry.hanzi);
  if (countCharacters(entry.traditional) !== characterCount) {
    yield { field: 'traditional', message: `Expected ${characterCount} character(s)` };
  }
  if (entry.pinyin.split(' ').length !== characterCount) {
    yield { field: 'pinyin', message: `Expected ${characterCount} syllable(s)` };
  }
  if (entry.alternateReadings.includes(entry.pinyin)) {
    yield { field: 'alternateReadings', message: `Duplicates pinyin "${entry.pinyin}"` };
  }
}

function* validateFigures(entry: Entry): Generator<FieldError> {
  const forms = [entry.hanzi, entry.traditional, ...entry.variantForms];
  for (const [index, { name }] of entry.figures.entries()) {
    if (!forms.some((form) => name.zh.startsWith(form))) {
      yield {
        field: `figures.${index}.name.zh`,
        message: `"${name.zh}" does not start with the surname "${entry.hanzi}"`,
      };
    }
  }
}

function* validateShares(distribution: Distribution, field: string): Generator<FieldError> {
  const groups = distribution.provinceGroups;
  const top = groups.find(({ tier }) => tier === 'top');
  const main = groups.find(({ tier }) => tier === 'main');
  const secondary = groups.find(({ tier }) => tier === 'secondary');
  const primary = main ?? top;

  if (new Set(groups.map(({ tier }) => tier)).size !== groups.length) {
    yield { field, message: 'A tier occurs more than once' };
  }
  if (distribution.period === 'origin' && groups.some(({ share }) => share !== null)) {
    yield { field, message: 'Period "origin" cannot have a share' };
  }
  if (top && main && !top.provinces.every((code) => main.provinces.includes(code))) {
    yield { field, message: 'Tier "main" must include every province of tier "top"' };
  }
  if (top?.share && main?.share && top.share > main.share) {
    yield { field, message: `Share of "top" (${top.share}) exceeds "main" (${main.share})` };
  }
  if (secondary?.provinces.some((code) => primary?.provinces.includes(code))) {
    yield { field, message: 'Tier "secondary" repeats a province of a higher tier' };
  }
  if ((primary?.share ?? 0) + (secondary?.share ?? 0) > 1) {
    yield { field, message: 'The shares sum to more than 1' };
  }
}

function* validateCouplets(entry: Entry): Generator<FieldError> {
  for (const [index, { firstLine, secondLine }] of entry.couplets.entries()) {
    if (countCharacters(firstLine) !== countCharacters(secondLine)) {
      yield { field: `couplets.${index}`, message: 'firstLine and secondLine differ in length' };
    }
  }
}

function* validateSources(entry: Entry, sourceIds: ReadonlySet<string>): Generator<FieldError> {
  for (const sourceId of entry.sources.filter((id) => !sourceIds.has(id))) {
    yield { field: 'sources', message: `Unknown source id "${sourceId}"` };
  }
  for (const [index, { source }] of entry.distribution.entries()) {
    if (!entry.sources.includes(source)) {
      yield { field: `distribution.${index}.source`, message: `"${source}" is not in sources` };
    }
  }
  if (entry.population && !entry.sources.includes(entry.population.source)) {
    yield { field: 'population.source', message: `"${entry.population.source}" is not in sources` };
  }
}

function* validateUniqueItems(entry: Entry): Generator<FieldError> {
  const keysByField = {
    spellings: entry.spellings.map(({ text }) => text),
    commanderies: entry.commanderies.map(({ name }) => name),
    halls: entry.halls.map(({ name }) => name),
    figures: entry.figures.map(({ name }) => name.zh),
    distribution: entry.distribution.map(({ period }): string => period),
    sources: entry.sources,
  };
  for (const [field, keys] of Object.entries(keysByField)) {
    const duplicate = keys.find((key, index) => keys.indexOf(key) !== index);
    if (duplicate) yield { field, message: `"${duplicate}" occurs more than once` };
  }
}

function* validateDepth(entry: Entry): Generator<FieldError> {
  if (entry.popRank === null || entry.popRank > 100) return;
  if (countCharacters(entry.origins.map(({ zh }) => zh).join('')) < TOP_100_MIN_ORIGIN_LENGTH) {
    yield {
      field: 'origins',
      message: `A top-100 entry requires at least ${TOP_100_MIN_ORIGIN_LENGTH} characters`,
    };
  }
  if (entry.figures.length < TOP_100_MIN_FIGURE_COUNT) {
    yield {
      field: 'figures',
      message: `A top-100 entry requires at least ${TOP_100_MIN_FIGURE_COUNT} figures`,
    };
  }
}

function* validateOverrides({
  traditionalOverrides = {},
  ...fields
}: Entry): Generator<FieldError> {
  const entryText = JSON.stringify(fields);
  for (const [simplified, traditional] of Object.entries(traditionalOverrides)) {
    const field = `traditionalOverrides.${simplified}`;
    if (countCharacters(simplified) !== countCharacters(traditional)) {
      yield { field, message: `"${traditional}" has a different length` };
    }
    if (!entryText.includes(simplified)) {
      yield { field, message: `"${simplified}" does not occur in the entry` };
    }
  }
}

/** Checks the rules that relate several fields of one entry. */
export function validateEntry(entry: Entry, sourceIds: ReadonlySet<string>): FieldError[] {
  return [
    ...validateIdentity(entry),
    ...validateFigures(entry),
    ...entry.distribution.flatMap((distribution, index) => [
      ...validateShares(distribution, `distribution.${index}.provinceGroups`),
    ]),
    ...validateCouplets(entry),
    ...validateSources(entry, sourceIds),
    ...validateUniqueItems(entry),
    ...validateDepth(entry),
    ...validateOverrides(entry),
  ];
}
