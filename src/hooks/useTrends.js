import { keepPreviousData } from '@tanstack/react-query';
import { loadTrends } from '../services/trends/loadTrends';
import { useServiceQuery } from './useServices';

/** Queries loadTrends once `rangeName` is known. The previous range stays until the next has loaded. */
export function useTrends(rangeName, followsLastActivity) {
  return useServiceQuery(['trends', rangeName, followsLastActivity], loadTrends, {
    enabled: rangeName !== undefined,
    placeholderData: keepPreviousData,
  });
}
