import type { CardGlyph } from './cardContent';
import { layOutGrid, type Bounds, type Square } from './geometry';

/** A surname with few strokes, or without stroke data, still fills a page. */
const MIN_CELL_COUNT = 6;

interface CopybookExercise {
  /** A `step` adds one stroke, a `model` is the whole character, and a `tracing` is a pale copy. */
  kind: 'step' | 'model' | 'tracing';
  glyph: CardGlyph;
}

interface CopybookCell extends CopybookExercise {
  square: Square;
}

function listStrokeSteps({ character, strokes }: CardGlyph): CopybookExercise[] {
  return strokes.map((_, index) => ({
    kind: 'step',
    glyph: { character, strokes: strokes.slice(0, index + 1) },
  }));
}

/** Returns the coarsest grid in the proportions of `bounds` that has at least `cellCount` cells. */
function fitGrid(bounds: Bounds, cellCount: number): Square[] {
  for (let columnCount = 1; ; columnCount += 1) {
    const rowCount = Math.round((columnCount * bounds.height) / bounds.width);
    if (columnCount * rowCount >= cellCount) return layOutGrid(bounds, columnCount, rowCount);
  }
}

/** Lays out the stroke order, then the whole surname, then tracings until the grid is full. */
export function layOutCopybook(glyphs: readonly CardGlyph[], bounds: Bounds): CopybookCell[] {
  const exercises = [
    ...glyphs.flatMap(listStrokeSteps),
    ...glyphs.map((glyph): CopybookExercise => ({ kind: 'model', glyph })),
  ];
  return fitGrid(bounds, Math.max(exercises.length, MIN_CELL_COUNT)).map((square, index) => {
    const exercise = exercises[index] ?? {
      kind: 'tracing',
      glyph: glyphs[(index - exercises.length) % glyphs.length]!,
    };
    return { ...exercise, square };
  });
}
