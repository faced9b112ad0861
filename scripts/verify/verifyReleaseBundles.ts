import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7.5;
const MAX_TOTAL_MB = 35;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(benchmarks|dev|e2e|scripts)\/.*\.[jt]sx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const exportDirectory = process.argv[2] ?? 'dist';

function readJson<Value>(file: string): Value {
  return JSON.parse(fs.readFileSync(path.join(exportDirectory, file), 'utf8')) as Value;
}

function getSizeInMb(file: string): number {
  return fs.statSync(path.join(exportDirectory, file)).size / BYTES_PER_MB;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bytecodeMb = getSizeInMb(bundle);
  const totalMb = [...new Set(assets.map((asset) => asset.path))].reduce(
    (total, file) => total + getSizeInMb(file),
    bytecodeMb,
  );
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, with assets ${totalMb.toFixed(2)} MB`,
  );

  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
    [],
  );
  assert(bytecodeMb <= MAX_BYTECODE_MB, `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  assert(totalMb <= MAX_TOTAL_MB, `The ${platform} export exceeds ${MAX_TOTAL_MB} MB`);
}
