import { SURNAMES } from '@/catalog/surnames';
import { createI18n } from '@/i18n/createI18n';
import { splitSentences } from '@/speech/splitSentences';
import { readDetail } from '@dev/readDetail';

import { listParagraphs } from './paragraphs';

const ANDROID_MAX_UTTERANCE_LENGTH = 4000;

const i18n = createI18n('en');
const entries = SURNAMES.map(({ traditional }) =>
  listParagraphs(i18n, readDetail(traditional)).map(({ text }) => text),
);
const texts = entries.flat();

test('the simplified text identifies each paragraph within its entry', () => {
  const repeatedKeys = entries.flatMap((entry) =>
    entry.map(({ hans }) => hans).filter((key, index, keys) => keys.indexOf(key) !== index),
  );

  expect(repeatedKeys).toEqual([]);
});

test('a sentence has the same index in both scripts', () => {
  const countSentences = (text) => splitSentences(text, 'zh').length;

  expect(texts.filter(({ hans, hant }) => countSentences(hans) !== countSentences(hant))).toEqual(
    [],
  );
});

test('no paragraph is too long for an Android utterance', () => {
  expect(
    texts.filter(
      ({ hans, en }) => Math.max(hans.length, en.length) >= ANDROID_MAX_UTTERANCE_LENGTH,
    ),
  ).toEqual([]);
});
