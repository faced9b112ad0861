import { findExactMatches } from './findMatches';
import { normalizeSearchText } from './normalizeSearchText';
import { isSurnameTerm, type SearchIndex, type SearchMatch } from './searchTypes';

/** Han characters and Hangul syllables. */
const CJK_WORD_PATTERN = /[\u3400-\u9FFF\uAC00-\uD7A3]+/;
/** The words before the surname in 我姓陈, 老王 and 阿李. In 阿姓, 阿 is the surname. */
const CJK_PREFIX_PATTERN = /^(?:我|免[贵貴])?姓|^[老小阿](?![姓氏家])/;
/** Captures the text that ends with the surname in 陈姓起源 and 太原王氏. */
const CLAN_PATTERN = /^(.+?)[姓氏]/;
/** Captures the hall name of a plaque such as 颍川衍派. */
const PLAQUE_PATTERN = /^(..)(?:[堂郡]|衍派|世[家泽澤]|[传傳流]芳)/;

const WORD_SEPARATOR_PATTERN = /['’]s\b|[\s,.]+/;
const IGNORED_WORDS = new Set(
  'mr mrs ms miss madam mdm dr prof the family clan surname name hall'.split(' '),
);

function findCompoundMatches(index: SearchIndex, keys: readonly string[]): SearchMatch[] {
  return findExactMatches(index, keys).filter(
    ({ surname, term }) => surname.isCompound && isSurnameTerm(term),
  );
}

function findCjkNameMatches(index: SearchIndex, word: string): SearchMatch[] {
  const name = word.replace(CJK_PREFIX_PATTERN, '');
  const clanName = CLAN_PATTERN.exec(name)?.[1];
  const hallName = PLAQUE_PATTERN.exec(name)?.[1];
  if (hallName && !clanName) return findExactMatches(index, [hallName]);

  const keys = [1, 2].map((length) =>
    normalizeSearchText(clanName?.slice(-length) ?? name.slice(0, length)),
  );
  const compoundMatches = findCompoundMatches(index, keys);
  return compoundMatches.length > 0 ? compoundMatches : findExactMatches(index, keys);
}

/** The surname is the first or the last word, or two words for a compound such as Au Yeung. */
function findLatinNameMatches(index: SearchIndex, name: string): SearchMatch[] {
  const words = name
    .split(WORD_SEPARATOR_PATTERN)
    .map(normalizeSearchText)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word));
  const wordPairs = [words.slice(0, 2).join(''), words.slice(-2).join('')];
  const keys = [
    ...words.slice(0, 1),
    ...words.slice(-1),
    ...findCompoundMatches(index, wordPairs).map(({ key }) => key),
  ];
  return findExactMatches(index, keys).filter(({ term }) => term.kind !== 'meaning');
}

/** Matches the surname or hall inside a longer query: Jackie Chan, Mr Tan, 王小明, 陈氏宗祠. */
export function findNameMatches(index: SearchIndex, query: string): SearchMatch[] {
  const name = query.normalize('NFKC');
  const cjkWord = CJK_WORD_PATTERN.exec(name)?.[0];
  return cjkWord ? findCjkNameMatches(index, cjkWord) : findLatinNameMatches(index, name);
}
