import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Square } from '../../domain/geometry';
import { PALETTES } from '../palettes';

/* The paths draw the top segment of a plate of this diameter, centred on the origin. */
const DIAMETER = 1000;
const SEGMENT_COUNT = 20;
const PETAL_PATH = 'M-54 -372C-78 -428 -30 -446 0 -476C30 -446 78 -428 54 -372Z';
const INNER_PETAL_PATH = 'M-32 -374C-46 -412 -18 -426 0 -446C18 -426 46 -412 32 -374Z';
const BUD_PATH = 'M0 -386C-16 -394 -8 -410 0 -420C8 -410 16 -394 0 -386Z';

/** A blue-and-white plate with a rim of lotus petals. */
export function Plate({ area }: { area: Square }): ReactElement {
  const { title: cobalt, glaze, wash } = PALETTES.porcelain;
  return (
    <G transform={`translate(${area.centerX} ${area.centerY}) scale(${area.size / DIAMETER})`}>
      <Circle r={500} fill={glaze} stroke={cobalt} strokeWidth={5} />
      <Circle r={486} fill={cobalt} />
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <G key={index} transform={`rotate(${(360 * index) / SEGMENT_COUNT})`}>
          <Path d={PETAL_PATH} fill={glaze} />
          <Path d={INNER_PETAL_PATH} fill={wash} stroke={cobalt} strokeWidth={3} />
          <Path d={BUD_PATH} fill={cobalt} />
          <Circle cx={72} cy={-455} r={7} fill={wash} />
        </G>
      ))}
      <Circle r={378} fill={glaze} stroke={cobalt} strokeWidth={8} />
      <Circle r={361} fill="none" stroke={cobalt} strokeWidth={3} />
    </G>
  );
}
