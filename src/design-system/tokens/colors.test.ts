import { ACCENTS, resolveColors } from './colors';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'foreground',
  'foregroundMuted',
  'foregroundSubtle',
  'accent',
  'wood',
  'fire',
  'earth',
  'metal',
  'water',
];
const SURFACES = ['background', 'backgroundMuted', 'header', 'card', 'accentSoft'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...['onFeature', 'onFeatureMuted', 'onFeatureAccent'].map((text) => [text, 'feature']),
  ['onSeal', 'seal'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  test.each(ACCENTS)('has a text contrast of at least 4.5 with the %s accent', (accent) => {
    const colors = resolveColors(scheme, accent);

    expect(
      COLOR_PAIRS.filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  });
});
