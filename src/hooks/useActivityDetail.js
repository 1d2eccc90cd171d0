import { loadActivityDetail, loadActivityStream } from '../services/activities/activityDetail';
import { useServiceQuery } from './useServices';

export function useActivityDetail(activityId) {
  return useServiceQuery(['activityDetail', activityId], loadActivityDetail);
}

/** A stream is too large to compare sample by sample on a refresh, or to cache once its screen has closed. */
export function useActivityStream(activityId) {
  return useServiceQuery(['activityStream', activityId], loadActivityStream, {
    structuralSharing: false,
    gcTime: 0,
  });
}
