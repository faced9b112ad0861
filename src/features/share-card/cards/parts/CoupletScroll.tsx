import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { VerticalText } from './VerticalText';
import { createBounds, insetBounds, type Bounds } from '../../domain/geometry';
import type { ColumnOrder } from '../../domain/verticalText';
import { PALETTES } from '../palettes';

const ROD_THICKNESS = 12;
const ROD_OVERHANG = 10;

interface CoupletScrollProps {
  text: string;
  bounds: Bounds;
  columnOrder: ColumnOrder;
}

export function CoupletScroll({ text, bounds, columnOrder }: CoupletScrollProps): ReactElement {
  const palette = PALETTES.couplet;
  const { x, y, width, height } = bounds;
  return (
    <G>
      <Rect {...bounds} fill={palette.scroll} />
      <Rect {...insetBounds(bounds, 13)} fill="none" stroke={palette.gold} strokeWidth={2} />
      {[y, y + height].map((rodY) => (
        <Rect
          key={rodY}
          x={x - ROD_OVERHANG}
          y={rodY - ROD_THICKNESS / 2}
          width={width + 2 * ROD_OVERHANG}
          height={ROD_THICKNESS}
          rx={ROD_THICKNESS / 2}
          fill={palette.gold}
        />
      ))}
      <VerticalText
        text={text}
        bounds={createBounds(x + 20, y + 32, width - 40, height - 64)}
        color={palette.title}
        columnOrder={columnOrder}
      />
    </G>
  );
}
