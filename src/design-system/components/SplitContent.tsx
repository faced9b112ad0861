import { clsx } from 'clsx';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent, type ScrollContentProps } from './ScrollContent';
import { useWindowLayout } from '../hooks/useWindowLayout';

interface SplitContentProps extends Pick<ScrollContentProps, 'ref' | 'tabIndex'> {
  primary: ReactNode;
  /** Mounts after the first commit, because a phone shows it only after scrolling. */
  secondary: ReactNode;
}

/** A scrolling body with two columns in a wide window, and one otherwise. */
export function SplitContent({
  primary,
  secondary,
  ...scrollProps
}: SplitContentProps): ReactElement {
  const { isWide } = useWindowLayout();
  const canRenderSecondary = useDeferredValue(true, false);
  const columnClassName = clsx('gap-5', isWide && 'flex-1');
  return (
    <ScrollContent isWide={isWide} {...scrollProps}>
      <View className={clsx('gap-5', isWide && 'flex-row')}>
        <View className={columnClassName}>{primary}</View>
        <View className={columnClassName}>{canRenderSecondary && secondary}</View>
      </View>
    </ScrollContent>
  );
}
