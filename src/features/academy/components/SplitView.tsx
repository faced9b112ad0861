import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

interface SplitViewProps {
  leading: ReactNode;
  /** Reports the layout of the pane that holds `children`. */
  onContentLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** Two panes: side by side on a tablet in landscape, and stacked otherwise. */
export function SplitView({ leading, onContentLayout, children }: SplitViewProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const paneClassName = clsx('gap-5', isLandscape && 'flex-1');
  return (
    <View className={isLandscape ? 'flex-row gap-10 pt-8' : 'gap-5'}>
      <View className={paneClassName}>{leading}</View>
      <View className={paneClassName} onLayout={onContentLayout}>
        {children}
      </View>
    </View>
  );
}
