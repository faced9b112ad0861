import { CLUSTER_COUNT, CLUSTER_DIMENSION_COUNT } from '@/features/handwriting/domain/model';

import type { Cluster, TrainedCharacter } from './encodeModel';
import { shuffleItems, type Random } from './random';

const ITERATION_COUNT = 12;

function measureSquaredDistance(first: Int32Array, second: Int32Array): number {
  let sum = 0;
  for (let dimension = 0; dimension < CLUSTER_DIMENSION_COUNT; dimension++) {
    const difference = first[dimension]! - second[dimension]!;
    sum += difference * difference;
  }
  return sum;
}

function assignCharacters(
  characters: readonly TrainedCharacter[],
  centroids: readonly Int32Array[],
): Cluster[] {
  const clusters = centroids.map((centroid): Cluster => ({ centroid, characters: [] }));
  for (const character of characters) {
    const distances = centroids.map((centroid) =>
      measureSquaredDistance(centroid, character.prototype),
    );
    clusters[distances.indexOf(Math.min(...distances))]!.characters.push(character);
  }
  return clusters;
}

function recomputeCentroid({ centroid, characters }: Cluster): Int32Array {
  if (characters.length === 0) return centroid;
  return centroid.map((_, dimension) => {
    const total = characters.reduce((sum, { prototype }) => sum + prototype[dimension]!, 0);
    return Math.round(total / characters.length);
  });
}

/** Groups `characters` by their prototypes with k-means, so that a search can skip most of them. */
export function clusterCharacters(
  characters: readonly TrainedCharacter[],
  random: Random,
): Cluster[] {
  const initialCentroids = shuffleItems(characters, random)
    .slice(0, CLUSTER_COUNT)
    .map(({ prototype }) => prototype);
  let clusters = assignCharacters(characters, initialCentroids);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    clusters = assignCharacters(characters, clusters.map(recomputeCentroid));
  }
  return clusters;
}
