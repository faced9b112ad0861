import { area, curveBasis } from 'd3-shape';
import type { ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { PALETTES } from '../palettes';

const SAMPLE_SPACING = 60;

/** Elevations in percent, across the widest card. A narrower card shows the left part. */
// prettier-ignore
const ELEVATIONS = {
  farRidge: [44, 52, 76, 80, 56, 60, 44, 40, 54, 50, 72, 104, 98, 70, 78, 58, 66, 92, 84, 66, 88, 122, 128, 92, 98, 74, 84, 112, 104, 80, 90, 70, 62],
  middleRidge: [56, 62, 40, 34, 50, 46, 28, 22, 20, 30, 44, 38, 34, 52, 72, 68, 44, 48, 36, 40, 62, 58, 42, 56, 88, 82, 56, 60, 42, 50, 72, 66, 48],
  nearRidge: [20, 30, 40, 26, 18, 22, 10, 4, 0, 0, 2, 6, 16, 14, 12, 24, 40, 36, 26, 16, 12, 24, 34, 22, 18, 26, 44, 48, 30, 32, 20, 26, 34],
  foreground: [6, 7, 9, 11, 12, 11, 9, 7, 5, 4, 3, 3, 4, 5, 7, 9, 11, 12, 12, 11, 9, 7, 5, 4, 4, 5, 7, 9, 11, 12, 12, 11, 10],
};
const MISTY_RIDGES = ['farRidge', 'middleRidge', 'nearRidge'] as const;

interface MountainsProps {
  /** The y of elevation 0. The dark foreground extends from there to `bottomY`. */
  horizonY: number;
  bottomY: number;
  peakHeight: number;
}

export function Mountains({ horizonY, bottomY, peakHeight }: MountainsProps): ReactElement {
  const palette = PALETTES.landscape;

  function createRidgePath(elevations: number[], baseY: number): string {
    return area<number>()
      .x((_, index) => index * SAMPLE_SPACING)
      .y0(baseY)
      .y1((elevation) => horizonY - (elevation * peakHeight) / 100)
      .curve(curveBasis)(elevations)!;
  }

  return (
    <G>
      <Defs>
        {MISTY_RIDGES.map((ridge) => (
          <LinearGradient key={ridge} id={ridge} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={palette[ridge]} />
            <Stop offset="1" stopColor={palette.mist} />
          </LinearGradient>
        ))}
      </Defs>
      {MISTY_RIDGES.map((ridge) => (
        <Path
          key={ridge}
          d={createRidgePath(ELEVATIONS[ridge], horizonY)}
          fill={`url(#${ridge})`}
        />
      ))}
      <Path d={createRidgePath(ELEVATIONS.foreground, bottomY)} fill={palette.foreground} />
    </G>
  );
}
