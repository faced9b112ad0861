import {
  resolveColors,
  type Accent,
  type ColorName,
  type ColorScheme,
} from '@/design-system/tokens/colors';
import type { WidgetColors, WidgetName } from '@/platform/widgetTypes';

export type WidgetTokens = Record<keyof WidgetColors, ColorName>;

export const FEATURE_TOKENS: WidgetTokens = {
  background: 'feature',
  outline: 'featureOutline',
  foreground: 'onFeature',
  muted: 'onFeatureMuted',
  accent: 'onFeatureAccent',
  glyph: 'onFeature',
};

const CARD_TOKENS: WidgetTokens = {
  background: 'card',
  outline: 'outline',
  foreground: 'foreground',
  muted: 'foregroundMuted',
  accent: 'accent',
  glyph: 'accent',
};

export function getWidgetTokens(name: WidgetName): WidgetTokens {
  return name === 'DailyWidget' ? FEATURE_TOKENS : CARD_TOKENS;
}

/** Resolves both schemes, because the system selects one while the app is not running. */
export function resolveWidgetColors(
  tokens: WidgetTokens,
  accent: Accent,
): Record<ColorScheme, WidgetColors> {
  function resolveScheme(scheme: ColorScheme): WidgetColors {
    const colors = resolveColors(scheme, accent);
    const entries = Object.entries(tokens).map(([role, token]) => [role, colors[token]]);
    return Object.fromEntries(entries) as WidgetColors;
  }

  return { light: resolveScheme('light'), dark: resolveScheme('dark') };
}
