import {
  getWidgetTokens,
  resolveWidgetColors,
} from '@/features/system-integration/domain/widgetColors';
import type { WidgetColors, WidgetName } from '@/platform/widgetTypes';

import { CANVAS_SIZE, drawBackground, drawBrushCharacter } from './shapes';

const MARGIN = 110;
const CORNER_RADIUS = 140;

function drawBar(y: number, width: number, color: string): string {
  return `<rect x="${MARGIN}" y="${y}" width="${width}" height="44" rx="22" fill="${color}"/>`;
}

/** Text is drawn as bars, because Android shows one preview image in every language. */
const PREVIEWS: Record<
  WidgetName,
  { width: number; drawContent: (colors: WidgetColors) => string }
> = {
  DailyWidget: {
    width: CANVAS_SIZE,
    drawContent: ({ glyph, outline }) =>
      drawBrushCharacter('梅', 560, glyph) + drawBar(870, 520, outline),
  },
  MineWidget: {
    width: CANVAS_SIZE,
    drawContent: ({ glyph, outline }) =>
      drawBrushCharacter('姓', 560, glyph) + drawBar(870, 520, outline),
  },
  TriviaWidget: {
    width: 2 * CANVAS_SIZE,
    drawContent: ({ foreground, outline }) =>
      `<g transform="translate(-250 -120)">${drawBrushCharacter('梅', 320, foreground)}</g>` +
      drawBar(640, 1820, outline) +
      drawBar(755, 1820, outline) +
      drawBar(870, 1100, outline),
  },
  ProgressWidget: {
    width: CANVAS_SIZE,
    drawContent: ({ foreground, outline, accent }) =>
      drawBrushCharacter('知', 560, foreground) +
      drawBar(870, 804, outline) +
      drawBar(870, 320, accent),
  },
};

/** Returns the picture of the widget `name` for Android's widget picker. */
export function drawWidgetPreview(name: WidgetName): { markup: string; width: number } {
  const colors = resolveWidgetColors(getWidgetTokens(name), 'red').light;
  const { width, drawContent } = PREVIEWS[name];
  const markup =
    drawBackground(colors.background, CORNER_RADIUS, width) +
    drawBar(MARGIN, 340, colors.accent) +
    drawContent(colors);
  return { markup, width };
}
