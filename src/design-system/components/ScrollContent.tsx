import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { READING_COLUMN_WIDTH, SCREEN_PADDING, WIDE_COLUMN_WIDTH } from '../tokens/layout';

export interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Allows a multi-column layout to exceed the width of the reading column. */
  isWide?: boolean;
}

/** The scrolling body of a screen: one padded column, centred on a tablet. */
export function ScrollContent({
  isWide = false,
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const maxWidth = (isWide ? WIDE_COLUMN_WIDTH : READING_COLUMN_WIDTH) + 2 * SCREEN_PADDING;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center"
      {...scrollViewProps}
    >
      <View className="w-full grow gap-5 p-4" style={{ maxWidth }}>
        {children}
      </View>
    </ScrollView>
  );
}
