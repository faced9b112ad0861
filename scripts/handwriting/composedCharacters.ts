import type { Point } from '@/design-system/drawing/geometry';

import { readMedians } from './characterData';

/** A range of one axis, in percent of the character's square. */
type Interval = readonly [min: number, max: number];

interface Component {
  /** The character that supplies the strokes. */
  readonly source: string;
  /** Arguments of `slice` that select the strokes; all of them by default. */
  readonly strokeRange?: readonly [start: number, end?: number];
  readonly x: Interval;
  readonly y: Interval;
}

const CITY_RADICAL: Component = { source: '邬', strokeRange: [-2], x: [66, 95], y: [10, 100] };
const GOLD_RADICAL: Component = { source: '鐘', strokeRange: [0, 8], x: [0, 38], y: [0, 85] };
const SILK_RADICAL: Component = { source: '紅', strokeRange: [0, 6], x: [0, 30], y: [4, 85] };
const PRIVATE_RADICAL: Component = { source: '台', strokeRange: [0, 2], x: [26, 76], y: [0, 28] };

/** The traditional and variant surname characters that hanzi-writer-data lacks. */
const COMPONENTS_BY_CHARACTER: Record<string, readonly Component[]> = {
  鄔: [{ source: '烏', x: [0, 56], y: [0, 88] }, CITY_RADICAL],
  鄶: [{ source: '會', x: [0, 62], y: [0, 88] }, CITY_RADICAL],
  鄺: [{ source: '廣', x: [0, 60], y: [0, 90] }, CITY_RADICAL],
  酈: [{ source: '麗', x: [0, 60], y: [2, 90] }, CITY_RADICAL],
  厙: [
    { source: '厍', strokeRange: [0, 2], x: [0, 85], y: [0, 92] },
    { source: '車', x: [28, 100], y: [14, 100] },
  ],
  媯: [
    { source: '妫', strokeRange: [0, 3], x: [0, 34], y: [8, 85] },
    { source: '為', x: [34, 100], y: [0, 100] },
  ],
  惲: [
    { source: '恽', strokeRange: [0, 3], x: [0, 30], y: [0, 95] },
    { source: '軍', x: [34, 100], y: [4, 100] },
  ],
  潁: [
    { source: '颍', strokeRange: [0, 6], x: [0, 48], y: [0, 90] },
    { source: '頁', x: [48, 100], y: [6, 100] },
  ],
  緱: [SILK_RADICAL, { source: '侯', x: [33, 100], y: [0, 95] }],
  萇: [
    { source: '苌', strokeRange: [0, 3], x: [12, 88], y: [0, 22] },
    { source: '長', x: [0, 100], y: [27, 100] },
  ],
  鐔: [GOLD_RADICAL, { source: '覃', x: [40, 100], y: [4, 100] }],
  鐸: [GOLD_RADICAL, { source: '澤', strokeRange: [3], x: [42, 100], y: [4, 100] }],
  閆: [
    { source: '門', x: [5, 95], y: [0, 100] },
    { source: '三', x: [25, 75], y: [52, 82] },
  ],
  凃: [
    { source: '冷', strokeRange: [0, 2], x: [0, 20], y: [18, 82] },
    { source: '涂', strokeRange: [3], x: [22, 100], y: [0, 100] },
  ],
  栢: [
    { source: '柏', strokeRange: [0, 4], x: [0, 42], y: [0, 100] },
    { source: '陌', strokeRange: [2], x: [44, 100], y: [12, 92] },
  ],
  缐: [
    { source: '线', strokeRange: [0, 3], x: [0, 28], y: [8, 82] },
    { source: '腺', strokeRange: [4], x: [33, 100], y: [0, 100] },
  ],
  綫: [SILK_RADICAL, { source: '淺', strokeRange: [3], x: [36, 100], y: [0, 100] }],
  贠: [PRIVATE_RADICAL, { source: '员', strokeRange: [3], x: [15, 85], y: [40, 100] }],
  貟: [PRIVATE_RADICAL, { source: '員', strokeRange: [3], x: [15, 85], y: [36, 100] }],
  朶: [
    { source: '孕', strokeRange: [0, 2], x: [15, 80], y: [0, 42] },
    { source: '朵', strokeRange: [2], x: [0, 100], y: [40, 100] },
  ],
  疎: [
    { source: '疏', strokeRange: [0, 5], x: [0, 40], y: [15, 82] },
    { source: '束', x: [40, 100], y: [0, 100] },
  ],
};

/** Creates the linear map from the range of `values` to the given interval. */
function createScale(values: readonly number[], [min, max]: Interval): (value: number) => number {
  const minValue = Math.min(...values);
  const factor = (max - min) / (Math.max(...values) - minValue);
  return (value) => min + (value - minValue) * factor;
}

function layOutComponent(component: Component): Point[][] {
  const medians = readMedians(component.source).slice(...(component.strokeRange ?? []));
  const points = medians.flat();
  const scaleX = createScale(
    points.map(([x]) => x),
    component.x,
  );
  const scaleY = createScale(
    points.map(([, y]) => y),
    component.y,
  );
  return medians.map((median) => median.map(([x, y]) => [scaleX(x), scaleY(y)]));
}

/** Assembles medians for the missing surname characters from components of other characters. */
export function composeMissingCharacters(): [character: string, medians: Point[][]][] {
  return Object.entries(COMPONENTS_BY_CHARACTER).map(([character, components]) => [
    character,
    components.flatMap(layOutComponent),
  ]);
}
