import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useRef } from 'react';
import { getUserMessage } from '../utils/UserFacingError';
import { useOverlay } from './useOverlay';

const SAVE_ERROR_MESSAGE = 'Couldn’t save. Nothing was changed, so please try again.';

/** Holds the `context` that every service takes: the adapters and the open database. */
export const ServiceContext = createContext(null);

export function useServiceContext() {
  return useContext(ServiceContext);
}

/** Reads `service(context, ...parameters)`. `queryKey` is `[name, ...parameters]`. */
export function useServiceQuery(queryKey, service, options) {
  const context = useServiceContext();
  return useQuery({ queryKey, queryFn: () => service(context, ...queryKey.slice(1)), ...options });
}

/**
 * Writes with `service(context, variables)`, then refreshes every query. A failure shows a toast: the
 * message of a UserFacingError, else `errorMessage`. `mutate` is ignored while a call is pending, so a
 * double tap saves once.
 */
export function useServiceMutation(service, { errorMessage = SAVE_ERROR_MESSAGE, ...options } = {}) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { showToast } = useOverlay();
  const isPendingRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (variables) => service(context, variables),
    onError: (error) => showToast(getUserMessage(error, errorMessage), 'error'),
    onSettled: () => {
      isPendingRef.current = false;
      queryClient.invalidateQueries();
    },
    ...options,
  });

  function mutate(variables, callbacks) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutation.mutate(variables, callbacks);
  }

  return { ...mutation, mutate };
}
