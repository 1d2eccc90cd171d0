import { applyFtpChanges, deleteThreshold, loadThresholds, saveThreshold } from '../services/thresholds';
import { useServiceMutation, useServiceQuery } from './useServices';

export function useThresholds() {
  return useServiceQuery(['thresholds'], loadThresholds);
}

export function useSaveThreshold() {
  return useServiceMutation(saveThreshold);
}

export function useApplyFtpChanges() {
  return useServiceMutation(applyFtpChanges);
}

export function useDeleteThreshold() {
  return useServiceMutation(deleteThreshold);
}
