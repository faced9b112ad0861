import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { CARD_SIZES, type CardRatio } from '../../domain/cardFormats';
import { PALETTES } from '../palettes';

const SPINE_WIDTH = 124;
const THREAD_WIDTH = 6;
/** The holes of a four-hole binding, as fractions of the height. */
const HOLE_POSITIONS = [0.1, 0.38, 0.62, 0.9];

/** The stitched spine, which is on the right of a traditional book. */
export function BookSpine({ ratio }: { ratio: CardRatio }): ReactElement {
  const { spine, text: thread } = PALETTES.book;
  const { width, height } = CARD_SIZES[ratio];
  const threadX = width - SPINE_WIDTH;
  const holeYs = HOLE_POSITIONS.map((position) => position * height);
  const stitchPath = holeYs.map((holeY) => `M${threadX} ${holeY}H${width}`).join('');
  return (
    <G>
      <Rect x={threadX} width={SPINE_WIDTH} height={height} fill={spine} />
      <Path d={`M${threadX} 0V${height}${stitchPath}`} stroke={thread} strokeWidth={THREAD_WIDTH} />
      {holeYs.map((holeY) => (
        <Circle key={holeY} cx={threadX} cy={holeY} r={THREAD_WIDTH} fill={spine} />
      ))}
    </G>
  );
}
