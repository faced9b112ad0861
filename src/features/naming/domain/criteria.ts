import type { FiveElement } from '@/catalog/vocabulary';

import type { Gender, GivenName, NameCharacter } from './types';

/** The values of the Naming form. `null` and empty text accept each name. */
export interface NameCriteria {
  /** Neutral names match both values. */
  gender: Exclude<Gender, 'neutral'> | null;
  element: FiveElement | null;
  givenNameLength: 1 | 2 | null;
  /** As typed. Its first Han character is the generation character. */
  generationText: string;
  /** The index of the generation character in the given name. */
  generationIndex: 0 | 1 | null;
  /** As typed. Each of its Han characters is avoided. */
  avoidedText: string;
}

export const DEFAULT_CRITERIA: NameCriteria = {
  gender: null,
  element: null,
  givenNameLength: null,
  generationText: '',
  generationIndex: null,
  avoidedText: '',
};

export type CriteriaError = 'noCharacter' | 'multipleCharacters' | 'generationAvoided';

/** NFKC maps compatibility ideographs and radicals, which pasted text may contain, to characters. */
export function extractHanCharacters(text: string): string[] {
  return text.normalize('NFKC').match(/\p{Script=Han}/gu) ?? [];
}

export function validateGenerationText({ generationText }: NameCriteria): CriteriaError | null {
  const characterCount = extractHanCharacters(generationText).length;
  if (characterCount > 1) return 'multipleCharacters';
  return characterCount === 0 && generationText.trim() !== '' ? 'noCharacter' : null;
}

export function validateAvoidedText(criteria: NameCriteria): CriteriaError | null {
  const avoidedCharacters = extractHanCharacters(criteria.avoidedText);
  const [generationCharacter] = extractHanCharacters(criteria.generationText);
  if (generationCharacter && avoidedCharacters.includes(generationCharacter)) {
    return 'generationAvoided';
  }
  return avoidedCharacters.length === 0 && criteria.avoidedText.trim() !== ''
    ? 'noCharacter'
    : null;
}

function isWrittenAs({ hans, hant, variants }: NameCharacter, form: string): boolean {
  return form === hans || form === hant || variants.includes(form);
}

export function createNameFilter(criteria: NameCriteria): (name: GivenName) => boolean {
  const { gender, element, givenNameLength, generationIndex } = criteria;
  const [generationCharacter = ''] = extractHanCharacters(criteria.generationText);
  const avoidedCharacters = [...new Set(extractHanCharacters(criteria.avoidedText))];

  const isGenerationCharacter = (character: NameCharacter, index: number): boolean =>
    (generationIndex === null || index === generationIndex) &&
    isWrittenAs(character, generationCharacter);
  const isAvoided = (character: NameCharacter): boolean =>
    avoidedCharacters.some((form) => isWrittenAs(character, form));

  return (name) =>
    (gender === null || name.gender === gender || name.gender === 'neutral') &&
    (givenNameLength === null || name.characters.length === givenNameLength) &&
    (element === null || name.characters.some((character) => character.element === element)) &&
    (generationCharacter === '' || name.characters.some(isGenerationCharacter)) &&
    !name.characters.some(isAvoided);
}

/** Counts the criteria that are set among those behind the Options button. */
export function countActiveOptions(criteria: NameCriteria): number {
  const { element, givenNameLength, generationText, avoidedText } = criteria;
  return [element, givenNameLength, generationText.trim(), avoidedText.trim()].filter(Boolean)
    .length;
}
