import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DeferredMount } from './DeferredMount';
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
  const columnClassName = clsx('gap-5', isWide && 'flex-1');
  return (
    <ScrollContent isWide={isWide} {...scrollProps}>
      <View className={clsx('gap-5', isWide && 'flex-row')}>
        <View className={columnClassName}>{primary}</View>
        <View className={columnClassName}>
          <DeferredMount>{secondary}</DeferredMount>
        </View>
      </View>
    </ScrollContent>
  );
}
