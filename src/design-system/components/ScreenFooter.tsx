import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FooterHeightContext } from '../toast/ToastContext';

/** Reports its height while its screen is focused, so that toasts appear above it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const reportHeight = use(FooterHeightContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      reportHeight(height);
      return () => reportHeight(0);
    }, [height, reportHeight]),
  );

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
