import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** The library's own mock renders the content of closed sheets; this one does not. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
