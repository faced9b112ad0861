import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/design-system/components/HighlightedText';
import type { Script } from '@/i18n/languages';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { findMatchRange } from '../search/findMatchRange';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { SearchMatch, SearchTermKind } from '../search/searchTypes';
import { formatSpellingUsage } from '../surnameText';
import type { Surname } from '../types';
import { SurnameRow } from './SurnameRow';

function getReasonKey({ surname, term }: SearchMatch): SearchTermKind | Script {
  if (term.kind !== 'character' || surname.hanzi === surname.traditional) return term.kind;
  if (term.text === surname.traditional) return 'traditional';
  return term.text === surname.hanzi ? 'simplified' : term.kind;
}

/** Returns the spelling that the query matches in full, or `undefined` for any other match. */
function getMatchedSpelling({ term, key }: SearchMatch): string | undefined {
  const isSpelling = term.kind === 'spelling' || term.kind === 'wadeGiles';
  return isSpelling && normalizeSearchText(term.text) === key ? term.text : undefined;
}

interface SearchResultRowProps {
  match: SearchMatch;
  /** True when `match` corrects a typo, so that its spelling is not the one that the user typed. */
  isCorrection: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: (surname: Surname, spelling?: string) => void;
}

export function SearchResultRow({
  match,
  isCorrection,
  onPress,
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const { t, i18n } = useTranslation('search');
  const { script } = useReadingPreferences();
  const { surname, term } = match;
  const termText = script === 'traditional' ? (term.hant ?? term.text) : term.text;
  const reason = t(`reason.${getReasonKey(match)}`, { usage: formatSpellingUsage(i18n, term) });
  const description = `${termText} ${reason}`;
  return (
    <SurnameRow
      surname={surname}
      accessibilityHint={description}
      onPress={() => onPress(surname, isCorrection ? undefined : getMatchedSpelling(match))}
      {...rowProps}
    >
      <HighlightedText
        variant="label"
        color="foregroundMuted"
        text={description}
        range={findMatchRange(termText, match.key)}
      />
    </SurnameRow>
  );
}
