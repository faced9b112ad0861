import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The tinted bar at the top of a screen, extended under the status bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-b border-outline bg-header"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-1.5">{children}</View>
    </View>
  );
}
