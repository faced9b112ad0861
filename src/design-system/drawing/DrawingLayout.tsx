import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '../components/ScrollContent';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { SCREEN_PADDING } from '../tokens/layout';

/** The largest share of the window's height that the canvas takes. */
const MAX_HEIGHT_RATIOS = { phone: 0.425, tablet: 0.48, landscape: 0.66 };

interface DrawingLayoutProps {
  /** Whether the canvas is above or below the panel in portrait. */
  canvasPosition: 'top' | 'bottom';
  renderCanvas: (size: number) => ReactNode;
  /** A row of buttons that stays visible. */
  actions: ReactNode;
  /** The content of the scrolling panel. */
  children: ReactNode;
}

/** Keeps a canvas outside the scroll view, so that drawing never conflicts with scrolling. */
export function DrawingLayout({
  canvasPosition,
  renderCanvas,
  actions,
  children,
}: DrawingLayoutProps): ReactElement {
  const { width, height, isTablet } = useWindowLayout();
  const isLandscape = width > height;
  const columnWidth = isLandscape ? width / 2 - SCREEN_PADDING : width;
  const heightRatio = MAX_HEIGHT_RATIOS[isLandscape ? 'landscape' : isTablet ? 'tablet' : 'phone'];
  const size = Math.floor(Math.min(columnWidth - 2 * SCREEN_PADDING, height * heightRatio));
  const paddedSize = size + 2 * SCREEN_PADDING;
  const panel = <ScrollContent className="flex-1">{children}</ScrollContent>;
  const actionRow = <View className="flex-row items-center gap-2 px-4 pb-4 pt-2">{actions}</View>;

  if (isLandscape) {
    return (
      <View className="flex-1 flex-row items-center justify-center">
        <View className="p-4">{renderCanvas(size)}</View>
        <View style={{ width: paddedSize, height: paddedSize }}>
          {panel}
          {actionRow}
        </View>
      </View>
    );
  }
  return (
    <View className="w-full flex-1 self-center" style={isTablet && { maxWidth: paddedSize }}>
      {canvasPosition === 'bottom' && panel}
      <View className={clsx('items-center', canvasPosition === 'top' ? 'pt-4' : 'pt-2')}>
        {renderCanvas(size)}
      </View>
      {canvasPosition === 'top' && panel}
      {actionRow}
    </View>
  );
}
