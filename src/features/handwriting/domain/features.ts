import {
  interpolatePoint,
  measureDistance,
  type Polyline,
  type Vector,
} from '@/design-system/drawing/geometry';

const GRID_SIZE = 9;
const ORIENTATION_COUNT = 4;
const SAMPLE_SPACING = 0.05;

export const FEATURE_COUNT = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;

function convertToGridCoordinate(coordinate: number): number {
  return Math.min(1, Math.max(0, coordinate + 0.5)) * (GRID_SIZE - 1);
}

/** Distributes `amount` bilinearly over the four cells around `point` in one orientation plane. */
function accumulatePoint(
  features: Float32Array,
  plane: number,
  point: Vector,
  amount: number,
): void {
  const gridX = convertToGridCoordinate(point.x);
  const gridY = convertToGridCoordinate(point.y);
  const column = Math.min(GRID_SIZE - 2, Math.floor(gridX));
  const row = Math.min(GRID_SIZE - 2, Math.floor(gridY));
  const rightShare = gridX - column;
  const lowerAmount = amount * (gridY - row);
  const upperAmount = amount - lowerAmount;
  const index = (plane * GRID_SIZE + row) * GRID_SIZE + column;
  features[index]! += upperAmount * (1 - rightShare);
  features[index + 1]! += upperAmount * rightShare;
  features[index + GRID_SIZE]! += lowerAmount * (1 - rightShare);
  features[index + GRID_SIZE + 1]! += lowerAmount * rightShare;
}

/** Distributes a segment's length over the two planes nearest to its undirected orientation. */
function accumulateSegment(
  features: Float32Array,
  start: Vector,
  end: Vector,
  weight: number,
): void {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const orientation = (angle / Math.PI + 1) * ORIENTATION_COUNT;
  const plane = Math.floor(orientation) % ORIENTATION_COUNT;
  const nextPlane = (plane + 1) % ORIENTATION_COUNT;
  const nextPlaneShare = orientation % 1;
  const length = measureDistance(start, end);
  const sampleCount = Math.ceil(length / SAMPLE_SPACING);
  const amount = (weight * length) / sampleCount;
  for (let index = 0; index < sampleCount; index++) {
    const point = interpolatePoint(start, end, (index + 0.5) / sampleCount);
    accumulatePoint(features, plane, point, amount * (1 - nextPlaneShare));
    accumulatePoint(features, nextPlane, point, amount * nextPlaneShare);
  }
}

/**
 * Returns a unit vector: the square root of the share of ink in each grid cell and orientation.
 * Each segment of the normalised `strokes` is weighted by its element of `inkProbabilities`.
 */
export function extractFeatures(
  strokes: readonly Polyline[],
  inkProbabilities: readonly number[],
): Float32Array {
  const features = new Float32Array(FEATURE_COUNT);
  let segmentIndex = 0;
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index++) {
      accumulateSegment(
        features,
        stroke[index - 1]!,
        stroke[index]!,
        inkProbabilities[segmentIndex++]!,
      );
    }
  }
  const totalLength = features.reduce((sum, value) => sum + value, 0);
  return features.map((value) => Math.sqrt(value / totalLength));
}

/** Multiplies the row-major matrix `projection` by `features`, of which about half are zero. */
export function projectFeatures(projection: Float32Array, features: Float32Array): Float32Array {
  const columns = [...features.keys()].filter((column) => features[column] !== 0);
  const columnCount = columns.length;
  const product = new Float32Array(projection.length / FEATURE_COUNT);
  for (let row = 0; row < product.length; row++) {
    const weights = projection.subarray(row * FEATURE_COUNT);
    let sum = 0;
    for (let index = 0; index < columnCount; index++) {
      const column = columns[index]!;
      sum += weights[column]! * features[column]!;
    }
    product[row] = sum;
  }
  return product;
}

/** Projects `features`, centres the result and rounds it to the integers that prototypes use. */
export function embedFeatures(
  { projection, embeddingMean }: { projection: Float32Array; embeddingMean: Float32Array },
  features: Float32Array,
): Int32Array {
  return Int32Array.from(projectFeatures(projection, features), (value, dimension) =>
    Math.round(value - embeddingMean[dimension]!),
  );
}
