import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/design-system/components/AppText';
import { CharacterCell } from '@/design-system/components/CharacterCell';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '@/design-system/tokens/layout';
import { SURNAME_COUNT } from '@/user-data/settings';

import type { LabelledChartItem } from '../hooks/useChartItems';

const RADIUS = 120;
const DIAMETER = 2 * RADIUS;
const MAX_TAP_DISTANCE = 10;

const createSlices = pie<LabelledChartItem>()
  .sort(null)
  .sortValues(null)
  .padAngle(0.02)
  .value(({ value }) => value);
const sliceArc = arc<PieArcDatum<LabelledChartItem>>()
  .innerRadius(RADIUS * 0.45)
  .outerRadius(RADIUS)
  .cornerRadius(6);

export function ElementPie({ items }: { items: LabelledChartItem[] }): ReactElement {
  const { colors } = useTheme();
  const slices = createSlices(items);

  function openSliceAt({ x, y }: { x: number; y: number }): void {
    // As in d3, the angle runs clockwise from the top, from 0 to 2π.
    const angle = Math.PI - Math.atan2(x - RADIUS, y - RADIUS);
    slices.find(({ endAngle }) => angle <= endAngle)?.data.openSurnames();
  }

  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onEnd(openSliceAt);

  return (
    <View
      className="my-3 items-center justify-center self-center"
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Svg
            width={DIAMETER}
            height={DIAMETER}
            viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
          >
            {slices.map((slice) => (
              <Path
                key={slice.data.symbol}
                d={sliceArc(slice) ?? ''}
                fill={colors[slice.data.color]}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <AppText variant="title" className="absolute">
        {SURNAME_COUNT}
      </AppText>
      {slices.map((slice) => {
        const { symbol, label, value, openSurnames } = slice.data;
        const [left, top] = sliceArc
          .centroid(slice)
          .map((offset) => RADIUS + offset - TOUCH_TARGET_SIZE / 2);
        return (
          <View key={symbol} className="absolute" style={{ left, top }}>
            <Touchable
              aria-label={`${label}, ${Math.round((100 * value) / SURNAME_COUNT)}%`}
              onPress={openSurnames}
            >
              <CharacterCell
                character={symbol}
                size={TOUCH_TARGET_SIZE}
                face="serifBold"
                color="card"
              />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
