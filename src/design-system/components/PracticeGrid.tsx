import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../tokens/colors';

const GRID_VARIANTS = {
  plain: { fill: 'card', border: 'outlineStrong', guide: 'outline' },
  accent: { fill: 'card', border: 'accent', guide: 'outline' },
  feature: { fill: 'feature', border: 'featureOutline', guide: 'featureOutline' },
} satisfies Record<string, Record<'fill' | 'border' | 'guide', ColorName>>;

export type PracticeGridVariant = keyof typeof GRID_VARIANTS;

interface PracticeGridProps {
  size: number;
  variant?: PracticeGridVariant;
  children?: ReactNode;
}

/** A square calligraphy cell with 米-shaped guide lines. `children` has the full `size`. */
export function PracticeGrid({
  size,
  variant = 'plain',
  children,
}: PracticeGridProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, guide } = GRID_VARIANTS[variant];
  const center = size / 2;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-sm"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      <View aria-hidden className="pointer-events-none" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Path
            d={`M0 0L${size} ${size}M${size} 0L0 ${size}M${center} 0V${size}M0 ${center}H${size}`}
            stroke={colors[guide]}
            strokeDasharray="3 4"
          />
        </Svg>
      </View>
      <View>{children}</View>
      <View
        className="pointer-events-none rounded-sm border"
        style={[StyleSheet.absoluteFill, { borderColor: colors[border] }]}
      />
    </View>
  );
}
