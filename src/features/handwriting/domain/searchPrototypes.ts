import { projectFeatures } from './features';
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

const PROBED_CLUSTER_COUNT = 110;

/** Each stage extends the distances to `endDimension` and keeps the nearest characters. */
const SEARCH_STAGES = [
  { startDimension: 0, endDimension: 16, retainedCount: 600 },
  { startDimension: 16, endDimension: 36, retainedCount: 200 },
  { startDimension: 36, endDimension: EMBEDDING_SIZE, retainedCount: 150 },
];

const CLUSTER_STAGE = {
  startDimension: 0,
  endDimension: CLUSTER_DIMENSION_COUNT,
  retainedCount: PROBED_CLUSTER_COUNT,
};

/** Adds one stage's dimensions to the distances of `neighbours`, in place, and returns the nearest. */
function refineNeighbours(
  neighbours: readonly Neighbour[],
  vectors: Int8Array,
  embedding: Int32Array,
  { startDimension, endDimension, retainedCount }: typeof CLUSTER_STAGE,
): Neighbour[] {
  const distances = neighbours.map((neighbour) => {
    const offset = neighbour.index * EMBEDDING_SIZE;
    let { squaredDistance } = neighbour;
    for (let dimension = startDimension; dimension < endDimension; dimension++) {
      const difference = vectors[offset + dimension]! - embedding[dimension]!;
      squaredDistance += difference * difference;
    }
    neighbour.squaredDistance = squaredDistance;
    return squaredDistance;
  });
  // A typed array sorts natively, which is much faster without a JIT than calling a comparator.
  const maxDistance = new Int32Array(distances).sort()[retainedCount - 1] ?? Infinity;
  return neighbours.filter((neighbour) => neighbour.squaredDistance <= maxDistance);
}

/** Coarse-to-fine search for the characters whose prototypes are nearest to `features`, unsorted. */
export function searchPrototypes(model: RecognizerModel, features: Float32Array): Neighbour[] {
  const { featureMean, clusterCentroids, clusterOffsets } = model;
  const centeredFeatures = features.map((value, index) => value - featureMean[index]!);
  const embedding = projectFeatures(model.projection, centeredFeatures);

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
  for (const stage of SEARCH_STAGES) {
    neighbours = refineNeighbours(neighbours, model.prototypes, embedding, stage);
  }
  return neighbours;
}
