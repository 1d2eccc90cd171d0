import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { loadActivityEfforts, loadRangeEfforts } from '../services/bestEfforts';
import { useServiceQuery } from './useServices';

export function useActivityEfforts(activityId) {
  return useServiceQuery(['activityEfforts', activityId], loadActivityEfforts);
}

/** The previous range stays on screen while another one loads. Like useTrends, it waits while hidden. */
export function useRangeEfforts(fromDate, toDate) {
  return useServiceQuery(['rangeEfforts', fromDate, toDate], loadRangeEfforts, {
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
