import type { Surname } from './types';
import { POPULATION_BANDS } from './vocabulary';

const UNRANKED = Number.MAX_SAFE_INTEGER;

/** Most populous first. An unranked surname follows the ranked ones of its band, in order of id. */
export function compareByPopulation(first: Surname, second: Surname): number {
  return (
    POPULATION_BANDS.indexOf(first.popBand) - POPULATION_BANDS.indexOf(second.popBand) ||
    (first.popRank ?? UNRANKED) - (second.popRank ?? UNRANKED) ||
    first.id - second.id
  );
}
