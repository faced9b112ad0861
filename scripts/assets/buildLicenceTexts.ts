import fs from 'node:fs';

import type { LicenceText } from '@/catalog/types';

/** The works that ship in the app under a licence that requires its text to accompany them. */
const LICENCE_FILES = {
  'Arphic Public License (APL)': 'hanzi-writer-data/ARPHICPL.TXT',
  'SIL Open Font License (OFL)': '@expo-google-fonts/noto-serif/LICENSE_FONT',
  'MIT License': '@expo/vector-icons/LICENSE',
};

export function buildLicenceTexts(): LicenceText[] {
  return Object.entries(LICENCE_FILES).map(([name, file]) => ({
    name,
    paragraphs: fs
      .readFileSync(`node_modules/${file}`, 'utf8')
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()),
  }));
}
