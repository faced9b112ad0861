// Trains recognizer.bin from hanzi-writer-data. Usage: tsx scripts/handwriting/trainModel.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pinyin as convertToPinyin } from 'pinyin-pro';

import type { Polyline } from '@/design-system/drawing/geometry';
import {
  embedFeatures,
  extractFeatures,
  FEATURE_COUNT,
  projectFeatures,
} from '@/features/handwriting/domain/features';
import { estimateInkProbabilities } from '@/features/handwriting/domain/ligatures';
import { EMBEDDING_SIZE, type Reading } from '@/features/handwriting/domain/model';
import { normalizeStrokes } from '@/features/handwriting/domain/normalizeStrokes';

import { augmentTemplate } from './augmentTemplate';
import { buildTemplate } from './buildTemplate';
import { listCharacters, listCommonCharacters, readMedians } from './characterData';
import { clusterCharacters } from './clusterCharacters';
import { composeMissingCharacters } from './composedCharacters';
import {
  accumulateScatter,
  computeDiscriminants,
  createMatrix,
  type Matrix,
} from './discriminantAnalysis';
import { encodeModel, MAX_INT8, type TrainedModel } from './encodeModel';
import { createRandom, type Random } from './random';
import { trainInkTable } from './trainInkTable';
import { convertToZhuyin } from '../phonetics/convertToZhuyin';

const SEED = 967;
const SAMPLES_PER_CHARACTER = 100;
/** The within-class scatter is pooled over all characters, so a few samples of each suffice. */
const SCATTER_SAMPLES_PER_CHARACTER = 4;
const OUTPUT_PATH = join(__dirname, 'recognizer.bin');
/** The syllables of 哟 and 嗯, which are outside the standard table. */
const INTERJECTION_ZHUYIN: Record<string, string> = { yō: 'ㄧㄛ', ǹg: 'ㄣˋ' };

interface FeatureStatistics {
  readonly classMeans: Float32Array[];
  readonly featureMean: Float32Array;
  readonly withinScatter: Matrix;
  readonly betweenScatter: Matrix;
}

function computeMean(samples: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(FEATURE_COUNT);
  for (const sample of samples) {
    for (let index = 0; index < FEATURE_COUNT; index++) mean[index]! += sample[index]!;
  }
  return mean.map((sum) => sum / samples.length);
}

function collectStatistics(
  templates: readonly Polyline[][],
  inkTable: Float32Array,
  random: Random,
): FeatureStatistics {
  const withinScatter = createMatrix(FEATURE_COUNT);
  const classMeans = templates.map((template) => {
    const samples = Array.from({ length: SAMPLES_PER_CHARACTER }, () => {
      const strokes = normalizeStrokes(augmentTemplate(template, random));
      return extractFeatures(strokes, estimateInkProbabilities(inkTable, strokes));
    });
    const classMean = computeMean(samples);
    for (const sample of samples.slice(0, SCATTER_SAMPLES_PER_CHARACTER)) {
      accumulateScatter(withinScatter, sample, classMean);
    }
    return classMean;
  });

  const featureMean = computeMean(classMeans);
  const betweenScatter = createMatrix(FEATURE_COUNT);
  for (const classMean of classMeans) accumulateScatter(betweenScatter, classMean, featureMean);
  return { classMeans, featureMean, withinScatter, betweenScatter };
}

/** Flattens `discriminants`, scaled so that the projected `centeredMeans` fill the int8 range. */
function buildProjection(
  discriminants: Float64Array[],
  centeredMeans: Float32Array[],
): Float32Array {
  let maxMagnitude = 0;
  for (const mean of centeredMeans) {
    for (const discriminant of discriminants) {
      const value = discriminant.reduce((sum, weight, index) => sum + weight * mean[index]!, 0);
      maxMagnitude = Math.max(maxMagnitude, Math.abs(value));
    }
  }
  const weights = discriminants.flatMap((discriminant) => [...discriminant]);
  return Float32Array.from(weights, (weight) => (weight * MAX_INT8) / maxMagnitude);
}

function lookUpReading(character: string): Reading {
  const pinyin = convertToPinyin(character);
  // pinyin-pro returns its input when it has no reading.
  if (pinyin === character) return { pinyin: '', zhuyin: '' };
  return { pinyin, zhuyin: INTERJECTION_ZHUYIN[pinyin] ?? convertToZhuyin(pinyin) };
}

function trainModel(): TrainedModel {
  const mediansByCharacter = new Map([
    ...composeMissingCharacters(),
    ...listCharacters().map((character) => [character, readMedians(character)] as const),
  ]);
  const characters = [...mediansByCharacter.keys()];
  const commonCharacters = listCommonCharacters();
  const templates = [...mediansByCharacter.values()].map(buildTemplate);
  const random = createRandom(SEED);
  const inkTable = trainInkTable(templates, random);
  const { classMeans, featureMean, withinScatter, betweenScatter } = collectStatistics(
    templates,
    inkTable,
    random,
  );
  const centeredMeans = classMeans.map((classMean) =>
    classMean.map((value, index) => value - featureMean[index]!),
  );
  const discriminants = computeDiscriminants(withinScatter, betweenScatter);
  const projection = buildProjection(discriminants.slice(0, EMBEDDING_SIZE), centeredMeans);
  const embeddingMean = projectFeatures(projection, featureMean);
  const trainedCharacters = characters.map((character, index) => ({
    character,
    reading: lookUpReading(character),
    isCommon: commonCharacters.has(character),
    prototype: embedFeatures({ projection, embeddingMean }, classMeans[index]!),
    template: templates[index]!,
  }));
  return {
    inkTable,
    embeddingMean,
    projection,
    clusters: clusterCharacters(trainedCharacters, random),
  };
}

const bytes = encodeModel(trainModel());
writeFileSync(OUTPUT_PATH, bytes);
console.log(`Wrote ${bytes.length} bytes to ${OUTPUT_PATH}`);
