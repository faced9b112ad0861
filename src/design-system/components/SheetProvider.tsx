import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Adds `delta` to the number of presented sheets. */
export const SheetCountContext = createContext<(delta: 1 | -1) => void>(() => {});

/** Hosts the sheets, and hides `children` from TalkBack while one is presented. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, addToSheetCount] = useReducer(
    (count: number, delta: 1 | -1) => count + delta,
    0,
  );

  return (
    <SheetCountContext value={addToSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A view that stops being flattened would reparent the native screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}
