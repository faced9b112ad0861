import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

const PIXEL_RATIO = 3;

/** Yoga's frame height: the difference of two edges, each a 32-bit float on the pixel grid. */
function computeFrameHeight(top, textHeight) {
  const measuredHeight = Math.ceil(textHeight * PIXEL_RATIO) / PIXEL_RATIO;
  return Math.fround(top + measuredHeight) - Math.fround(top);
}

test.each([1, 4, 30])('%i lines fit the frame that Yoga rounds down', (lineCount) => {
  render(<AppText>Chen</AppText>);
  const { lineHeight } = StyleSheet.flatten(screen.getByText('Chen').props.style);
  const textHeight = lineCount * lineHeight;

  const frameHeights = [4090 + 1 / 3, 4090 + 2 / 3].map((top) =>
    computeFrameHeight(top, textHeight),
  );

  expect(Math.min(...frameHeights)).toBeGreaterThanOrEqual(textHeight);
});
