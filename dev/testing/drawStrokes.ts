import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CANVAS_EXTENT } from '@/design-system/drawing/geometry';

import { advanceTime } from './renderApp';

/** Points per canvas unit: the canvas is 358 pt wide in the 390 × 844 test window. */
const CANVAS_SCALE = 358 / CANVAS_EXTENT;

export async function drawStrokes(strokes) {
  for (const stroke of strokes) {
    const events = stroke.map(([x, y], index) => ({
      state: index === 0 ? State.BEGAN : State.ACTIVE,
      x: x * CANVAS_SCALE,
      y: y * CANVAS_SCALE,
    }));
    await act(async () => fireGestureHandler(getByGestureTestId('drawing'), events));
    await advanceTime(20);
  }
}
