import type { ReactNode } from 'react';

// TODO: implement.
export function CloudSyncProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
