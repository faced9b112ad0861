import fs from 'node:fs';
import path from 'node:path';

import type { LicenceText } from '@/catalog/types';

import { dependencies } from '../../package.json';

/** The licences of the data and fonts that require their text to accompany them. */
const DATA_LICENCE_FILES = {
  'Arphic Public License (APL)': 'node_modules/hanzi-writer-data/ARPHICPL.TXT',
  'SIL Open Font License (OFL)': 'node_modules/@expo-google-fonts/noto-serif/LICENSE_FONT',
  'Apache License 2.0': 'node_modules/opencc-js/LICENSES/Apache-2.0.txt',
};
const COPYRIGHT_NOTICE_PATTERN = /^Copyright .*/gm;

interface LibraryLicence {
  spdxId: string;
  notices: string[];
  terms: string;
}

function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim());
}

/** Returns `undefined` for a package that is published without a licence file. */
function readLibraryLicence(packageName: string): LibraryLicence | undefined {
  const directory = path.join('node_modules', packageName);
  const readFile = (name: string): string => fs.readFileSync(path.join(directory, name), 'utf8');
  const fileName = fs.readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName === undefined) return undefined;
  const text = readFile(fileName);
  return {
    spdxId: (JSON.parse(readFile('package.json')) as { license: string }).license,
    notices: text.match(COPYRIGHT_NOTICE_PATTERN) ?? [],
    terms: text.split(COPYRIGHT_NOTICE_PATTERN).at(-1)!,
  };
}

/** Returns each licence of the direct dependencies once, preceded by their copyright notices. */
function buildLibraryLicenceTexts(): LicenceText[] {
  const licences = Object.keys(dependencies).flatMap((name) => readLibraryLicence(name) ?? []);
  return Array.from(new Set(licences.map(({ spdxId }) => spdxId)), (spdxId) => {
    const group = licences.filter((licence) => licence.spdxId === spdxId);
    const notices = [...new Set(group.flatMap((licence) => licence.notices))];
    return {
      name: `${spdxId} License`,
      paragraphs: [notices.join('\n'), ...splitParagraphs(group[0]!.terms)],
    };
  });
}

export function buildLicenceTexts(): LicenceText[] {
  const dataLicenceTexts = Object.entries(DATA_LICENCE_FILES).map(([name, file]) => ({
    name,
    paragraphs: splitParagraphs(fs.readFileSync(file, 'utf8')),
  }));
  return [...dataLicenceTexts, ...buildLibraryLicenceTexts()];
}
