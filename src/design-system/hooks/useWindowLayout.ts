import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const WIDE_MIN_WIDTH = 720;

interface WindowLayout {
  width: number;
  height: number;
  /** True for a tablet in either orientation. */
  isTablet: boolean;
  /** True when the window fits two columns of content. */
  isWide: boolean;
  /** True when a wide window is also wider than it is high. */
  isLandscape: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH;
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isWide,
    isLandscape: isWide && width > height,
  };
}
