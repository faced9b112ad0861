import './global.css';

import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import type { Script } from '@/i18n/languages';
import { useServices } from '@/platform/ServicesContext';

import { ThemeContext, type Theme } from './ThemeContext';
import { resolveColors, type Accent, type ColorScheme } from '../tokens/colors';

const MAX_TEXT_SCALE = 2;

interface ThemeProviderProps {
  mode: ColorScheme | 'system';
  accent: Accent;
  fontScale: number;
  script: Script;
  children: ReactNode;
}

export function ThemeProvider({
  mode,
  accent,
  fontScale,
  script,
  children,
}: ThemeProviderProps): ReactElement {
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const textScale = Math.min(fontScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);

  const colors = useMemo(() => resolveColors(scheme, accent), [scheme, accent]);
  const theme = useMemo<Theme>(
    () => ({ scheme, colors, textScale, script }),
    [scheme, colors, textScale, script],
  );
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
        ),
      ),
    [colors],
  );

  useEffect(() => setNativeColorScheme(mode), [mode, setNativeColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
