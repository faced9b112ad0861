import type { Locator } from '@playwright/test';

import { GLYPH_SIZE } from '@/catalog/glyphGeometry';
import type { Point } from '@/design-system/drawing/geometry';

/** Draws `strokes`, given in canvas coordinates, with pointer events. */
export async function drawStrokes(canvas: Locator, strokes: Point[][]) {
  const { mouse } = canvas.page();
  await canvas.hover();
  const box = await canvas.boundingBox();
  for (const stroke of strokes) {
    for (const [index, [x, y]] of stroke.entries()) {
      await mouse.move(box.x + (x * box.width) / GLYPH_SIZE, box.y + (y * box.height) / GLYPH_SIZE);
      if (index === 0) await mouse.down();
    }
    await mouse.up();
  }
}
