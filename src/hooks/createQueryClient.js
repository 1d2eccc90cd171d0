import { QueryClient } from '@tanstack/react-query';

/** All data is local: no query waits for a network or retries, and only a write makes one stale. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
