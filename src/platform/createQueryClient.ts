import { QueryClient } from '@tanstack/react-query';

/** Each query reads immutable local data, so none becomes stale or waits for a connection. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
