import { clsx } from 'clsx';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

interface SplitContentProps {
  primary: ReactNode;
  /** Mounts after the first commit. */
  secondary: ReactNode;
}

/** A scrolling body with two columns in landscape, and one otherwise. */
export function SplitContent({ primary, secondary }: SplitContentProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const canRenderSecondary = useDeferredValue(true, false);
  const columnClassName = clsx('gap-5', isLandscape && 'flex-1');
  return (
    <ScrollContent isWide={isLandscape}>
      <View className={clsx('gap-5', isLandscape && 'flex-row')}>
        <View className={columnClassName}>{primary}</View>
        <View className={columnClassName}>{canRenderSecondary && secondary}</View>
      </View>
    </ScrollContent>
  );
}
