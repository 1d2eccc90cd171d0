import { deleteActivity } from '../services/activities/deleteActivity';
import { editActivity } from '../services/activities/editActivity';
import { useServiceMutation } from './useServices';

export function useEditActivity() {
  return useServiceMutation(editActivity);
}

export function useDeleteActivity() {
  return useServiceMutation(deleteActivity, {
    errorMessage: 'Couldn’t delete the activity. Please try again.',
  });
}
