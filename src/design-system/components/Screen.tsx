import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header: ReactNode;
  /** A `BottomBar`, which covers the bottom safe area itself. */
  footer?: ReactNode;
  /** True when each scroll view in `children` sets the iOS prop `automaticallyAdjustKeyboardInsets`. */
  hasKeyboardInsets?: boolean;
  children: ReactNode;
}

/** The frame of each screen. It keeps `children` clear of the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  hasKeyboardInsets = false,
  children,
}: ScreenProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar || footer ? 0 : bottom;
  return (
    <View className="flex-1 bg-background">
      {/* Android is edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!(hasKeyboardInsets && Platform.OS === 'ios')}
        // The padding of the bottom safe area stays behind the keyboard.
        keyboardVerticalOffset={hasTabBar ? 0 : -bottom}
        style={{ flex: 1 }}
      >
        {header}
        <View className="flex-1" style={{ paddingBottom, paddingLeft: left, paddingRight: right }}>
          {children}
        </View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}
