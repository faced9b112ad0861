import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { SplitContent } from '@/design-system/components/SplitContent';

interface GuideLayoutProps {
  title: string;
  subtitle: string;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

export function GuideLayout({
  firstColumn,
  secondColumn,
  ...header
}: GuideLayoutProps): ReactElement {
  return (
    <Screen header={<ScreenHeader {...header} />}>
      {/* A guide can have no control, so the scroll view itself takes the keyboard focus. */}
      <SplitContent tabIndex={0} primary={firstColumn} secondary={secondColumn} />
    </Screen>
  );
}
