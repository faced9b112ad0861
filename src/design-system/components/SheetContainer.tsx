import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Confines VoiceOver to a sheet: iOS hides the siblings of a modal view, here the navigator. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}
