import type { LocalizedText, Surname, SurnameDetail } from '@/catalog/types';

import { buildHomophones } from './buildHomophones';
import { findNamePrefixes } from './findNamePrefixes';
import { writeBundledJson, writeOutputFile } from './outputFiles';

const SILENCE_DURATION_S = 5;
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;

/** Returns a mono PCM WAV file whose samples are all zero. */
function buildSilentTrack(): Buffer {
  const dataSize = SILENCE_DURATION_S * SAMPLE_RATE * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataSize, 40);
  return file;
}

function listProse(detail: SurnameDetail): LocalizedText[] {
  const notes = [...detail.clanNames, ...detail.figures].flatMap(({ note }) => note ?? []);
  return [detail.trivia, ...detail.origins, ...detail.migration, detail.culturalNote, ...notes];
}

/** The homophones are never displayed, so the font subsets exclude them. */
export function writeSpeechAssets(
  surnames: readonly Surname[],
  details: readonly SurnameDetail[],
): void {
  const homophones = buildHomophones(surnames, JSON.stringify(details));
  const namePrefixes = surnames
    .filter(({ hanzi, isCompound }) => !isCompound && homophones.irregularSurnames.includes(hanzi))
    .flatMap((surname) => findNamePrefixes(surname, listProse(details[surname.id - 1]!)));
  writeBundledJson('homophones', { ...homophones, namePrefixes });
  writeOutputFile('silence.wav', buildSilentTrack());
  writeOutputFile(
    'silenceAsset.ts',
    `export const silenceAsset: number = require('./silence.wav');\n`,
  );
}
