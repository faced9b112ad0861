import type { GivenName, NameList, SyllableSound } from './types';

const SCORES = {
  /** Level tones (1, 2) and oblique tones (3, 4) both occur. */
  mixedToneClasses: 1,
  levelFinalTone: 0.5,
  uniformTone: -2,
  /** Tone sandhi changes the first of the two. */
  adjacentThirdTones: -3,
  adjacentFourthTones: -1,
  adjacentEqualInitials: -1.5,
  adjacentEqualFinals: -1.5,
};

function hasLevelTone({ tone }: SyllableSound): boolean {
  return tone <= 2;
}

function scoreAdjacentSyllables(first: SyllableSound, second: SyllableSound): number {
  let score = 0;
  if (first.tone === 3 && second.tone === 3) score += SCORES.adjacentThirdTones;
  if (first.tone === 4 && second.tone === 4) score += SCORES.adjacentFourthTones;
  if (first.initial !== '' && first.initial === second.initial)
    score += SCORES.adjacentEqualInitials;
  if (first.final === second.final) score += SCORES.adjacentEqualFinals;
  return score;
}

/** Scores the syllables of a full name. A higher score is easier to say. */
export function scoreSound(syllables: readonly SyllableSound[]): number {
  let score = 0;
  let hasUniformTone = true;
  let hasMixedToneClasses = false;
  for (let index = 1; index < syllables.length; index += 1) {
    const previous = syllables[index - 1]!;
    const current = syllables[index]!;
    score += scoreAdjacentSyllables(previous, current);
    hasUniformTone &&= previous.tone === current.tone;
    hasMixedToneClasses ||= hasLevelTone(previous) !== hasLevelTone(current);
  }
  if (hasUniformTone) score += SCORES.uniformTone;
  if (hasMixedToneClasses) score += SCORES.mixedToneClasses;
  if (hasLevelTone(syllables.at(-1)!)) score += SCORES.levelFinalTone;
  return score;
}

/** Returns the remainder of each of `sounds` that starts with the syllables `prefix`. */
function listRemainders(sounds: readonly string[], prefix: string): string[] {
  const start = `${prefix} `;
  return sounds
    .filter((sound) => sound.startsWith(start))
    .map((sound) => sound.slice(start.length));
}

/**
 * Returns a predicate that rejects a given name when it repeats a syllable of the surname, or when
 * the full name sounds like an excluded word or a notorious namesake.
 */
export function createSoundFilter(
  surnameSyllables: readonly SyllableSound[],
  list: NameList,
): (name: Pick<GivenName, 'syllables' | 'homophoneKey'>) => boolean {
  const surnameKeys = surnameSyllables.map(({ homophoneKey }) => homophoneKey);
  const excludedNames = new Set(listRemainders(list.excludedFullNames, surnameKeys.join(' ')));
  // A word can start at either syllable of a compound: 欧阳伟 contains the sound of 阳痿.
  const excludedPrefixes = new Set(
    surnameKeys.flatMap((_key, index) =>
      listRemainders(list.excludedPrefixes, surnameKeys.slice(index).join(' ')),
    ),
  );

  return ({ syllables, homophoneKey }) =>
    !excludedNames.has(homophoneKey) &&
    !excludedPrefixes.has(homophoneKey) &&
    !excludedPrefixes.has(syllables[0]!.homophoneKey) &&
    !syllables.some((syllable) => surnameKeys.includes(syllable.homophoneKey));
}
