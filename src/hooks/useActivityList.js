import { keepPreviousData } from '@tanstack/react-query';
import { loadActivityIndex, loadActivityMonth } from '../services/activities/activityList';
import { useServiceQuery } from './useServices';

/** The query's data is `{ items, hasActivities }`. `sport` is null for every sport. */
export function useActivityIndex(sport) {
  return useServiceQuery(['activityIndex', sport], loadActivityIndex, {
    placeholderData: keepPreviousData,
    // Rows are memoised on primitive props, so comparing thousands of items would gain nothing.
    structuralSharing: false,
  });
}

/** The query's data is the activity with its `zoneSec`. The rows of one `month` share one read. */
export function useListedActivity(activityId, month) {
  return useServiceQuery(['activityMonth', month], loadActivityMonth, {
    select: (activitiesById) => activitiesById[activityId],
  });
}
