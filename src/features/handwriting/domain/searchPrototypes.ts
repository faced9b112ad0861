import { projectFeatures } from './features';
import {
  CLUSTER_COUNT,
  CLUSTER_DIMENSION_COUNT,
  EMBEDDING_SIZE,
  type RecognizerModel,
} from './model';

export interface Neighbor {
  readonly index: number;
  /** Summed over the dimensions that were compared so far. */
  squaredDistance: number;
}

const PROBED_CLUSTER_COUNT = 110;

/** Each stage extends the distances to `endDimension` and keeps the nearest characters. */
const SEARCH_STAGES = [
  { startDimension: 0, endDimension: 16, survivorCount: 600 },
  { startDimension: 16, endDimension: 36, survivorCount: 200 },
  { startDimension: 36, endDimension: EMBEDDING_SIZE, survivorCount: 150 },
];

const CLUSTER_STAGE = {
  startDimension: 0,
  endDimension: CLUSTER_DIMENSION_COUNT,
  survivorCount: PROBED_CLUSTER_COUNT,
};

/** Adds one stage's dimensions to the distances of `neighbors`, in place, and returns the nearest. */
function refineNeighbors(
  neighbors: readonly Neighbor[],
  vectors: Int8Array,
  embedding: Int32Array,
  { startDimension, endDimension, survivorCount }: typeof CLUSTER_STAGE,
): Neighbor[] {
  const distances = neighbors.map((neighbor) => {
    const offset = neighbor.index * EMBEDDING_SIZE;
    let { squaredDistance } = neighbor;
    for (let dimension = startDimension; dimension < endDimension; dimension++) {
      const difference = vectors[offset + dimension]! - embedding[dimension]!;
      squaredDistance += difference * difference;
    }
    neighbor.squaredDistance = squaredDistance;
    return squaredDistance;
  });
  // A typed array sorts natively, which is much faster without a JIT than calling a comparator.
  const maxDistance = new Int32Array(distances).sort()[survivorCount - 1] ?? Infinity;
  return neighbors.filter((neighbor) => neighbor.squaredDistance <= maxDistance);
}

/** Coarse-to-fine search for the characters whose prototypes are nearest to `features`, unsorted. */
export function searchPrototypes(model: RecognizerModel, features: Float32Array): Neighbor[] {
  const { featureMean, clusterCentroids, clusterOffsets } = model;
  const centeredFeatures = features.map((value, index) => value - featureMean[index]!);
  const embedding = projectFeatures(model.projection, centeredFeatures);

  const clusters = Array.from({ length: CLUSTER_COUNT }, (_, index) => ({
    index,
    squaredDistance: 0,
  }));
  let neighbors: Neighbor[] = [];
  for (const cluster of refineNeighbors(clusters, clusterCentroids, embedding, CLUSTER_STAGE)) {
    const endIndex = clusterOffsets[cluster.index + 1]!;
    for (let index = clusterOffsets[cluster.index]!; index < endIndex; index++) {
      neighbors.push({ index, squaredDistance: 0 });
    }
  }
  for (const stage of SEARCH_STAGES) {
    neighbors = refineNeighbors(neighbors, model.prototypes, embedding, stage);
  }
  return neighbors;
}
