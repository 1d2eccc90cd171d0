import { keepPreviousData } from '@tanstack/react-query';
import { loadActivityEfforts, loadRangeEfforts } from '../services/bestEfforts';
import { useServiceQuery } from './useServices';

export function useActivityEfforts(activityId) {
  return useServiceQuery(['activityEfforts', activityId], loadActivityEfforts);
}

/** The previous range stays on screen while another one loads. */
export function useRangeEfforts(fromDate, toDate) {
  return useServiceQuery(['rangeEfforts', fromDate, toDate], loadRangeEfforts, {
    placeholderData: keepPreviousData,
  });
}
