import { createContext } from 'react';

import { useRequiredContext } from '@/platform/useRequiredContext';

export type SyncStatus = 'unsupported' | 'off' | 'syncing' | 'synced' | 'offline' | 'unreadable';

export interface CloudSync {
  /** True when the build has a `SyncStore` and the user has turned sync on. */
  isEnabled: boolean;
  status: SyncStatus;
  /** The time of the last successful sync since launch, or 0. */
  syncedAt: number;
  requestSync: () => void;
}

export const CloudSyncContext = createContext<CloudSync | null>(null);

export function useCloudSync(): CloudSync {
  return useRequiredContext(CloudSyncContext, 'CloudSyncContext');
}
