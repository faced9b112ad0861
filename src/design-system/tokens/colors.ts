export const ACCENTS = ['red', 'gold', 'teal', 'indigo'] as const;
export type Accent = (typeof ACCENTS)[number];

export type ColorScheme = 'light' | 'dark';

type SchemeValues = Record<ColorScheme, string>;

const PALETTE = {
  red: { light: '#B23526', dark: '#F08A76' },
  redSoft: { light: '#FAE7DF', dark: '#3B221B' },
  gold: { light: '#86591C', dark: '#DDB06A' },
  goldSoft: { light: '#F8EED7', dark: '#332815' },
  teal: { light: '#245E5E', dark: '#7CC2BB' },
  tealSoft: { light: '#E2EFEA', dark: '#1B2E2B' },
  indigo: { light: '#4A4688', dark: '#B3AEF0' },
  indigoSoft: { light: '#EAE8F5', dark: '#28253D' },
} satisfies Record<string, SchemeValues>;

const COLORS = {
  ...PALETTE,
  background: { light: '#FAF6EC', dark: '#17130E' },
  backgroundMuted: { light: '#F0E9D8', dark: '#2C251B' },
  header: { light: '#F0E9D8', dark: '#221C15' },
  card: { light: '#FFFDF7', dark: '#221C15' },
  outline: { light: '#E4DBC6', dark: '#3A3125' },
  outlineStrong: { light: '#CDC1A5', dark: '#524634' },
  foreground: { light: '#33291B', dark: '#F2EADA' },
  foregroundMuted: { light: '#62533D', dark: '#CBBDA4' },
  foregroundSubtle: { light: '#74644B', dark: '#A6977E' },
  goldOutline: { light: '#E0C896', dark: '#5A4725' },
  positive: PALETTE.teal,
  positiveSoft: PALETTE.tealSoft,
  negative: PALETTE.red,
  negativeSoft: PALETTE.redSoft,
  // The dark feature card, and the text on it.
  feature: { light: '#33291B', dark: '#2F271C' },
  featureOutline: { light: '#62533D', dark: '#62533D' },
  onFeature: { light: '#FFFDF7', dark: '#FFFDF7' },
  onFeatureMuted: { light: '#E4DBC6', dark: '#E4DBC6' },
  onFeatureAccent: { light: '#DDB06A', dark: '#DDB06A' },
  // Seals and couplet scrolls are the same in both schemes.
  seal: { light: '#A82E22', dark: '#A82E22' },
  onSeal: { light: '#FCEBC0', dark: '#FCEBC0' },
  sealOutline: { light: '#DDB06A', dark: '#DDB06A' },
  wood: { light: '#3A6818', dark: '#9CC77A' },
  fire: { light: '#A03020', dark: '#F0917E' },
  earth: { light: '#84591F', dark: '#DDB66E' },
  metal: { light: '#6A5F52', dark: '#CFC6B4' },
  water: { light: '#255A78', dark: '#86BBD9' },
} satisfies Record<string, SchemeValues>;

export type ColorName = keyof typeof COLORS | 'accent' | 'accentSoft';
export type ThemeColors = Record<ColorName, string>;

export function resolveColors(scheme: ColorScheme, accent: Accent): ThemeColors {
  const colors = { ...COLORS, accent: PALETTE[accent], accentSoft: PALETTE[`${accent}Soft`] };
  return Object.fromEntries(
    Object.entries(colors).map(([name, values]) => [name, values[scheme]]),
  ) as ThemeColors;
}

export const COLOR_NAMES = Object.keys(resolveColors('light', 'red')) as ColorName[];
