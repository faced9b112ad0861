/** A square matrix as a list of rows. */
export type Matrix = Float64Array[];

/** The share of the mean within-class variance that is added to every direction. */
const SHRINKAGE = 0.5;
const JACOBI_SWEEP_COUNT = 10;

export function createMatrix(size: number): Matrix {
  return Array.from({ length: size }, () => new Float64Array(size));
}

/** Adds the outer product of `sample - mean` with itself to `scatter`. */
export function accumulateScatter(scatter: Matrix, sample: Float32Array, mean: Float32Array): void {
  const deviation = sample.map((value, index) => value - mean[index]!);
  scatter.forEach((row, rowIndex) => {
    const factor = deviation[rowIndex]!;
    for (let column = 0; column < row.length; column++) row[column]! += factor * deviation[column]!;
  });
}

function transposeMatrix(matrix: Matrix): Matrix {
  return matrix.map((row, rowIndex) => row.map((_, column) => matrix[column]![rowIndex]!));
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return left.map((row) =>
    row.map((_, column) =>
      row.reduce((sum, value, index) => sum + value * right[index]![column]!, 0),
    ),
  );
}

/** A Givens rotation in the plane of two coordinates. */
interface Rotation {
  readonly first: number;
  readonly second: number;
  readonly cosine: number;
  readonly sine: number;
}

function rotateRows(matrix: Matrix, { first, second, cosine, sine }: Rotation): void {
  const firstRow = matrix[first]!;
  const secondRow = matrix[second]!;
  for (let column = 0; column < firstRow.length; column++) {
    const value = firstRow[column]!;
    firstRow[column] = cosine * value - sine * secondRow[column]!;
    secondRow[column] = sine * value + cosine * secondRow[column]!;
  }
}

function rotateColumns(matrix: Matrix, { first, second, cosine, sine }: Rotation): void {
  for (const row of matrix) {
    const value = row[first]!;
    row[first] = cosine * value - sine * row[second]!;
    row[second] = sine * value + cosine * row[second]!;
  }
}

/** Returns the eigenpairs of a symmetric matrix, largest first, by the cyclic Jacobi method. */
function computeEigenpairs(symmetricMatrix: Matrix): { value: number; vector: Float64Array }[] {
  const matrix = symmetricMatrix.map((row) => row.slice());
  const vectors = matrix.map((row, rowIndex) =>
    row.map((_, column) => Number(column === rowIndex)),
  );
  for (let sweep = 0; sweep < JACOBI_SWEEP_COUNT; sweep++) {
    for (let first = 0; first < matrix.length; first++) {
      for (let second = first + 1; second < matrix.length; second++) {
        const offDiagonal = matrix[first]![second]!;
        if (Math.abs(offDiagonal) < Number.EPSILON) continue;
        const diagonalDifference = matrix[second]![second]! - matrix[first]![first]!;
        const angle = Math.atan((2 * offDiagonal) / diagonalDifference) / 2;
        const rotation = { first, second, cosine: Math.cos(angle), sine: Math.sin(angle) };
        rotateRows(matrix, rotation);
        rotateColumns(matrix, rotation);
        rotateRows(vectors, rotation);
      }
    }
  }
  return vectors
    .map((vector, index) => ({ value: matrix[index]![index]!, vector }))
    .sort((first, second) => second.value - first.value);
}

/**
 * Linear discriminant analysis: returns, as rows, the directions that whiten `withinScatter`,
 * ordered by decreasing variance in `betweenScatter`.
 */
export function computeDiscriminants(withinScatter: Matrix, betweenScatter: Matrix): Matrix {
  const trace = withinScatter.reduce((sum, row, index) => sum + row[index]!, 0);
  const ridge = (SHRINKAGE * trace) / withinScatter.length;
  const whitening = computeEigenpairs(withinScatter).map(({ value, vector }) =>
    vector.map((component) => component / Math.sqrt(value + ridge)),
  );
  const whitenedScatter = multiplyMatrices(
    multiplyMatrices(whitening, betweenScatter),
    transposeMatrix(whitening),
  );
  const rotation = computeEigenpairs(whitenedScatter).map(({ vector }) => vector);
  return multiplyMatrices(rotation, whitening);
}
