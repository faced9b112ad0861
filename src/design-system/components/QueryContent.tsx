import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { LoadingIndicator } from './LoadingIndicator';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state with Retry, or the data of an asset query. */
export function QueryContent<Data>({
  query,
  errorTitle,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation('common');
  if (query.isSuccess) return children(query.data);
  if (query.isPending) return <LoadingIndicator />;
  return (
    <StateMessage title={errorTitle} message={t('assetReadFailed')}>
      <Button label={t('retry')} icon="refresh" onPress={() => query.refetch()} />
    </StateMessage>
  );
}
