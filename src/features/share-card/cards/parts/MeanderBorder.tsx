import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { insetBounds, type Bounds } from '../../domain/geometry';

const BAND_WIDTH = 27;
const RULE_GAP = 9;

/** Returns a row of square spirals from the origin along the x axis. */
function createBandPath(length: number): string {
  const motifCount = Math.round(length / (BAND_WIDTH + RULE_GAP));
  const stepX = length / motifCount / 4;
  const stepY = BAND_WIDTH / 3;
  const spiral = `v${-3 * stepY}h${3 * stepX}v${3 * stepY}h${-2 * stepX}v${-2 * stepY}h${stepX}v${stepY}`;
  return Array.from(
    { length: motifCount },
    (_, index) => `M${4 * stepX * index} ${BAND_WIDTH}${spiral}`,
  ).join('');
}

/** A key-fret border (回纹) just inside `bounds`. */
export function MeanderBorder({ bounds, color }: { bounds: Bounds; color: string }): ReactElement {
  const { x, y, width, height } = insetBounds(bounds, RULE_GAP);
  const sides = [
    { transform: `translate(${x} ${y})`, length: width },
    { transform: `translate(${x + width} ${y}) rotate(90)`, length: height },
    { transform: `translate(${x + width} ${y + height}) rotate(180)`, length: width },
    { transform: `translate(${x} ${y + height}) rotate(270)`, length: height },
  ];
  return (
    <G fill="none" stroke={color} strokeWidth={2.5}>
      <Rect {...bounds} />
      <Rect {...insetBounds(bounds, BAND_WIDTH + 2 * RULE_GAP)} />
      {sides.map(({ transform, length }) => (
        <Path key={transform} d={createBandPath(length - BAND_WIDTH)} transform={transform} />
      ))}
    </G>
  );
}
