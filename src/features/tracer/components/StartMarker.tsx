import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { Point } from '@/design-system/drawing/geometry';
import { useTheme } from '@/design-system/theme/ThemeContext';

const MARKER_PROPS = { r: 22, strokeWidth: 12 };

/** The dot at the first point of a stroke. */
export function StartMarker({ median }: { median: readonly Point[] }): ReactElement {
  const { colors } = useTheme();
  const [x, y] = median[0]!;
  return <Circle cx={x} cy={y} fill={colors.card} stroke={colors.accent} {...MARKER_PROPS} />;
}
