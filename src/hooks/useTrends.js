import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { loadTrends } from '../services/trends/loadTrends';
import { useServiceQuery } from './useServices';

/**
 * Queries loadTrends once `rangeName` is known. The previous range stays until the next has loaded.
 * After a write it waits until the screen is shown, so that hidden charts do not delay the visible screen.
 */
export function useTrends(rangeName, followsLastActivity) {
  const isFocused = useIsFocused();
  return useServiceQuery(['trends', rangeName, followsLastActivity], loadTrends, {
    enabled: isFocused && rangeName !== undefined,
    placeholderData: keepPreviousData,
  });
}
