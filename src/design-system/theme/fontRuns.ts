import type { Script } from '@/i18n/languages';
import { SIMPLIFIED_FONT_ONLY_CHARACTERS } from '@generated/fonts';

import { CJK_RANGES, type FontSubset } from './fontSubsets';

export interface FontRun {
  text: string;
  subset: FontSubset;
}

// Quotation marks, dashes and zhuyin tone marks take the CJK font only beside CJK characters.
const CJK_RUN_PATTERN = new RegExp(`([“‘˙]*[${CJK_RANGES}][${CJK_RANGES}“”‘’…—·ˊˇˋ˙]*)`);
const SIMPLIFIED_ONLY_RUN_PATTERN = new RegExp(`([${SIMPLIFIED_FONT_ONLY_CHARACTERS}]+)`, 'u');

/** `pattern` has one capturing group, so `split` returns its matches at the odd indexes. */
function splitRun(run: FontRun, pattern: RegExp, matchSubset: FontSubset): FontRun[] {
  return run.text
    .split(pattern)
    .map((text, index) => ({ text, subset: index % 2 === 1 ? matchSubset : run.subset }))
    .filter(({ text }) => text !== '');
}

/** Splits `text` by font subset, because React Native accepts no font fallback list. */
export function splitFontRuns(text: string, script: Script): FontRun[] {
  return splitRun({ text, subset: 'latin' }, CJK_RUN_PATTERN, script).flatMap((run) =>
    run.subset === 'traditional' ? splitRun(run, SIMPLIFIED_ONLY_RUN_PATTERN, 'simplified') : run,
  );
}
