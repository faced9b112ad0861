import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Replaces the library's background and handle, whose accessibility labels are English only. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="pointer-events-none items-center rounded-t-lg border border-outline bg-background pt-2"
    >
      <View className="h-1 w-10 rounded-full bg-outlineStrong" />
    </View>
  );
}
