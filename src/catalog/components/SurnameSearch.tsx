import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/design-system/components/QueryContent';
import { ScrollContent } from '@/design-system/components/ScrollContent';

import { useSearchIndex } from '../queries';
import { SearchResultList, type SearchResultListProps } from './SearchResultList';

interface SurnameSearchProps extends Omit<SearchResultListProps, 'index'> {
  /** Rendered while `query` is blank. */
  children: ReactNode;
}

/** Loads the search index on mount, so that it is ready before the first keystroke. */
export function SurnameSearch({ children, ...listProps }: SurnameSearchProps): ReactElement {
  const { t } = useTranslation('search');
  const indexQuery = useSearchIndex();
  if (listProps.query.trim() === '')
    return <ScrollContent keyboardDismissMode="on-drag">{children}</ScrollContent>;
  return (
    <QueryContent query={indexQuery} errorTitle={t('unavailable')}>
      {(index) => <SearchResultList index={index} {...listProps} />}
    </QueryContent>
  );
}
