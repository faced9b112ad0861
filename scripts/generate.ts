import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { readSourceCharacters } from './assets/collectFontText';
import { OUTPUT_DIRECTORY } from './assets/outputFiles';
import { listFiles } from './listFiles';

const FINGERPRINT_FILE = path.join(OUTPUT_DIRECTORY, 'fingerprint.txt');

/** Lists this script and each project module that it imports, directly or not. */
function listGeneratorModules(): string[] {
  const { metafile } = buildSync({
    entryPoints: ['scripts/generate.ts'],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  return Object.keys(metafile.inputs);
}

/** Hashes the inputs and the names of the outputs, so that a stale or missing output is detected. */
function computeFingerprint(): string {
  const hash = createHash('sha256').update(readSourceCharacters());
  for (const file of ['package-lock.json', ...listFiles('content'), ...listGeneratorModules()]) {
    hash.update(file).update(fs.readFileSync(file));
  }
  const outputFiles = listFiles(OUTPUT_DIRECTORY).filter((file) => file !== FINGERPRINT_FILE);
  return hash.update(outputFiles.join()).digest('hex');
}

function isUpToDate(): boolean {
  return (
    fs.existsSync(FINGERPRINT_FILE) &&
    fs.readFileSync(FINGERPRINT_FILE, 'utf8') === computeFingerprint()
  );
}

async function generateIfStale(): Promise<void> {
  if (isUpToDate()) return;
  fs.rmSync(FINGERPRINT_FILE, { force: true });

  // These modules load large dictionaries, which an up-to-date run does not need.
  const { ContentError, loadContent } = await import('./content/loadContent');
  const { validateContent } = await import('./content/validateContent');
  const { generateAssets } = await import('./assets/generateAssets');

  const content = loadContent('content');
  const issues = validateContent(content);
  if (issues.length > 0) throw new ContentError(issues);
  await generateAssets(content);
  fs.writeFileSync(FINGERPRINT_FILE, computeFingerprint());
  console.log(`Generated ${OUTPUT_DIRECTORY} in ${process.uptime().toFixed(1)} s`);
}

generateIfStale().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
