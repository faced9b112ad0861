import type { Polyline } from '@/design-system/drawing/geometry';
import {
  HEADER_BYTE_LENGTH,
  MODEL_MAGIC,
  MODEL_VERSION,
  READING_LENGTH,
  TEMPLATE_SCALE,
  type Reading,
} from '@/features/handwriting/domain/model';

export const MAX_INT8 = 127;

export interface TrainedCharacter {
  readonly character: string;
  readonly reading: Reading;
  readonly isCommon: boolean;
  readonly prototype: Int32Array;
  readonly template: readonly Polyline[];
}

export interface Cluster {
  readonly centroid: Int32Array;
  readonly characters: TrainedCharacter[];
}

export interface TrainedModel {
  readonly inkTable: Float32Array;
  readonly embeddingMean: Float32Array;
  readonly projection: Float32Array;
  readonly clusters: readonly Cluster[];
}

function quantizeToInt8(value: number): number {
  return Math.min(MAX_INT8, Math.max(-MAX_INT8, Math.round(value)));
}

function encodeTemplate({ template }: TrainedCharacter): number[] {
  return template.flatMap((stroke) => [
    stroke.length,
    ...stroke.flatMap(({ x, y }) => [x * TEMPLATE_SCALE, y * TEMPLATE_SCALE]),
  ]);
}

function encodeReading({ character, reading }: TrainedCharacter): number[] {
  const text = `${reading.pinyin} ${reading.zhuyin}`;
  if (text.length > READING_LENGTH) {
    throw new RangeError(`Reading "${text}" of ${character} exceeds ${READING_LENGTH} code units`);
  }
  return [...text.padEnd(READING_LENGTH)].map((letter) => letter.charCodeAt(0));
}

/** Returns where each of `lists` starts in their concatenation, followed by the total length. */
function computeOffsets(lists: readonly (readonly unknown[])[]): Uint32Array {
  const offsets = [0];
  for (const list of lists) offsets.push(offsets.at(-1)! + list.length);
  return Uint32Array.from(offsets);
}

/** Serialises a model in the layout that `decodeModel` reads. */
export function encodeModel(model: TrainedModel): Uint8Array {
  const { clusters } = model;
  const characters = clusters.flatMap((cluster) => cluster.characters);
  const templates = characters.map(encodeTemplate);
  const sections = [
    model.inkTable,
    model.embeddingMean,
    model.projection,
    computeOffsets(clusters.map((cluster) => cluster.characters)),
    Uint32Array.from(characters, ({ character }) => character.codePointAt(0)!),
    computeOffsets(templates),
    Uint16Array.from(characters.flatMap(encodeReading)),
    Uint8Array.from(characters, ({ isCommon }) => Number(isCommon)),
    Uint8Array.from(characters, ({ template }) => template.length),
    Int8Array.from(clusters.flatMap(({ centroid }) => [...centroid]).map(quantizeToInt8)),
    Int8Array.from(characters.flatMap(({ prototype }) => [...prototype]).map(quantizeToInt8)),
    Int8Array.from(templates.flat().map(quantizeToInt8)),
  ];
  const byteLength = sections.reduce(
    (sum, section) => sum + section.byteLength,
    HEADER_BYTE_LENGTH,
  );
  const header = Uint32Array.of(MODEL_MAGIC, MODEL_VERSION, byteLength, characters.length);
  return Buffer.concat([header, ...sections].map((section) => new Uint8Array(section.buffer)));
}
