import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScrollContent } from '../components/ScrollContent';
import { SCREEN_PADDING } from '../tokens/layout';

const MAX_HEIGHT_RATIOS = { portrait: 0.42, landscape: 0.62 };

interface DrawingLayoutProps {
  /** The side of the panel on which the canvas is in portrait. */
  canvasPosition: 'top' | 'bottom';
  renderCanvas: (size: number) => ReactNode;
  /** The content of the scrolling panel. */
  children: ReactNode;
}

/** Keeps a canvas outside the scroll view, so that drawing never conflicts with scrolling. */
export function DrawingLayout({
  canvasPosition,
  renderCanvas,
  children,
}: DrawingLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const maxSize = height * MAX_HEIGHT_RATIOS[isLandscape ? 'landscape' : 'portrait'];
  const size = Math.floor(Math.min(width - 2 * SCREEN_PADDING, maxSize));

  return (
    <View
      className={clsx(
        'flex-1',
        isLandscape ? 'flex-row px-8' : canvasPosition === 'bottom' && 'flex-col-reverse',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center px-4',
          canvasPosition === 'top' ? 'pt-4' : 'pb-4',
        )}
      >
        <View className="gap-2" style={{ width: size }}>
          {renderCanvas(size)}
        </View>
      </View>
      <View className="flex-1">
        <ScrollContent>{children}</ScrollContent>
      </View>
    </View>
  );
}
