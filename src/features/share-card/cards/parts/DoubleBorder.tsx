import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { insetBounds, type Bounds } from '../../domain/geometry';

export const BORDER_GAP = 11;

interface DoubleBorderProps {
  bounds: Bounds;
  color: string;
  fill?: string;
}

/** A thick rule around a thin one, as on a woodblock-printed page. */
export function DoubleBorder({ bounds, color, fill = 'none' }: DoubleBorderProps): ReactElement {
  return (
    <G stroke={color}>
      <Rect {...bounds} fill={fill} strokeWidth={5} />
      <Rect {...insetBounds(bounds, BORDER_GAP)} fill="none" strokeWidth={2} />
    </G>
  );
}
