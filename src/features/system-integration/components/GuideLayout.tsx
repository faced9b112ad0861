import { clsx } from 'clsx';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

interface GuideLayoutProps {
  title: string;
  subtitle: string;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** The screen of a guide. The columns are side by side in a wide window, and stacked otherwise. */
export function GuideLayout({
  firstColumn,
  secondColumn,
  ...header
}: GuideLayoutProps): ReactElement {
  const { isWide } = useWindowLayout();
  const columnClassName = clsx('gap-5', isWide && 'flex-1');
  const canRenderSecondColumn = useDeferredValue(true, false);
  return (
    <Screen header={<ScreenHeader {...header} />}>
      {/* A guide can have no control, so the scroll view itself takes the keyboard focus. */}
      <ScrollContent isWide={isWide} tabIndex={0}>
        <View className={clsx('gap-5', isWide && 'flex-row')}>
          <View className={columnClassName}>{firstColumn}</View>
          <View className={columnClassName}>{canRenderSecondColumn && secondColumn}</View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
