import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const RESET_COUNT_KEY = 'dataResetCount';
// The queries that App itself holds. All others belong to the screens.
const RETAINED_QUERY_NAMES = ['startup', 'flag', RESET_COUNT_KEY];

/** Returns the navigator's key, which changes whenever all data has been deleted or replaced. */
export function useDataResetCount() {
  return useQuery({ queryKey: [RESET_COUNT_KEY], queryFn: skipToken, initialData: 0 }).data;
}

/** Returns a function that discards every cached result and mounts the screens again, from the first. */
export function useDataReset() {
  const queryClient = useQueryClient();
  return function resetData() {
    queryClient.removeQueries({ predicate: ({ queryKey }) => !RETAINED_QUERY_NAMES.includes(queryKey[0]) });
    queryClient.setQueryData([RESET_COUNT_KEY], (resetCount) => resetCount + 1);
  };
}
