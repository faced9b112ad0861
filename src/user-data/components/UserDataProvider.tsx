import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/platform/ServicesContext';

import { UserDataContext } from '../hooks';
import { createUnsavedStore, openUserDataStore } from '../userDataStore';
import { LoadFailure } from './LoadFailure';
import { PreferencesProvider } from './PreferencesProvider';

interface UserDataProviderProps {
  /** Loading starts on mount, and rendering waits until this is true. */
  canRender: boolean;
  children: ReactNode;
}

export function UserDataProvider({
  canRender,
  children,
}: UserDataProviderProps): ReactElement | null {
  const { storage } = useServices();
  const [unsavedStore] = useState(createUnsavedStore);
  const [isFailureAccepted, setIsFailureAccepted] = useState(false);
  const query = useQuery({
    queryKey: ['userDataStore'],
    queryFn: () => openUserDataStore(storage),
  });

  if (query.isPending || !canRender) return null;
  return (
    <UserDataContext value={query.data ?? unsavedStore}>
      <PreferencesProvider>
        {query.isError && !isFailureAccepted ? (
          <LoadFailure
            error={query.error}
            onRetry={() => query.refetch()}
            onContinue={() => setIsFailureAccepted(true)}
          />
        ) : (
          children
        )}
      </PreferencesProvider>
    </UserDataContext>
  );
}
