import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { useIsOnline } from '@/platform/useIsOnline';
import { useSetting, useUserDataStore } from '@/user-data/hooks';

import { CloudSyncContext, type SyncStatus } from './sync/CloudSyncContext';
import { subscribeToSyncTriggers } from './sync/subscribeToSyncTriggers';
import { UnreadableShardError } from './sync/syncFormat';
import { syncUserData } from './sync/syncUserData';

const QUERY_KEY = ['cloudSync'];
const POLL_INTERVAL_MS = 5 * 60_000;

/** Syncs the user data while the `cloudSync` setting is on and the device is online. */
export function CloudSyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { syncStore } = useServices();
  const store = useUserDataStore();
  const queryClient = useQueryClient();
  const isEnabled = useSetting('cloudSync') && syncStore !== null;
  const isOnline = useIsOnline();
  const canSync = isEnabled && isOnline;

  const { refetch, isFetching, isSuccess, error, dataUpdatedAt } = useQuery({
    queryKey: QUERY_KEY,
    // A query function must resolve to a value.
    queryFn: syncStore
      ? ({ signal }) => syncUserData(syncStore, store, signal).then(() => null)
      : skipToken,
    enabled: canSync,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (!canSync) return undefined;
    const unsubscribe = subscribeToSyncTriggers(store, () => void refetch());
    return () => {
      unsubscribe();
      void queryClient.cancelQueries({ queryKey: QUERY_KEY });
    };
  }, [canSync, store, refetch, queryClient]);

  function getStatus(): SyncStatus {
    if (!syncStore) return 'unsupported';
    if (!isEnabled) return 'off';
    if (!isOnline) return 'offline';
    if (isFetching) return 'syncing';
    if (isSuccess) return 'synced';
    return error instanceof UnreadableShardError ? 'unreadable' : 'offline';
  }

  const cloudSync = {
    isEnabled,
    status: getStatus(),
    syncedAt: dataUpdatedAt,
    requestSync: (): void => void refetch(),
  };
  return <CloudSyncContext value={cloudSync}>{children}</CloudSyncContext>;
}
