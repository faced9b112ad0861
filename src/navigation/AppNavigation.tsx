import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { SheetProvider } from '@/design-system/components/SheetProvider';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { CloudSyncProvider } from '@/features/data-hub/CloudSyncProvider';
import { ReminderScheduler } from '@/features/settings/ReminderScheduler';
import { SystemIntegration } from '@/features/system-integration/SystemIntegration';
import { SpeechProvider } from '@/speech/SpeechProvider';

import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';
import { useLinkingOptions } from './useLinkingOptions';

export function AppNavigation(): ReactElement {
  const { scheme, colors } = useTheme();
  // After a crash the navigator restarts at Home, not at the link that may have caused the crash.
  const [hasCrashed, setHasCrashed] = useState(false);
  const linking = useLinkingOptions({ ignoreInitialUrl: hasCrashed });
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.outline,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => setHasCrashed(true)}>
      <NavigationContainer theme={theme} linking={linking} onReady={hideSplashScreen}>
        <SpeechProvider>
          <CloudSyncProvider>
            <SheetProvider>
              <RootNavigator />
            </SheetProvider>
          </CloudSyncProvider>
          <ReminderScheduler />
          <SystemIntegration />
        </SpeechProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
