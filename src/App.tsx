import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@generated/fonts';

import { ToastProvider } from './design-system/toast/ToastProvider';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './platform/AppServices';
import { createQueryClient } from './platform/createQueryClient';
import { ServicesContext } from './platform/ServicesContext';
import { UserDataProvider } from './user-data/components/UserDataProvider';
import { UserDataToasts } from './user-data/components/UserDataToasts';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            {/* After a font error the app renders in the system font. */}
            <UserDataProvider canRender={areFontsLoaded || fontError !== null}>
              <ToastProvider persistentToasts={<UserDataToasts />}>
                <AppNavigation />
              </ToastProvider>
            </UserDataProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
