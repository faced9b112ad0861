import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { BORDER_GAP, DoubleBorder } from './DoubleBorder';
import { getGridBounds, getSquareBounds, insetBounds, type Square } from '../../domain/geometry';

interface GuideGridProps {
  cells: readonly Square[];
  color: string;
  fill?: string;
}

function createOutlinePath(cell: Square): string {
  const { x, y, width, height } = getSquareBounds(cell);
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function createGuidePath(cell: Square): string {
  const { centerX, centerY, size } = cell;
  const { x, y } = getSquareBounds(cell);
  const diagonals = `M${x} ${y}l${size} ${size}M${x + size} ${y}l${-size} ${size}`;
  return `${diagonals}M${centerX} ${y}v${size}M${x} ${centerY}h${size}`;
}

/** Calligraphy practice cells with 米-shaped guide lines. */
export function GuideGrid({ cells, color, fill }: GuideGridProps): ReactElement {
  return (
    <G fill="none" stroke={color}>
      <DoubleBorder
        bounds={insetBounds(getGridBounds(cells), -BORDER_GAP)}
        color={color}
        fill={fill}
      />
      <Path
        d={cells.map(createGuidePath).join('')}
        strokeWidth={1.5}
        strokeDasharray="8 8"
        strokeOpacity={0.35}
      />
      <Path d={cells.map(createOutlinePath).join('')} strokeWidth={2} />
    </G>
  );
}
