import type { Surname } from './types';
import { POPULATION_BANDS } from './vocabulary';

const UNRANKED = Number.MAX_SAFE_INTEGER;

/** Most populous first. Surnames without a rank or a count come last in their band, by id. */
export function compareByPopulation(first: Surname, second: Surname): number {
  return (
    POPULATION_BANDS.indexOf(first.popBand) - POPULATION_BANDS.indexOf(second.popBand) ||
    (first.popRank ?? UNRANKED) - (second.popRank ?? UNRANKED) ||
    (second.popCount ?? 0) - (first.popCount ?? 0) ||
    first.id - second.id
  );
}
