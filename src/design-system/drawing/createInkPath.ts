import type { Point } from './geometry';

/** Returns a smooth SVG path: each point is the control point of a curve between two midpoints. */
export function createInkPath(points: readonly Point[]): string {
  'worklet';
  if (points.length === 0) return '';
  let path = `M${points[0]!.join(' ')}`;
  for (let index = 1; index < points.length - 1; index += 1) {
    const [x, y] = points[index]!;
    const [nextX, nextY] = points[index + 1]!;
    path += `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  }
  return `${path}L${points[points.length - 1]!.join(' ')}`;
}
