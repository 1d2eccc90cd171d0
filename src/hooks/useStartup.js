import { useQuery } from '@tanstack/react-query';
import { startApp } from '../services/startApp';

/** Opens the database once. The query's data is the service context; `refetch` retries after a failure. */
export function useStartup(adapters) {
  return useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(adapters),
    // A static query is exempt from invalidation, which would open a second connection.
    staleTime: 'static',
    structuralSharing: false,
  });
}
