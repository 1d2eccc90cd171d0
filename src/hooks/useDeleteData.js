import { deleteAllData, deleteUnreadableData } from '../services/deleteAllData';
import { useDataReset } from './useDataReset';
import { useOverlay } from './useOverlay';
import { useServiceMutation } from './useServices';

const ERROR_MESSAGE = 'Couldn’t delete your data. Please try again.';
const INCOMPLETE_MESSAGE = 'Your data is deleted. Close and reopen Formline to erase its last traces.';

export function useDeleteAllData() {
  const { showToast } = useOverlay();
  const resetData = useDataReset();
  return useServiceMutation(deleteAllData, {
    errorMessage: ERROR_MESSAGE,
    onSuccess: ({ isComplete }) => {
      resetData();
      if (isComplete) showToast('All data deleted');
      else showToast(INCOMPLETE_MESSAGE, 'error');
    },
  });
}

export function useDeleteUnreadableData(onDeleted) {
  return useServiceMutation(deleteUnreadableData, { errorMessage: ERROR_MESSAGE, onSuccess: onDeleted });
}
