import { resolveColors } from '@/design-system/tokens/colors';
import type { AppIconName } from '@/platform/SystemServices';

import { CENTER, drawBrushCharacter, drawFrame, drawSerifCharacter } from './shapes';

interface IconPalette {
  character: string;
  ornament: string;
}

interface IconDesign {
  light: IconPalette;
  dark: IconPalette;
  /** Returns the artwork without its background. */
  drawArtwork: (palette: IconPalette) => string;
}

const LIGHT = resolveColors('light', 'red');
const DARK = resolveColors('dark', 'red');

function drawGridGuides(color: string): string {
  const path = 'M150 150L874 874M874 150L150 874M512 112V912M112 512H912';
  return `<path d="${path}" stroke="${color}" stroke-width="7" stroke-dasharray="22 20" opacity="0.45"/>`;
}

/** Draws the upturned roof of a garden wall. */
function drawEaves(color: string): string {
  const path = 'M168 168Q290 196 352 132H672Q734 196 856 168Q822 246 730 246H294Q202 246 168 168Z';
  return `<path d="${path}" fill="${color}"/>`;
}

/** Draws the rim of a plate with eight lobes. */
function drawLobedRim(radius: number, lineWidth: number, color: string): string {
  const lobeCount = 8;
  const points = Array.from({ length: lobeCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / lobeCount;
    return `${CENTER + radius * Math.cos(angle)} ${CENTER + radius * Math.sin(angle)}`;
  });
  const path = `M${points.join(`A${radius / 2} ${radius / 2} 0 0 1 `)}Z`;
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${lineWidth}" stroke-linejoin="round"/>`;
}

export const APP_ICON_DESIGNS: Record<AppIconName, IconDesign> = {
  Seal: {
    light: { character: LIGHT.onFeature, ornament: LIGHT.onSeal },
    dark: { character: DARK.red, ornament: DARK.red },
    drawArtwork: ({ character, ornament }) =>
      drawFrame(810, 130, 18, ornament) + drawSerifCharacter('姓', 570, character),
  },
  Paper: {
    light: { character: LIGHT.foreground, ornament: LIGHT.red },
    dark: { character: DARK.foreground, ornament: DARK.red },
    drawArtwork: ({ character, ornament }) =>
      drawGridGuides(ornament) +
      drawFrame(810, 130, 14, ornament) +
      drawBrushCharacter('姓', 700, character),
  },
  Ink: {
    light: { character: LIGHT.onFeatureAccent, ornament: LIGHT.red },
    dark: { character: DARK.gold, ornament: LIGHT.red },
    drawArtwork: ({ character, ornament }) =>
      `${drawBrushCharacter('姓', 780, character)}<rect x="744" y="776" width="96" height="96" rx="20" fill="${ornament}"/>`,
  },
  Garden: {
    light: { character: LIGHT.onFeature, ornament: DARK.teal },
    dark: { character: DARK.foreground, ornament: DARK.teal },
    drawArtwork: ({ character, ornament }) =>
      drawEaves(ornament) +
      `<g transform="translate(0 84)">${drawFrame(600, 300, 28, ornament)}${drawSerifCharacter('苑', 380, character)}</g>`,
  },
  Porcelain: {
    light: { character: LIGHT.water, ornament: LIGHT.water },
    dark: { character: DARK.water, ornament: DARK.water },
    drawArtwork: ({ character, ornament }) =>
      drawLobedRim(382, 30, ornament) +
      drawFrame(660, 330, 9, ornament) +
      drawSerifCharacter('姓', 410, character),
  },
};
