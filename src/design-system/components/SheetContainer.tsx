import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetCountContext } from './SheetProvider';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Confines screen readers to a sheet: as a modal view on iOS, through `SheetProvider` on Android. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const addToSheetCount = use(SheetCountContext);
  useEffect(() => {
    addToSheetCount(1);
    return () => addToSheetCount(-1);
  }, [addToSheetCount]);

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}
