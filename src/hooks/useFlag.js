import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { loadFlag, saveFlag } from '../services/flags';
import { useServiceContext } from './useServices';

/** Reads the flag `name` without the service context, which exists only once the database is open. */
export function useFlagQuery(adapters, name) {
  return useQuery({ queryKey: ['flag', name], queryFn: () => loadFlag(adapters, name) });
}

/** Returns `[value, setValue]` for a stored string preference. `value` is undefined until it is read. */
export function useFlag(name) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { data } = useFlagQuery(context, name);
  const { mutate } = useMutation({
    mutationFn: (value) => saveFlag(context, name, value),
    onMutate: (value) => queryClient.setQueryData(['flag', name], value),
  });
  return [data, mutate];
}
