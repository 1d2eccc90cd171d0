import { deleteActivity } from '../services/activities/deleteActivity';
import { saveActivity } from '../services/activities/saveActivity';
import { useServiceMutation } from './useServices';

export function useSaveActivity() {
  return useServiceMutation(saveActivity);
}

export function useDeleteActivity() {
  return useServiceMutation(deleteActivity, {
    errorMessage: 'Couldn’t delete the activity. Please try again.',
  });
}
