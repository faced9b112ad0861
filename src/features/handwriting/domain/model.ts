import type { Polyline, Vector } from '@/design-system/drawing/geometry';

import { FEATURE_COUNT } from './features';
import { SEGMENT_CONTEXT_COUNT } from './ligatures';

/** "XYHW" as a little-endian uint32. docs/handwriting.md describes the file layout. */
export const MODEL_MAGIC = 0x57485958;
export const MODEL_VERSION = 2;
export const HEADER_BYTE_LENGTH = 16;
export const EMBEDDING_SIZE = 96;
export const CLUSTER_COUNT = 512;
/** Clusters are formed and searched in this many leading dimensions of the embedding. */
export const CLUSTER_DIMENSION_COUNT = 24;
/** Fits the longest pinyin, a space and the longest zhuyin. */
export const READING_LENGTH = 11;
/** Template coordinates are stored as int8 multiples of 1 / `TEMPLATE_SCALE`. */
export const TEMPLATE_SCALE = 128;

/** One syllable with its tone mark. Both are empty for a component that has no reading. */
export interface Reading {
  readonly pinyin: string;
  readonly zhuyin: string;
}

export interface RecognizerModel {
  readonly characterCount: number;
  /** For each segment context, the probability that the segment is not a ligature. */
  readonly inkTable: Float32Array;
  /** The projection of the mean features of all characters. */
  readonly embeddingMean: Float32Array;
  /** `EMBEDDING_SIZE` rows of `FEATURE_COUNT` weights, the most discriminative row first. */
  readonly projection: Float32Array;
  /** Cluster `index` owns the characters from `clusterOffsets[index]` to the next offset. */
  readonly clusterOffsets: Uint32Array;
  readonly codePoints: Uint32Array;
  /** Character `index` owns `templates` from `templateOffsets[index]` to the next offset. */
  readonly templateOffsets: Uint32Array;
  /** For each character, its pinyin, a space and its zhuyin, padded to `READING_LENGTH`. */
  readonly readingCodeUnits: Uint16Array;
  /** 1 for a frequently used character, otherwise 0. */
  readonly commonFlags: Uint8Array;
  readonly strokeCounts: Uint8Array;
  /** The mean prototype of each cluster. */
  readonly clusterCentroids: Int8Array;
  /** The mean embedding of each character. */
  readonly prototypes: Int8Array;
  /** For each stroke, a vertex count followed by that many x, y pairs. */
  readonly templates: Int8Array;
  readonly surnameCharacters: ReadonlySet<string>;
}

/** Validates the header against the length of `buffer` and returns the character count. */
function parseHeader(buffer: ArrayBuffer): number {
  if (buffer.byteLength < HEADER_BYTE_LENGTH) {
    throw new Error(
      `Handwriting model is truncated: ${buffer.byteLength} bytes cannot hold the header`,
    );
  }
  const [magic, version, byteLength, characterCount] = new Uint32Array(buffer, 0, 4);
  if (magic !== MODEL_MAGIC) {
    throw new Error('File is not a handwriting model: it does not start with "XYHW"');
  }
  if (version !== MODEL_VERSION) {
    throw new Error(`Handwriting model has version ${version}, expected ${MODEL_VERSION}`);
  }
  if (byteLength !== buffer.byteLength) {
    throw new Error(
      `Handwriting model is truncated or padded: ${buffer.byteLength} bytes, expected ${byteLength}`,
    );
  }
  return characterCount!;
}

interface SectionConstructor<Section> {
  readonly BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Section;
}

/**
 * Parses a model file. The characters of `surnames`, single or compound, get a cost bonus.
 *
 * @throws Error if `bytes` is truncated, or has another format or version.
 */
export function decodeModel(bytes: Uint8Array, surnames: readonly string[] = []): RecognizerModel {
  // Typed-array views need aligned offsets, which a copy guarantees and `bytes` does not.
  const { buffer } = new Uint8Array(bytes);
  const characterCount = parseHeader(buffer);
  let byteOffset = HEADER_BYTE_LENGTH;

  function readSection<Section>(ArrayType: SectionConstructor<Section>, length: number): Section {
    const startOffset = byteOffset;
    byteOffset += length * ArrayType.BYTES_PER_ELEMENT;
    if (byteOffset > buffer.byteLength) {
      throw new Error(
        `Handwriting model is corrupt: a section ends at byte ${byteOffset} of ${buffer.byteLength}`,
      );
    }
    return new ArrayType(buffer, startOffset, length);
  }

  // Properties are evaluated in source order, which is the order of the sections in the file.
  return {
    characterCount,
    inkTable: readSection(Float32Array, SEGMENT_CONTEXT_COUNT),
    embeddingMean: readSection(Float32Array, EMBEDDING_SIZE),
    projection: readSection(Float32Array, EMBEDDING_SIZE * FEATURE_COUNT),
    clusterOffsets: readSection(Uint32Array, CLUSTER_COUNT + 1),
    codePoints: readSection(Uint32Array, characterCount),
    templateOffsets: readSection(Uint32Array, characterCount + 1),
    readingCodeUnits: readSection(Uint16Array, characterCount * READING_LENGTH),
    commonFlags: readSection(Uint8Array, characterCount),
    strokeCounts: readSection(Uint8Array, characterCount),
    clusterCentroids: readSection(Int8Array, CLUSTER_COUNT * EMBEDDING_SIZE),
    prototypes: readSection(Int8Array, characterCount * EMBEDDING_SIZE),
    templates: readSection(Int8Array, buffer.byteLength - byteOffset),
    surnameCharacters: new Set(surnames.join('')),
  };
}

export function getCharacter(model: RecognizerModel, characterIndex: number): string {
  return String.fromCodePoint(model.codePoints[characterIndex]!);
}

export function getReading(model: RecognizerModel, characterIndex: number): Reading {
  const offset = characterIndex * READING_LENGTH;
  const codeUnits = model.readingCodeUnits.subarray(offset, offset + READING_LENGTH);
  const [pinyin = '', zhuyin = ''] = String.fromCharCode(...codeUnits).split(' ');
  return { pinyin, zhuyin };
}

/** Returns the normalised reference strokes of a character. */
export function getTemplate(model: RecognizerModel, characterIndex: number): Polyline[] {
  const { templates, templateOffsets } = model;
  const strokes: Polyline[] = [];
  let offset = templateOffsets[characterIndex]!;
  while (offset < templateOffsets[characterIndex + 1]!) {
    const vertexCount = templates[offset++]!;
    const stroke: Vector[] = [];
    for (; stroke.length < vertexCount; offset += 2) {
      stroke.push({
        x: templates[offset]! / TEMPLATE_SCALE,
        y: templates[offset + 1]! / TEMPLATE_SCALE,
      });
    }
    strokes.push(stroke);
  }
  return strokes;
}
