import type { StrokeGlyph, Surname } from '@/catalog/types';
import { extractFeatures } from '@/features/handwriting/domain/features';
import { normalizeStrokes } from '@/features/handwriting/domain/normalizeStrokes';

/** Leaves enough distractors after a question excludes the homophones of its answer. */
const SIMILAR_SURNAME_COUNT = 8;

/** Returns the handwriting recogniser's unit feature vector for the stroke medians of `glyph`. */
function extractGlyphFeatures({ medians }: StrokeGlyph): number[] {
  const strokes = medians.map((median) => median.map(([x, y]) => ({ x, y: -y })));
  const inkProbabilities = strokes.flatMap((stroke) => stroke.slice(1).map(() => 1));
  return [...extractFeatures(normalizeStrokes(strokes), inkProbabilities)];
}

function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index]! * second[index]!;
  return sum;
}

/**
 * Returns, for each surname, the ids of the surnames of equal length whose `form` is most similar
 * in shape, best first. A traditional character without stroke data uses its simplified glyph.
 */
export function findSimilarSurnames(
  surnames: readonly Surname[],
  glyphs: ReadonlyMap<string, StrokeGlyph>,
  form: 'hanzi' | 'traditional',
): number[][] {
  const shapes = surnames.map((surname) => {
    const features = [...surname[form]].flatMap((character, index) => {
      const glyph = glyphs.get(character) ?? glyphs.get(surname.hanzi.charAt(index));
      if (!glyph) throw new Error(`"${character}" has no stroke data in either script`);
      return extractGlyphFeatures(glyph);
    });
    return { id: surname.id, features: Float32Array.from(features) };
  });

  return shapes.map((shape) =>
    shapes
      .filter(({ id, features }) => id !== shape.id && features.length === shape.features.length)
      .map(({ id, features }) => ({ id, similarity: computeDotProduct(shape.features, features) }))
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, SIMILAR_SURNAME_COUNT)
      .map(({ id }) => id),
  );
}
