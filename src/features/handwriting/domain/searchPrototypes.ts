import { embedFeatures } from './features';
import {
  CLUSTER_COUNT,
  CLUSTER_DIMENSION_COUNT,
  EMBEDDING_SIZE,
  type RecognizerModel,
} from './model';

export interface Neighbour {
  readonly index: number;
  /** Summed over the dimensions that were compared so far. */
  squaredDistance: number;
}

/** A stage compares a multiple of four dimensions and keeps the `retainedCount` nearest vectors. */
interface SearchStage {
  readonly startDimension: number;
  readonly endDimension: number;
  readonly retainedCount: number;
}

const CLUSTER_STAGE: SearchStage = {
  startDimension: 0,
  endDimension: CLUSTER_DIMENSION_COUNT,
  retainedCount: 110,
};

const CHARACTER_STAGES: readonly SearchStage[] = [
  { startDimension: 0, endDimension: 16, retainedCount: 600 },
  { startDimension: 16, endDimension: 36, retainedCount: 200 },
  { startDimension: 36, endDimension: EMBEDDING_SIZE, retainedCount: 150 },
];

/**
 * Adds four dimensions, from `startDimension`, to the distances of `neighbours`. This is the
 * innermost loop of a lookup, and unrolling it halves its array reads.
 */
function accumulateDistances(
  neighbours: readonly Neighbour[],
  vectors: Int8Array,
  embedding: Int32Array,
  startDimension: number,
): void {
  const [query0, query1, query2, query3] = embedding.subarray(startDimension);
  for (let index = 0; index < neighbours.length; index++) {
    const neighbour = neighbours[index]!;
    const offset = neighbour.index * EMBEDDING_SIZE + startDimension;
    const delta0 = vectors[offset]! - query0!;
    const delta1 = vectors[offset + 1]! - query1!;
    const delta2 = vectors[offset + 2]! - query2!;
    const delta3 = vectors[offset + 3]! - query3!;
    neighbour.squaredDistance +=
      delta0 * delta0 + delta1 * delta1 + delta2 * delta2 + delta3 * delta3;
  }
}

/** Adds one stage's dimensions to the distances of `neighbours`, in place, and returns the nearest. */
function refineNeighbours(
  neighbours: readonly Neighbour[],
  vectors: Int8Array,
  embedding: Int32Array,
  { startDimension, endDimension, retainedCount }: SearchStage,
): Neighbour[] {
  for (let dimension = startDimension; dimension < endDimension; dimension += 4) {
    accumulateDistances(neighbours, vectors, embedding, dimension);
  }
  // A typed array sorts natively, which is much faster without a JIT than calling a comparator.
  const distances = new Int32Array(neighbours.map((neighbour) => neighbour.squaredDistance));
  const maxDistance = distances.sort()[retainedCount - 1] ?? Infinity;
  return neighbours.filter((neighbour) => neighbour.squaredDistance <= maxDistance);
}

/** Coarse-to-fine search for the characters whose prototypes are nearest to `features`, unsorted. */
export function searchPrototypes(model: RecognizerModel, features: Float32Array): Neighbour[] {
  const { clusterCentroids, clusterOffsets } = model;
  const embedding = embedFeatures(model, features);

  const clusters = Array.from({ length: CLUSTER_COUNT }, (_, index) => ({
    index,
    squaredDistance: 0,
  }));
  let neighbours: Neighbour[] = [];
  for (const cluster of refineNeighbours(clusters, clusterCentroids, embedding, CLUSTER_STAGE)) {
    const endIndex = clusterOffsets[cluster.index + 1]!;
    for (let index = clusterOffsets[cluster.index]!; index < endIndex; index++) {
      neighbours.push({ index, squaredDistance: 0 });
    }
  }
  for (const stage of CHARACTER_STAGES) {
    neighbours = refineNeighbours(neighbours, model.prototypes, embedding, stage);
  }
  return neighbours;
}
